import { createContext, useDeferredValue, useEffect, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useRequiredContext } from '../../services/useRequiredContext';

export const ScrollViewContext = createContext<RefObject<ScrollView | null> | null>(null);

/** Scrolls the Screen around it to the top when `resetKey` changes. */
export function ScrollReset({ resetKey }: { resetKey: string | number }): null {
  const scrollViewRef = useRequiredContext(ScrollViewContext, 'ScrollViewContext');
  // Deferred, so that scrolling does not delay the paint of the new content.
  const deferredKey = useDeferredValue(resetKey);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollViewRef, deferredKey]);
  return null;
}
