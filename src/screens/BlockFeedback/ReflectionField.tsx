import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { Lock, RefreshCw } from '../../components/icons';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { spacing } from '../../components/theme/tokens';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import { useSaveReflection } from '../../services/queries/reflections';
import { MAX_REFLECTION_LENGTH } from '../../utils/assessment';

interface ReflectionFieldProps {
  assessmentId: string;
  blockId: string;
  question: string;
  storedText: string;
}

/** Saves on every change, so that no way of leaving the screen loses text. */
export function ReflectionField({
  assessmentId,
  blockId,
  question,
  storedText,
}: ReflectionFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInteger } = useFormatters();
  const { control } = useForm({ defaultValues: { text: storedText } });
  const { field } = useController({ control, name: 'text' });
  const { mutate: saveText, isError } = useSaveReflection(assessmentId, blockId);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isError, ({ data }) => setBlockedAction(data.action));

  const changeText = (text: string): void => {
    field.onChange(text);
    saveText(text);
  };

  return (
    <Column gap="sm" style={styles.container}>
      <TextField
        multiline
        label={question}
        placeholder={t('feedback.placeholder')}
        maxLength={MAX_REFLECTION_LENGTH}
        value={field.value}
        onChangeText={changeText}
        error={isError ? t('feedback.notSaved') : undefined}
      />
      <Row wrap spread>
        <Row gap="xs">
          <Icon glyph={Lock} size={14} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t(storedText && !isError ? 'feedback.saved' : 'feedback.neverShared')}
          </Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {formatInteger(field.value.length)} / {formatInteger(MAX_REFLECTION_LENGTH)}
        </Text>
      </Row>
      {isError && (
        <Button
          variant="secondary"
          glyph={RefreshCw}
          label={t('feedback.saveAgain')}
          onPress={() => saveText(field.value)}
        />
      )}
      {blockedAction && (
        <ConfirmSheet
          title={t('feedback.leave.title')}
          text={t('feedback.leave.text')}
          confirmLabel={t('feedback.leave.confirm')}
          cancelLabel={t('feedback.leave.cancel')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs },
});
