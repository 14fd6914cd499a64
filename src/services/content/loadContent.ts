import type { Content } from '../../utils/content';
import type { Language } from '../../utils/preferences';
import { parseContent } from './parseContent';

// Dynamic imports keep the inactive language from being evaluated.
const TRANSLATION_LOADERS = {
  en: () => import('./translations/en'),
  de: () => import('./translations/de'),
} satisfies Record<Language, unknown>;

export async function loadContent(language: Language): Promise<Content> {
  const { translation } = await TRANSLATION_LOADERS[language]();
  return parseContent(translation);
}
