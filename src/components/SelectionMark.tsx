import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Check } from './icons';
import { createStylesHook } from './theme/ThemeProvider';
import { radius } from './theme/tokens';

interface SelectionMarkProps {
  checked: boolean;
  shape: 'circle' | 'square';
  size?: number;
}

export function SelectionMark({ checked, shape, size = 24 }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.mark, styles[shape], { width: size, height: size }, checked && styles.checked]}
    >
      {/* Stays mounted, since creating an SVG is the slowest part of a tap. */}
      <View style={!checked && styles.hidden}>
        <Icon glyph={Check} size={size * 0.6} color="onPrimary" strokeWidth={2.5} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  hidden: { opacity: 0 },
  circle: { borderRadius: radius.pill },
  square: { borderRadius: 8 },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
