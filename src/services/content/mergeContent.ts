import type { Clip, Content, TextMeasure } from '../../utils/content';
import type { Structure, Translation } from './schemas';

function getText<Text>(textsById: Record<string, Text>, id: string): Text {
  const text = textsById[id];
  if (text === undefined) {
    throw new Error(`translation has no text for id "${id}"`);
  }
  return text;
}

function mergeQuestionnaire(
  structure: Structure['questionnaire'],
  translation: Translation['questionnaire'],
): Pick<Content, 'blocks' | 'scales'> {
  const items = structure.items.map(item => ({
    ...item,
    text: getText(translation.items, item.id),
  }));
  const scales = structure.scales.map(scale => ({
    ...scale,
    ...getText(translation.scales, scale.id),
    items: items.filter(item => item.scaleId === scale.id),
  }));
  const blocks = structure.blocks.map(block => {
    const blockScales = scales.filter(scale => scale.blockId === block.id);
    return {
      ...block,
      ...getText(translation.blocks, block.id),
      scales: blockScales,
      items: items.filter(item => blockScales.some(scale => scale.id === item.scaleId)),
    };
  });
  return { blocks, scales };
}

function mergeTextMeasure(
  { stepDays, ...measure }: Structure['measures'][number],
  translation: Translation['measures'],
): TextMeasure {
  const { steps, ...text } = getText(translation, measure.id);
  return {
    ...measure,
    ...text,
    steps: steps.map((step, index) => ({ ...step, dayRange: stepDays?.[index] })),
  };
}

function mergeClip(
  { cueStartSeconds, ...clip }: Structure['clips'][number],
  translation: Translation['clips'],
): Clip {
  const { cues, ...text } = getText(translation, clip.id);
  return {
    ...clip,
    ...text,
    durationMin: Math.round(clip.durationSeconds / 60),
    cues: cueStartSeconds.map((startSeconds, index) => {
      const cueText = cues[index];
      if (cueText === undefined) {
        throw new Error(`translation has no cue at index ${index} of clip "${clip.id}"`);
      }
      return { startSeconds, text: cueText };
    }),
  };
}

/** Throws if `translation` lacks the text of an entity in `structure`. */
export function mergeContent(structure: Structure, translation: Translation): Content {
  return {
    ...mergeQuestionnaire(structure.questionnaire, translation.questionnaire),
    measures: [
      ...structure.measures.map(measure => mergeTextMeasure(measure, translation.measures)),
      ...structure.clips.map(clip => mergeClip(clip, translation.clips)),
    ],
    articles: structure.articles.map(article => ({
      ...article,
      ...getText(translation.articles, article.id),
    })),
    helpLines: structure.helpLines,
  };
}
