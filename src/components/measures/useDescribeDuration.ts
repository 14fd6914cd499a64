import { useTranslation } from 'react-i18next';

import type { Measure } from '../../utils/content';
import { isQuickWin } from '../../utils/ranking';

/** Returns a function that gives "5 min · Quick win", or "7 days · 70 min" for a programme. */
export function useDescribeDuration(): (measure: Measure) => string {
  const { t } = useTranslation();
  return measure => {
    const dayCount = measure.type === 'programme' && measure.steps.at(-1)?.dayRange?.[1];
    return [
      dayCount && t('measures.dayCount', { count: dayCount }),
      t('common.minutes', { minutes: measure.durationMin }),
      isQuickWin(measure) && t('measures.quickWin'),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
