import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { RESPONSE_VALUES, type ResponseValue } from '../../utils/assessment';

const OptionLabel = memo(function OptionLabel({ value }: { value: ResponseValue }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Text variant="bodyStrong" style={styles.label}>
        {t(`questionnaire.options.${value}`)}
      </Text>
      <View style={styles.meter}>
        {RESPONSE_VALUES.map(level => (
          <View
            key={level}
            style={[styles.bar, { height: 3 + level * 3 }, level <= value && styles.filledBar]}
          />
        ))}
      </View>
    </>
  );
});

interface ResponseOptionProps {
  value: ResponseValue;
  checked: boolean;
  compact: boolean;
  onSelect(value: ResponseValue): void;
}

export const ResponseOption = memo(function ResponseOption({
  value,
  checked,
  compact,
  onSelect,
}: ResponseOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => onSelect(value)}
      style={[styles.option, compact && styles.compact, checked && styles.checked]}
    >
      <SelectionMark shape="circle" checked={checked} />
      <OptionLabel value={value} />
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  checked: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  label: { flex: 1 },
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.primary },
}));
