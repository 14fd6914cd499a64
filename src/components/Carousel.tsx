import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SCREEN_MARGIN, spacing } from './theme/tokens';

/** A row that scrolls sideways, out to the edges of the screen. */
export function Carousel(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
});
