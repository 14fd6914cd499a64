import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Fill, Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';
import { TONES, type Tone } from './theme/tones';

interface NoticeProps {
  glyph: Glyph;
  text: string;
  tone?: Tone;
  children?: ReactNode;
}

export function Notice({ glyph, text, tone = 'primary', children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row alignTop style={[styles.notice, { backgroundColor: colors[TONES[tone].tint] }]}>
      <Icon glyph={glyph} size={18} color={TONES[tone].color} />
      <Fill gap="xs">
        <Text variant="caption">{text}</Text>
        {children}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
});
