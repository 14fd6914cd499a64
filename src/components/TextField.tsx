import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useRequiredContext } from '../services/useRequiredContext';
import { ScrollControlsContext } from './screen/useScreenScroll';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing, typography } from './theme/tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { setFocusedField } = useRequiredContext(ScrollControlsContext, 'ScrollControlsContext');
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  const changeFocus = (hasFocus: boolean): void => {
    setIsFocused(hasFocus);
    setFocusedField(hasFocus ? fieldRef.current : null);
  };

  return (
    <View ref={fieldRef} style={styles.field}>
      {props.multiline ? (
        <Text variant="bodyStrong">{label}</Text>
      ) : (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.controlBorder}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[
          styles.input,
          props.multiline ? styles.multiline : styles.singleLine,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...props}
      />
      {error !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.sm },
  input: {
    width: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  singleLine: { minHeight: MIN_TOUCH_SIZE, ...typography.bodyStrong, lineHeight: undefined },
  multiline: { minHeight: 104, maxHeight: 220, ...typography.body, verticalAlign: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
