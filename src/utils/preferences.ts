import type { JobContext } from './content';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  hasSeenWelcome: boolean;
  jobContext: JobContext | null;
  language: Language | 'system';
  appearance: (typeof APPEARANCES)[number];
}

export const DEFAULT_PREFERENCES: Preferences = {
  hasSeenWelcome: false,
  jobContext: null,
  language: 'system',
  appearance: 'system',
};

const DEFAULT_LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => languageTag.split('-')[0] === language);
}

export function resolveLanguage(
  preference: Preferences['language'],
  deviceLanguageTags: string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  return deviceLanguageTags.map(findLanguage).find(language => language !== undefined) ?? 'en';
}

/** Prefers the device's regional variant of `language`, which decides date and number formats. */
export function resolveLocaleTag(language: Language, deviceLanguageTags: string[]): string {
  return (
    deviceLanguageTags.find(languageTag => findLanguage(languageTag) === language) ??
    DEFAULT_LOCALE_TAGS[language]
  );
}
