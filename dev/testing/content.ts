import { parseContent } from '../../src/services/content/parseContent';
import { translation as de } from '../../src/services/content/translations/de';
import { translation as en } from '../../src/services/content/translations/en';

export const CONTENT_BY_LANGUAGE = { en: parseContent(en), de: parseContent(de) };

export const content = CONTENT_BY_LANGUAGE.en;

/** In presentation order. */
export const ALL_ITEMS = content.blocks.flatMap(block => block.items);
