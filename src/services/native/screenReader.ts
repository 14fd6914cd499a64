import { AccessibilityInfo } from 'react-native';

import type { Dependencies } from '../dependencies';

export const screenReader: Dependencies['screenReader'] = {
  focus: element => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  // Without the queue option, an announcement interrupts what VoiceOver is reading.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
