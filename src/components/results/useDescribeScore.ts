import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../services/localization/LocalizationProvider';
import type { ScaleScore } from '../../utils/scoring';

/** Returns a function that states a score as one sentence, for screen readers. */
export function useDescribeScore(): (score: ScaleScore, name?: string) => string {
  const { t } = useTranslation();
  const { formatMean } = useFormatters();
  return ({ scale, mean, zone }, name = scale.name) =>
    t('results.scoreSentence', { name, mean: formatMean(mean), zone: t(`zone.${zone}`) });
}
