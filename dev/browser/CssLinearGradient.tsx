import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LinearGradientProps } from '../../src/services/dependencies';

export function CssLinearGradient({ colors, style }: LinearGradientProps): ReactElement {
  const gradient = { flexGrow: 1, background: `linear-gradient(to right, ${colors.join(', ')})` };
  return (
    <View style={style}>
      <div style={gradient} />
    </View>
  );
}
