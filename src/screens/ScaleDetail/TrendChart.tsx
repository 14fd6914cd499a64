import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ZoneBadge } from '../../components/results/ZoneBadge';
import { Column, Fill, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import type { ScaleKind } from '../../utils/content';
import type { TrendPoint } from '../../utils/results';
import { MAX_MEAN, MIDPOINT, MIN_MEAN } from '../../utils/scoring';
import { PLOT_HEIGHT, TrendPlot } from './TrendPlot';

/** Up to this many points, each has its own date; above it, only the first and the last. */
const MAX_LABELED_POINT_COUNT = 4;

interface TrendChartProps {
  kind: ScaleKind;
  /** Oldest first. */
  points: TrendPoint[];
}

export function TrendChart({ kind, points }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth, formatMonthAndYear, formatMean } = useFormatters();
  const isEachLabeled = points.length <= MAX_LABELED_POINT_COUNT;
  const labeledPoints = points.filter(
    (_, index) => isEachLabeled || index === 0 || index === points.length - 1,
  );
  const means = points.map(point => point.mean);

  const description = t('scale.trend.description', {
    pointCount: points.length,
    values: labeledPoints
      .map(
        ({ completedLocalTime, mean }) => `${formatDate(completedLocalTime)}: ${formatMean(mean)}`,
      )
      .join('; '),
    lowest: formatMean(Math.min(...means)),
    highest: formatMean(Math.max(...means)),
  });

  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {t('scale.trend.title')}
      </Text>
      <Column gap="md" accessible role="img" aria-label={description}>
        <Row alignTop>
          <View style={styles.meanAxis}>
            {[MAX_MEAN, MIDPOINT, MIN_MEAN].map(mean => (
              <Text key={mean} variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
                {mean}
              </Text>
            ))}
          </View>
          <Fill>
            <TrendPlot kind={kind} means={means} />
            <Row spread alignTop gap="xs">
              {labeledPoints.map(({ completedLocalTime }, index) => (
                <Text
                  key={index}
                  variant="label"
                  color="textMuted"
                  maxFontSizeMultiplier={1.3}
                  style={isEachLabeled && styles.pointLabel}
                >
                  {(isEachLabeled ? formatDayAndMonth : formatMonthAndYear)(completedLocalTime)}
                </Text>
              ))}
            </Row>
          </Fill>
        </Row>
        <Row wrap>
          <ZoneBadge zone="development" />
          <ZoneBadge zone="buffer" />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  meanAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  pointLabel: { flex: 1, textAlign: 'center' },
});
