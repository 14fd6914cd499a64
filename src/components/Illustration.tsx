import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IllustrationName } from '../utils/content';
import { ILLUSTRATIONS } from './illustrations';
import { radius } from './theme/tokens';

interface IllustrationProps {
  name: IllustrationName;
  shape: keyof typeof shapes;
  style?: StyleProp<ViewStyle>;
}

export const Illustration = memo(function Illustration({
  name,
  shape,
  style,
}: IllustrationProps): ReactElement {
  const Artwork = ILLUSTRATIONS[name];
  return (
    <View aria-hidden style={[styles.frame, shapes[shape], style]}>
      <View style={StyleSheet.absoluteFill}>
        <Artwork width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

const shapes = StyleSheet.create({
  fill: { flex: 1 },
  marker: { width: 28, height: 28, borderRadius: 8 },
  tile: { width: 44, height: 44, borderRadius: radius.control },
  thumbnail: { width: 56, height: 56, borderRadius: radius.control },
  circle: { width: 180, height: 180, borderRadius: radius.pill, alignSelf: 'center' },
  hero: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.hero },
  wideHero: { width: '100%', aspectRatio: 2.1, borderRadius: radius.hero },
  // Takes the height that the screen's other content leaves.
  flexibleHero: { flexGrow: 1, minHeight: 104, maxHeight: 200, borderRadius: radius.hero },
  banner: { width: '100%', aspectRatio: 2.2 },
});
