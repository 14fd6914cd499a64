import articles from '../../../assets/content/articles.json';
import clips from '../../../assets/content/clips.json';
import helpLines from '../../../assets/content/helpLines.json';
import measures from '../../../assets/content/measures.json';
import questionnaire from '../../../assets/content/questionnaire.json';
import type { Content } from '../../utils/content';
import type { Language } from '../../utils/preferences';
import { mergeContent } from './mergeContent';
import { structureSchema, translationSchema } from './schemas';

// Dynamic imports keep the inactive language from being evaluated.
const TRANSLATION_LOADERS = {
  en: () => import('./translations/en'),
  de: () => import('./translations/de'),
} satisfies Record<Language, unknown>;

export async function loadContent(language: Language): Promise<Content> {
  const { translation } = await TRANSLATION_LOADERS[language]();
  return mergeContent(
    structureSchema.parse({ questionnaire, measures, clips, articles, helpLines }),
    translationSchema.parse(translation),
  );
}
