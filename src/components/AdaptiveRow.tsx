import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Stack';
import { useTheme } from './theme/ThemeProvider';

interface AdaptiveRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** Puts text between two accessories. Large text gets the full width, or words would break. */
export function AdaptiveRow({ leading, trailing, children }: AdaptiveRowProps): ReactElement {
  const { hasLargeText } = useTheme();
  if (!hasLargeText) {
    return (
      <Row gap="md">
        {leading}
        <View style={[styles.labels, styles.fill]}>{children}</View>
        {trailing}
      </Row>
    );
  }
  return (
    <Column gap="sm">
      {leading && (
        <Row spread>
          {leading}
          {trailing}
        </Row>
      )}
      <View style={styles.labels}>{children}</View>
      {!leading && trailing && <Row>{trailing}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { gap: 2 },
  fill: { flex: 1 },
});
