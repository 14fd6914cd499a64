import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { ScrollViewContext } from './ScrollReset';
import { FocusedFieldContext, useFocusedFieldScroll } from './useFocusedFieldScroll';

export function Screen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
  const contentStyle = useContentStyle({ hasFooter: frameProps.footer !== undefined });
  const { scrollViewRef, contentRef, setFocusedField, handleViewportLayout } =
    useFocusedFieldScroll();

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
          <ScrollViewContext value={scrollViewRef}>
            <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
          </ScrollViewContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
});
