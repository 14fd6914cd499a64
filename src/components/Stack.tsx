import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap, style, ...props }: StackProps): ReactElement {
  return <View style={[gap && { gap: spacing[gap] }, style]} {...props} />;
}

interface RowProps extends StackProps {
  /** Moves children that do not fit to the next line, which large text needs. */
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  alignTop?: boolean;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  alignTop,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        alignTop && styles.alignTop,
        style,
      ]}
      {...props}
    />
  );
}

/** Takes the remaining space of a Row or Column. */
export function Fill({ style, ...props }: StackProps): ReactElement {
  return <Column style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  alignTop: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
