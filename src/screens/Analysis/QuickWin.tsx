import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasureCard } from '../../components/measures/MeasureCard';
import { Section } from '../../components/Section';
import { useRankedMeasures } from '../../services/queries/rankedMeasures';
import { findTopQuickWin } from '../../utils/ranking';
import type { ScaleScore } from '../../utils/scoring';

export function QuickWin({ scores }: { scores: ScaleScore[] }): ReactElement | null {
  const { t } = useTranslation();
  const quickWin = findTopQuickWin(useRankedMeasures(scores));
  if (!quickWin) {
    return null;
  }
  return (
    <Section title={t('analysis.quickWin')}>
      <MeasureCard measure={quickWin.measure} score={quickWin.score} />
    </Section>
  );
}
