import type { ReactElement, Ref } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CircleAlert, UsersRound } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import type { Submission, Target } from '../../utils/submission';
import { CodeFields } from './CodeFields';
import { SwitchMark } from './SwitchMark';
import { TARGET_GLYPHS } from './targetGlyphs';
import type { ShareValues } from './useShareForm';

interface ConsentCardProps {
  target: Target;
  control: Control<ShareValues>;
  /** The target's failed or stopped submission, if any. */
  submission: Submission | undefined;
  disabled: boolean;
  codeFieldsRef: Ref<View>;
}

export function ConsentCard({
  target,
  control,
  submission,
  disabled,
  codeFieldsRef,
}: ConsentCardProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: target });
  const failureReason = submission?.reason;
  return (
    <Card style={styles.card}>
      <ListRow
        role="switch"
        aria-checked={field.value}
        disabled={disabled}
        title={t(`share.${target}.consent`)}
        subtitle={t(`share.${target}.purpose`)}
        leading={<IconTile glyph={TARGET_GLYPHS[target]} />}
        trailing={<SwitchMark checked={field.value} />}
        onPress={() => field.onChange(!field.value)}
      />
      {(failureReason === 'unknown_code' || failureReason === 'rejected') && (
        <Column gap="xs" role="alert" style={styles.details}>
          <Row wrap spread>
            <Text variant="bodyStrong" color="danger">
              {t(`share.reason.${failureReason}`)}
            </Text>
            <Badge tone="danger" glyph={CircleAlert} label={t('share.status.failed')} />
          </Row>
          <Text variant="caption" color="textMuted">
            {t(`share.hint.${failureReason}`)}
          </Text>
        </Column>
      )}
      {field.value && (
        <Column gap="md" style={styles.details}>
          {target === 'company' && (
            <CodeFields
              ref={codeFieldsRef}
              control={control}
              disabled={disabled}
              locked={submission?.reservesTeamCode ?? false}
            />
          )}
          <Notice glyph={UsersRound} tone="neutral" text={t(`share.${target}.recipient`)} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  details: { paddingBottom: spacing.md },
});
