import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useDependencies } from '../../services/dependencies';
import { useTheme } from './ThemeProvider';
import { MOTION_DURATION_MS } from './tokens';

/** Eases from `initialValue` to each new `targetValue`. Use it for opacity and transforms only. */
export function useAnimatedNumber(targetValue: number, initialValue = targetValue): Animated.Value {
  const { isMotionReduced } = useTheme();
  const { hasNativeAnimationDriver } = useDependencies();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(targetValue);
      return;
    }
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: hasNativeAnimationDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, isMotionReduced, hasNativeAnimationDriver]);

  return value;
}
