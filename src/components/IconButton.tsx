import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { MIN_TOUCH_SIZE, type ColorName } from './theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({ label, onPress, ...iconProps }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon size={24} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
