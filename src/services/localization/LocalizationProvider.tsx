import { createInstance, type i18n } from 'i18next';
import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import de from '../../../assets/strings/de.json';
import en from '../../../assets/strings/en.json';
import { createFormatters, type Formatters } from '../../utils/formatters';
import { resolveLocaleTag, type Language } from '../../utils/preferences';
import { useDependencies } from '../dependencies';
import { useRequiredContext } from '../useRequiredContext';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STRINGS: Record<Language, typeof en> = { en, de };

const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}

function createTranslator(language: Language): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { [language]: { translation: STRINGS[language] } },
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}

interface LocalizationProviderProps {
  language: Language;
  children: ReactNode;
}

export function LocalizationProvider({
  language,
  children,
}: LocalizationProviderProps): ReactElement {
  const { getDeviceLocale } = useDependencies();
  const localeTag = resolveLocaleTag(language, getDeviceLocale().languageTags);
  const translator = useMemo(() => createTranslator(language), [language]);
  const formatters = useMemo(() => createFormatters(localeTag), [localeTag]);
  return (
    <I18nextProvider i18n={translator}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
