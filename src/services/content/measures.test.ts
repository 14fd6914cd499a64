import { readFileSync, statSync } from 'node:fs';

import { CONTENT_BY_LANGUAGE, content } from '../../../dev/testing/content';
import { getById, type Measure } from '../../utils/content';
import { isQuickWin } from '../../utils/ranking';

const clips = content.measures.filter(measure => 'cues' in measure);
const textMeasures = content.measures.filter(measure => 'steps' in measure);

function listMeasuresOfScale(scaleId: string): Measure[] {
  return content.measures.filter(measure => measure.scaleIds.includes(scaleId));
}

function getClipPath(mediaRef: string): string {
  return `server/clips/files/${mediaRef}`;
}

/** Reads the time scale and duration fields of an MP4 file's version 0 movie header. */
function readDurationSeconds(filePath: string): number {
  const bytes = readFileSync(filePath);
  const headerOffset = bytes.indexOf('mvhd');
  return bytes.readUInt32BE(headerOffset + 20) / bytes.readUInt32BE(headerOffset + 16);
}

it.each([
  ['guide', 18],
  ['programme', 8],
  ['checklist', 12],
  ['audio', 5],
  ['video', 5],
])('has measures of type %s, at least %d', (type, minCount) => {
  const measureCount = content.measures.filter(measure => measure.type === type).length;

  expect(measureCount).toBeGreaterThanOrEqual(minCount);
});

it('gives every measure its own ID', () => {
  expect(new Set(content.measures.map(({ id }) => id)).size).toBe(content.measures.length);
});

it('links measures to existing scales only', () => {
  const scaleIds = content.scales.map(scale => scale.id);
  const linkedIds = content.measures.flatMap(measure => measure.scaleIds);

  expect(scaleIds).toEqual(expect.arrayContaining(linkedIds));
});

describe.each(content.scales)('the measures of $id', scale => {
  const measures = listMeasuresOfScale(scale.id);

  it('are at least three', () => {
    expect(measures.length).toBeGreaterThanOrEqual(3);
  });

  it('are of at least two types', () => {
    expect(new Set(measures.map(({ type }) => type)).size).toBeGreaterThanOrEqual(2);
  });

  it('include a quick win', () => {
    expect(measures.some(isQuickWin)).toBe(true);
  });

  it('have different covers', () => {
    expect(new Set(measures.map(({ cover }) => cover)).size).toBe(measures.length);
  });
});

it.each(content.blocks)('gives $id an audio and a video clip', block => {
  const types = block.scales.flatMap(({ id }) => listMeasuresOfScale(id)).map(({ type }) => type);

  expect(types).toEqual(expect.arrayContaining(['audio', 'video']));
});

it('gives every text measure 4 to 7 steps', () => {
  expect(textMeasures.filter(({ steps }) => steps.length < 4 || steps.length > 7)).toEqual([]);
});

it('has the same step count in German, since checked steps are stored by index', () => {
  for (const { id, steps } of textMeasures) {
    expect(getById(CONTENT_BY_LANGUAGE.de.measures, id)).toHaveProperty(
      'steps.length',
      steps.length,
    );
  }
});

it.each(textMeasures.filter(({ type }) => type === 'programme'))(
  'runs $id over 5 to 14 days',
  ({ steps }) => {
    const lastDay = steps.at(-1)?.dayRange?.[1];

    expect(lastDay).toBeGreaterThanOrEqual(5);
    expect(lastDay).toBeLessThanOrEqual(14);
  },
);

it('repeats no sentence between measures', () => {
  const sentences = textMeasures
    .flatMap(({ steps, rationale }) => [rationale, ...steps.map(step => step.text)])
    .flatMap(text => text.split(/(?<=\.) /));

  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) < index)).toEqual([]);
});

describe.each(clips)('the clip $id', clip => {
  it('has a file of the stated duration on the server', () => {
    expect(readDurationSeconds(getClipPath(clip.mediaRef))).toBeCloseTo(clip.durationSeconds, 0);
  });

  it('is smaller than 5 MB', () => {
    expect(statSync(getClipPath(clip.mediaRef)).size).toBeLessThan(5e6);
  });

  it('has cues that ascend from its start to before its end', () => {
    const startSeconds = clip.cues.map(cue => cue.startSeconds);
    const boundaries = [...new Set([0, ...startSeconds, clip.durationSeconds])];

    expect([...startSeconds, clip.durationSeconds]).toEqual(boundaries.sort((a, b) => a - b));
  });
});

it('keeps all clips together under 25 MB', () => {
  const sizes = clips.map(clip => statSync(getClipPath(clip.mediaRef)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(25e6);
});
