import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { useTheme } from './theme/ThemeProvider';
import { radius } from './theme/tokens';
import { TONES, type Tone } from './theme/tones';

export function IconTile({ glyph, tone = 'primary' }: { glyph: Glyph; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].tint] }]}>
      <Icon glyph={glyph} color={TONES[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
