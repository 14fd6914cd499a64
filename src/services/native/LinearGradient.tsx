import type { ReactElement } from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';

import type { LinearGradientProps } from '../dependencies';

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

export function LinearGradient({ colors, style }: LinearGradientProps): ReactElement {
  return <NativeLinearGradient colors={colors} start={LEFT} end={RIGHT} style={style} />;
}
