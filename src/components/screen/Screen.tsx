import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';
import { ScrollControlsContext, useScreenScroll } from './useScreenScroll';

type ScreenProps = Omit<ScreenFrameProps, 'hasFooterDivider'>;

export function Screen({ children, ...frameProps }: ScreenProps): ReactElement {
  const hasFooter = frameProps.footer !== undefined;
  const contentStyle = useContentStyle({ hasFooter });
  const scroll = useScreenScroll();

  return (
    <ScreenFrame {...frameProps} hasFooterDivider={scroll.isOverflowing}>
      <ScrollView
        ref={scroll.scrollViewRef}
        // A hardware keyboard can then scroll a screen that holds only text.
        tabIndex={0}
        onLayout={scroll.handleViewportLayout}
        onContentSizeChange={hasFooter ? scroll.handleContentSizeChange : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View ref={scroll.contentRef} collapsable={false} style={contentStyle}>
          <ScrollControlsContext value={scroll.controls}>{children}</ScrollControlsContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
});
