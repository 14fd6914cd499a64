import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing, type ColorName } from './theme/tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', color: 'onPrimary' },
  secondary: { background: 'surfaceMuted', color: 'text' },
  inverse: { background: 'onPrimary', color: 'primary' },
  danger: { background: 'danger', color: 'onPrimary' },
  plain: { background: null, color: 'primary' },
} satisfies Record<string, { background: ColorName | null; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  glyph?: Glyph;
  trailingGlyph?: Glyph;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  trailingGlyph,
  disabled = false,
  busy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {glyph && !busy && <Icon glyph={glyph} color={color} size={18} />}
      <Text variant="bodyStrong" color={color} centered>
        {label}
      </Text>
      {trailingGlyph && <Icon glyph={trailingGlyph} color={color} size={18} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
  },
  filled: { minHeight: 54, paddingHorizontal: spacing.xl },
});
