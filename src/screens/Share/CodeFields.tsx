import type { ReactElement, Ref } from 'react';
import { Controller, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EqualColumns } from '../../components/EqualColumns';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { spacing } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/useAnnouncement';
import { normalizeCode } from '../../utils/submission';
import type { ShareValues } from './useShareForm';

const CODE_NAMES = ['orgCode', 'teamCode'] as const;
const MAX_CODE_INPUT_LENGTH = 40;

interface CodeFieldsProps {
  ref: Ref<View>;
  control: Control<ShareValues>;
  disabled: boolean;
  /** The server may hold the submission, and would confirm it whatever other codes were sent. */
  locked: boolean;
}

export function CodeFields({ ref, control, disabled, locked }: CodeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const reservedMessage = errors.root?.teamCodeReserved?.message;
  useAnnouncement(reservedMessage ?? errors.orgCode?.message ?? errors.teamCode?.message ?? null);

  return (
    <View ref={ref} collapsable={false} style={styles.fields}>
      <EqualColumns minColumnWidth={140}>
        {CODE_NAMES.map(name => (
          <Controller
            key={name}
            name={name}
            control={control}
            // Only presence is checked: the server alone knows which codes exist.
            rules={{
              validate: (code, { company }) =>
                !company || normalizeCode(code) !== '' || t(`share.${name}.required`),
            }}
            render={({ field, fieldState }) => (
              <TextField
                label={t(`share.${name}.label`)}
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
                readOnly={disabled || locked}
                maxLength={MAX_CODE_INPUT_LENGTH}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
              />
            )}
          />
        ))}
      </EqualColumns>
      {locked && (
        <Text variant="caption" color="textMuted">
          {t('share.codesLocked')}
        </Text>
      )}
      {reservedMessage !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {reservedMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
