import { memo, type ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { createStylesHook } from './theme/ThemeProvider';
import { radius } from './theme/tokens';
import { useAnimatedNumber } from './theme/useAnimatedNumber';

// Memoized, so that a new fraction starts the animation and renders no view.
const Track = memo(function Track({ scaleX }: { scaleX: Animated.Value }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
});

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  return <Track scaleX={useAnimatedNumber(fraction)} />;
}

const useStyles = createStylesHook(colors => ({
  track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.primary, transformOrigin: 'left' },
}));
