import { createContext, useMemo, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';

import { spacing } from '../theme/tokens';

interface ScrollControls {
  /** Scrolls to the top, or as near to it as keeps the lower edge of `visibleView` in view. */
  resetScroll(visibleView: View | null): void;
  /** This field scrolls back into view when the keyboard shrinks the viewport. */
  setFocusedField(field: View | null): void;
}

export const ScrollControlsContext = createContext<ScrollControls | null>(null);

interface ScreenScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  controls: ScrollControls;
  isOverflowing: boolean;
  handleViewportLayout(event: LayoutChangeEvent): void;
  handleContentSizeChange(width: number, height: number): void;
}

export function useScreenScroll(): ScreenScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const heights = useRef({ viewport: Infinity, content: 0 }).current;
  const [isOverflowing, setIsOverflowing] = useState(false);

  const controls = useMemo<ScrollControls>(
    () => ({
      resetScroll(visibleView) {
        if (visibleView && contentRef.current) {
          visibleView.measureLayout(contentRef.current, (_left, top, _width, height) => {
            const offset = top + height + spacing.lg - heights.viewport;
            scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0) });
          });
        } else {
          scrollViewRef.current?.scrollTo({ y: 0, animated: false });
        }
      },
      setFocusedField(field) {
        focusedFieldRef.current = field;
      },
    }),
    [heights],
  );

  // Only the padding below the content may be out of view without counting as overflow.
  const updateOverflow = (): void =>
    setIsOverflowing(heights.content > heights.viewport + spacing.md);

  return {
    scrollViewRef,
    contentRef,
    controls,
    isOverflowing,
    handleViewportLayout({ nativeEvent }) {
      heights.viewport = nativeEvent.layout.height;
      updateOverflow();
      if (focusedFieldRef.current) {
        controls.resetScroll(focusedFieldRef.current);
      }
    },
    handleContentSizeChange(_width, height) {
      heights.content = height;
      updateOverflow();
    },
  };
}
