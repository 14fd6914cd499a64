import type { ReactElement } from 'react';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  onPress(): void;
  checked?: boolean;
  glyph?: Glyph;
  trailingGlyph?: Glyph;
  'aria-label'?: string;
}

export function Chip({ label, checked, glyph, trailingGlyph, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = checked ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-checked={checked}
      hitSlop={spacing.xs}
      style={[styles.chip, checked && styles.checked]}
      {...props}
    >
      {glyph && <Icon glyph={glyph} size={16} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      {trailingGlyph && <Icon glyph={trailingGlyph} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
