import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';

import { spacing } from '../theme/tokens';

export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

interface FocusedFieldScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  setFocusedField(field: View | null): void;
  handleViewportLayout(event: LayoutChangeEvent): void;
}

/** Scrolls the focused field back into view when the keyboard shrinks the viewport. */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);

  const setFocusedField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
  }, []);

  const handleViewportLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (contentRef.current) {
      focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + spacing.lg - nativeEvent.layout.height;
        scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0) });
      });
    }
  };

  return { scrollViewRef, contentRef, setFocusedField, handleViewportLayout };
}
