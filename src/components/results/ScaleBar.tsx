import type { ReactElement } from 'react';
import { Animated, View, type DimensionValue } from 'react-native';

import { useDependencies } from '../../services/dependencies';
import { RESPONSE_VALUES } from '../../utils/assessment';
import { calculateAxisFraction, HIGH_THRESHOLD, LOW_THRESHOLD } from '../../utils/scoring';
import type { ScaleScore } from '../../utils/scoring';
import { Row } from '../Stack';
import { Text } from '../Text';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { useAnimatedNumber } from '../theme/useAnimatedNumber';

const BAR_HEIGHT = 12;

function toAxisPosition(mean: number): DimensionValue {
  return `${calculateAxisFraction(mean) * 100}%`;
}

/** Decorative: the row around it reads as a sentence. */
export function ScaleBar({ score: { mean, zone } }: { score: ScaleScore }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { LinearGradient } = useDependencies();
  const scaleX = useAnimatedNumber(1, 0);
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View
        style={[styles.fill, { width: toAxisPosition(mean), transform: [{ scaleX }] }]}
      >
        <LinearGradient
          colors={[colors[`${zone}GradientStart`], colors[zone]]}
          style={styles.gradient}
        />
      </Animated.View>
      {[LOW_THRESHOLD, HIGH_THRESHOLD].map(threshold => (
        <View key={threshold} style={[styles.tick, { left: toAxisPosition(threshold) }]} />
      ))}
    </View>
  );
}

export function ScaleAxis(): ReactElement {
  return (
    <Row spread aria-hidden>
      {RESPONSE_VALUES.map(value => (
        <Text key={value} variant="label" color="textMuted">
          {value}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  fill: {
    minWidth: BAR_HEIGHT,
    borderRadius: radius.pill,
    overflow: 'hidden',
    transformOrigin: 'left',
  },
  gradient: { height: BAR_HEIGHT },
  tick: { position: 'absolute', width: 2, height: BAR_HEIGHT, backgroundColor: colors.surface },
}));
