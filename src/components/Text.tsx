import { memo, type ReactElement, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { createStylesHook } from './theme/ThemeProvider';
import { MAX_FONT_SCALES, typography, type ColorName, type TextVariant } from './theme/tokens';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        variantStyles[variant],
        styles.base,
        colorStyles[color],
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
});

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createStylesHook(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  // Text in a row wraps only if it may shrink.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
