import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme/ThemeProvider';
import type { ColorName } from './theme/tokens';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  glyph: GlyphComponent,
  size = 20,
  color = 'text',
  fill,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <GlyphComponent
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
