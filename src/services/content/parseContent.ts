import articles from '../../../assets/content/articles.json';
import clips from '../../../assets/content/clips.json';
import helpLines from '../../../assets/content/helpLines.json';
import measures from '../../../assets/content/measures.json';
import questionnaire from '../../../assets/content/questionnaire.json';
import type { Content } from '../../utils/content';
import { mergeContent } from './mergeContent';
import { structureSchema, translationSchema } from './schemas';

/** Validates the bundled structure and `translation`, and joins them. */
export function parseContent(translation: unknown): Content {
  return mergeContent(
    structureSchema.parse({ questionnaire, measures, clips, articles, helpLines }),
    translationSchema.parse(translation),
  );
}
