import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { createStylesHook } from './theme/ThemeProvider';
import { radius } from './theme/tokens';
import { useAnimatedNumber } from './theme/useAnimatedNumber';

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const scaleX = useAnimatedNumber(fraction);
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.primary, transformOrigin: 'left' },
}));
