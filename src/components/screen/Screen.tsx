import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { FocusedFieldContext, useFocusedFieldScroll } from './useFocusedFieldScroll';

interface ScreenProps extends ScreenFrameProps {
  /** The screen scrolls to the top when this changes. */
  scrollResetKey?: string | number;
}

export function Screen({ children, scrollResetKey, ...frameProps }: ScreenProps): ReactElement {
  const contentStyle = useContentStyle({ hasFooter: frameProps.footer !== undefined });
  const { scrollViewRef, contentRef, setFocusedField, handleViewportLayout } =
    useFocusedFieldScroll();

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollViewRef, scrollResetKey]);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollViewRef}
        // A hardware keyboard can then scroll a screen that holds only text.
        tabIndex={0}
        onLayout={handleViewportLayout}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
});
