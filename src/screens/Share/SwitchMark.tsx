import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { createStylesHook } from '../../components/theme/ThemeProvider';
import { radius } from '../../components/theme/tokens';
import { useAnimatedNumber } from '../../components/theme/useAnimatedNumber';

const KNOB_SIZE = 26;
const KNOB_TRAVEL = 20;

/** Decorative: the whole row around it is the switch. */
export function SwitchMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedNumber(checked ? KNOB_TRAVEL : 0);
  return (
    <View style={[styles.track, checked && styles.checked]}>
      <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    padding: 2,
    paddingRight: 2 + KNOB_TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  checked: { backgroundColor: colors.primary },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
