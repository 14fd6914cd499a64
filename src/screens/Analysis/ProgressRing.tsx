import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { useTheme } from '../../components/theme/ThemeProvider';
import { MOTION_DURATION_MS, type ColorName } from '../../components/theme/tokens';

interface ProgressRingProps {
  percent: number;
  size: number;
  color: ColorName;
  trackColor: ColorName;
  children?: ReactNode;
}

/** Decorative: the text beside it states the progress. */
export function ProgressRing({
  percent,
  size,
  color,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { minWidth: size, minHeight: size }]}>
      <AnimatedCircularProgress
        fill={percent}
        size={size}
        width={Math.max(3.5, size / 10)}
        rotation={0}
        lineCap="round"
        prefill={isMotionReduced ? percent : 0}
        duration={isMotionReduced ? 0 : MOTION_DURATION_MS}
        tintColor={colors[color]}
        backgroundColor={colors[trackColor]}
        style={styles.ring}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
