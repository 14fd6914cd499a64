import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';
import { TONES, type Tone } from './theme/tones';

interface BadgeProps {
  label: string;
  glyph: Glyph;
  tone: Tone;
  /** Omits the tinted background. */
  plain?: boolean;
}

export function Badge({ label, glyph, tone, plain = false }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <Row gap="xs" style={!plain && [styles.pill, { backgroundColor: colors[tint] }]}>
      <Icon glyph={glyph} size={14} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs + 1, borderRadius: radius.card },
});
