import { getCountry, getLocales } from 'react-native-localize';

import type { DeviceLocale } from '../dependencies';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map(locale => locale.languageTag),
    regionCode: getCountry(),
  };
}
