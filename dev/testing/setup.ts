import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  // Lists and tabs update on real timers of their own, which no act() call can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // Animations would keep updating components after a test's last action.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});
