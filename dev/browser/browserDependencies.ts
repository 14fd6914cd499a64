import axios from 'axios';

import type { Dependencies } from '../../src/services/dependencies';
import { createLocalServer } from '../localServer';
import { openBrowserDatabase } from './browserDatabase';
import { CssLinearGradient } from './CssLinearGradient';
import { getFault } from './faults';
import { HtmlMediaView } from './HtmlMediaView';

// A browser forbids the client's User-Agent header. XMLHttpRequest logs an error; fetch omits it.
axios.defaults.adapter = 'fetch';

// Selects the layout for large text. A browser has no font scale, so the tests enlarge the text.
const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);

export const browserDependencies: Dependencies = {
  openDatabase: openBrowserDatabase,
  server: getFault() === 'noServer' ? null : createLocalServer(location.origin),
  networkMonitor: { isConnected: async () => navigator.onLine },
  haptics: { playSelection() {} },
  clock: { now: () => new Date() },
  getDeviceLocale: () => ({
    languageTags: [...navigator.languages],
    regionCode: new Intl.Locale(navigator.language).maximize().region ?? '',
  }),
  useFontScale: () => fontScale,
  splashScreen: { hide() {} },
  screenReader: {
    focus(element) {
      const htmlElement = element as unknown as HTMLElement;
      htmlElement.tabIndex = -1;
      htmlElement.focus({ preventScroll: true });
    },
    announce() {},
  },
  applyAppearance() {},
  hasNativeAnimationDriver: false,
  LinearGradient: CssLinearGradient,
  MediaView: HtmlMediaView,
};
