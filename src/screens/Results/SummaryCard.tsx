import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';
import { useCompletedCount } from '../../services/queries/results';
import { filterByZone, getResultLabel, selectFocus } from '../../utils/relevance';
import { ZONES, type ScaleScore } from '../../utils/scoring';

/** On a narrower screen, the three German labels do not fit side by side. */
const MIN_ROW_SCREEN_WIDTH = 360;

export function SummaryCard({ scores }: { scores: ScaleScore[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  const isStacked = useSafeAreaFrame().width < MIN_ROW_SCREEN_WIDTH || hasLargeText;
  const isFirstAssessment = useCompletedCount() === 1;
  const focus = selectFocus(scores);
  const zoneCounts = ZONES.map(zone => ({ zone, count: filterByZone(scores, zone).length }));

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t(`results.summary.${focus.zone}`, { label: getResultLabel(focus) })}
      </Text>
      <View style={styles.bar}>
        {zoneCounts
          .filter(({ count }) => count > 0)
          .map(({ zone, count }) => {
            const backgroundColor = colors[zone === 'neutral' ? 'neutralGradientStart' : zone];
            return <View key={zone} style={[styles.segment, { flex: count, backgroundColor }]} />;
          })}
      </View>
      <View style={!isStacked && styles.countRow}>
        {zoneCounts.map(({ zone, count }) => (
          <View key={zone} accessible style={isStacked && styles.stackedCount}>
            <Text variant="title" color={zone}>
              {count}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`results.zoneCount.${zone}`, { count })}
            </Text>
          </View>
        ))}
      </View>
      {isFirstAssessment && (
        <Text variant="caption" color="textMuted">
          {t('results.zoneHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 12, borderRadius: radius.pill },
  countRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  stackedCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
