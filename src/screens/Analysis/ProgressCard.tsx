import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import type { AssessmentFlow } from '../../components/assessment/useAssessmentFlow';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ArrowRight, Check } from '../../components/icons';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';
import { useContent } from '../../services/content/ContentContext';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import { calculateProgress, countDoneBlocks } from '../../utils/assessment';
import { ProgressRing } from './ProgressRing';

export function ProgressCard({ flow }: { flow: AssessmentFlow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { blocks } = useContent();
  const { formatDate } = useFormatters();
  const { phase, assessment, responses } = flow;

  const progress = calculateProgress(
    blocks.flatMap(block => block.items),
    responses,
  );
  const percent = Math.floor((100 * progress.responseCount) / progress.itemCount);
  const detail = t(`analysis.${phase}.detail`, {
    doneCount: countDoneBlocks(blocks, responses),
    minutes: progress.remainingMinutes,
    date: assessment?.status === 'completed' && formatDate(assessment.completedLocalTime),
  });

  const ring = (
    <ProgressRing percent={percent} size={64} color="onPrimary" trackColor="onPrimaryTrack">
      {progress.status === 'done' ? (
        <Icon glyph={Check} size={26} color="onPrimary" />
      ) : (
        <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {t('common.percent', { percent })}
        </Text>
      )}
    </ProgressRing>
  );

  return (
    <Column gap="md" style={styles.card}>
      <AdaptiveRow leading={ring}>
        <Text variant="heading" color="onPrimary" role="heading">
          {t(`analysis.${phase}.title`)}
        </Text>
        <Text variant="caption" color="onPrimary">
          {detail}
        </Text>
      </AdaptiveRow>
      <Button
        variant="inverse"
        label={t(`analysis.${phase}.action`)}
        trailingGlyph={ArrowRight}
        onPress={flow.openNextStep}
      />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { padding: spacing.lg, borderRadius: radius.hero, backgroundColor: colors.primary },
}));
