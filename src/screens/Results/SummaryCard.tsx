import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/ThemeProvider';
import { radius } from '../../components/theme/tokens';
import { filterByZone, getResultLabel, selectFocus } from '../../utils/relevance';
import { ZONES, type ScaleScore } from '../../utils/scoring';

export function SummaryCard({ scores }: { scores: ScaleScore[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      <Row wrap spread alignTop gap="xs">
        {zoneCounts.map(({ zone, count }) => (
          <View key={zone} accessible style={styles.count}>
            <Text variant="title" color={zone}>
              {count}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`results.zoneCount.${zone}`, { count })}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 12, borderRadius: radius.pill },
  count: { maxWidth: '100%' },
});
