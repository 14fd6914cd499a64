import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ScaleAxis, ScaleBar } from '../../components/results/ScaleBar';
import { useDescribeScore } from '../../components/results/useDescribeScore';
import { ZoneBadge } from '../../components/results/ZoneBadge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import type { ScaleScore } from '../../utils/scoring';

export function ScoreCard({ score }: { score: ScaleScore }): ReactElement {
  const { t } = useTranslation();
  const { formatMean } = useFormatters();
  const describeScore = useDescribeScore();
  return (
    <Card>
      <Column gap="sm" accessible role="img" aria-label={describeScore(score)}>
        <Row wrap spread>
          <Text variant="caption" color="textMuted">
            <Text variant="display" color={score.zone}>
              {formatMean(score.mean)}
            </Text>{' '}
            {t('scale.outOfFive')}
          </Text>
          <ZoneBadge zone={score.zone} />
        </Row>
        <ScaleBar score={score} />
        <ScaleAxis />
      </Column>
      <Text variant="caption" color="textMuted">
        {t(`kind.${score.scale.kind}.meaning.${score.zone}`)}
      </Text>
    </Card>
  );
}
