import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, useTheme } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';
import { TONES, type Tone } from './theme/tones';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Omits padding and gap, for children that reach the edges. */
  flush?: boolean;
}

export function Card({ tone, flush = false, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tint = tone && colors[TONES[tone].tint];
  return (
    <View
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        tone && { backgroundColor: tint, borderColor: tint },
        style,
      ]}
      {...props}
    />
  );
}

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
  list: { paddingHorizontal: spacing.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
