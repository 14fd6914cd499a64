import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useContent } from '../../services/content/ContentContext';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import { getById } from '../../utils/content';
import type { Payload } from '../../utils/submission';

function Field({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row testID="payloadField" accessible wrap spread gap="xs" style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="captionStrong">{value}</Text>
    </Row>
  );
}

/** Renders every field of the object that is sent. */
export function PayloadPreview({ payload }: { payload: Payload }): ReactElement {
  const { t } = useTranslation();
  const { scales } = useContent();
  const { formatMean } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const means = Object.entries(payload.scaleMeans);

  return (
    <ListCard>
      <Field label={t('share.preview.target')} value={t(`share.${payload.target}.name`)} />
      <Field label={t('share.preview.month')} value={payload.month} />
      <Field label={t('share.preview.id')} value={payload.submissionId} />
      {payload.target === 'company' &&
        (['orgCode', 'teamCode'] as const).map(name => (
          <Field
            key={name}
            label={t(`share.${name}.label`)}
            value={payload[name] || t('share.preview.missingCode')}
          />
        ))}
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row wrap spread gap="xs" style={styles.field}>
          <Text variant="caption" color="textMuted">
            {t('share.preview.summary', {
              meanCount: means.length,
              blockCount: payload.blockIds.length,
            })}
          </Text>
          <Text variant="captionStrong" color="primary">
            {t(isExpanded ? 'share.preview.hide' : 'share.preview.show')}
          </Text>
        </Row>
      </Touchable>
      {isExpanded &&
        means.map(([scaleId, mean]) => (
          <Field key={scaleId} label={getById(scales, scaleId).name} value={formatMean(mean)} />
        ))}
      {isExpanded && (
        <Field label={t('share.preview.blockIds')} value={payload.blockIds.join(', ')} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', paddingVertical: spacing.sm },
});
