import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './Stack';
import { useTheme } from './theme/ThemeProvider';

interface EqualColumnsProps {
  /** Children that would be narrower than this get a line each, as they do with large text. */
  minColumnWidth: number;
  children: ReactNode;
}

export function EqualColumns({ minColumnWidth, children }: EqualColumnsProps): ReactElement {
  const { hasLargeText } = useTheme();
  // Not a percentage: Yoga resolves that against the wrong container when it breaks lines.
  const columnStyle = !hasLargeText && [styles.column, { flexBasis: minColumnWidth }];
  return (
    <Column gap="md" style={!hasLargeText && styles.row}>
      {Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1 },
});
