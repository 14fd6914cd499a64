import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Chip } from '../../components/Chip';
import { Calendar, ChevronDown } from '../../components/icons';
import { AssessmentPicker } from '../../components/results/AssessmentPicker';
import { selectAssessment } from '../../redux/resultsSlice';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import type { CompletedAssessment } from '../../utils/assessment';

export function AssessmentChip({ assessment }: { assessment: CompletedAssessment }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const date = formatDate(assessment.completedLocalTime);
  return (
    <>
      <Chip
        role="button"
        label={date}
        aria-label={t('results.pickLabel', { date })}
        glyph={Calendar}
        trailingGlyph={ChevronDown}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <AssessmentPicker
          title={t('results.pickTitle')}
          selectedId={assessment.id}
          onSelect={entry => dispatch(selectAssessment(entry.id))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
