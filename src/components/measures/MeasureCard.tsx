import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCheckedStepCount } from '../../services/queries/checkedSteps';
import type { Measure, MeasureType } from '../../utils/content';
import type { ScaleScore } from '../../utils/scoring';
import { Card } from '../Card';
import { Icon, type Glyph } from '../Icon';
import { BookOpen, CalendarDays, Headphones, ListChecks, Video } from '../icons';
import { Illustration } from '../Illustration';
import { Text } from '../Text';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { FavoriteButton } from './FavoriteButton';
import { useDescribeDuration } from './useDescribeDuration';

const TYPE_GLYPHS: Record<MeasureType, Glyph> = {
  guide: BookOpen,
  programme: CalendarDays,
  checklist: ListChecks,
  audio: Headphones,
  video: Video,
};

interface MeasureCardProps {
  measure: Measure;
  /** The result that the measure is for. */
  score?: ScaleScore;
  /** The assessment whose zones the detail screen shows. Defaults to the latest. */
  assessmentId?: string;
  featured?: boolean;
}

export const MeasureCard = memo(function MeasureCard({
  measure,
  score,
  assessmentId,
  featured = false,
}: MeasureCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const describeDuration = useDescribeDuration();
  const checkedCount = useCheckedStepCount(measure.id);
  // Large text needs the width that a thumbnail would take.
  const hasBanner = useTheme().hasLargeText || featured;

  return (
    <Card flush>
      <Touchable
        onPress={() =>
          navigation.navigate('MeasureDetail', { measureId: measure.id, assessmentId })
        }
      >
        {hasBanner && <Illustration name={measure.cover} shape="banner" />}
        <View style={[styles.row, hasBanner && styles.bannerRow]}>
          {!hasBanner && (
            <View>
              <Illustration name={measure.cover} shape="thumbnail" style={styles.thumbnail} />
              <View style={styles.typeMark}>
                <Icon glyph={TYPE_GLYPHS[measure.type]} size={13} color="onPrimary" />
              </View>
            </View>
          )}
          <View style={styles.labels}>
            {score && (
              <Text variant="label" color={score.zone}>
                {t(featured ? 'measures.startHere' : 'measures.forScale', {
                  name: score.scale.name,
                })}
              </Text>
            )}
            <Text variant={featured ? 'heading' : 'bodyStrong'}>{measure.title}</Text>
            <Text variant="caption" color="textMuted">
              {t(`measureType.${measure.type}`)} · {describeDuration(measure)}
            </Text>
            {measure.jobContexts && (
              <Text variant="caption" color="textMuted">
                {t('measures.jobContexts', {
                  names: measure.jobContexts.map(name => t(`jobContext.${name}`)).join(', '),
                })}
              </Text>
            )}
            {checkedCount > 0 && 'steps' in measure && (
              <Text variant="captionStrong" color="primary">
                {t('measures.progress', { checkedCount, stepCount: measure.steps.length })}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton measure={measure} />
      </View>
    </Card>
  );
});

const THUMBNAIL_SIZE = 64;

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    paddingRight: MIN_TOUCH_SIZE,
  },
  bannerRow: { paddingLeft: spacing.lg },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  typeMark: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  labels: { flex: 1, gap: 1 },
  // A sibling of the card's button: a screen reader cannot reach a button inside another.
  favorite: {
    position: 'absolute',
    right: 0,
    bottom: spacing.md + (THUMBNAIL_SIZE - MIN_TOUCH_SIZE) / 2,
  },
}));
