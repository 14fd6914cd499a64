import { useDeferredValue, useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { useRequiredContext } from '../../services/useRequiredContext';
import { ScrollControlsContext } from './useScreenScroll';

interface ScrollResetProps {
  resetKey: string | number;
  /** A view that must stay visible, if it is mounted. */
  visibleRef?: RefObject<View | null>;
}

/** Scrolls the Screen around it to the top when `resetKey` changes. */
export function ScrollReset({ resetKey, visibleRef }: ScrollResetProps): null {
  const { resetScroll } = useRequiredContext(ScrollControlsContext, 'ScrollControlsContext');
  // Deferred, so that scrolling does not delay the paint of the new content.
  const deferredKey = useDeferredValue(resetKey);
  useEffect(() => {
    resetScroll(visibleRef?.current ?? null);
  }, [resetScroll, visibleRef, deferredKey]);
  return null;
}
