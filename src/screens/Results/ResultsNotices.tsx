import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListCard } from '../../components/Card';
import { Clock, History } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { deselectAssessment } from '../../redux/resultsSlice';
import { useResults } from '../../services/queries/results';
import { usePendingAssessmentId } from '../../services/queries/submissions';

export function ResultsNotices({ assessmentId }: { assessmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const pendingId = usePendingAssessmentId();
  const latestId = useResults(null)?.assessment.id;
  const isEarlier = latestId !== undefined && latestId !== assessmentId;

  if (!isEarlier && !pendingId) {
    return null;
  }
  return (
    <ListCard>
      {isEarlier && (
        <ListRow
          title={t('results.earlier.title')}
          subtitle={t('results.earlier.action')}
          leading={<IconTile glyph={History} tone="neutral" />}
          onPress={() => dispatch(deselectAssessment(assessmentId))}
        />
      )}
      {pendingId && (
        <ListRow
          title={t('results.pending.title')}
          subtitle={t('results.pending.action')}
          leading={<IconTile glyph={Clock} tone="neutral" />}
          onPress={() => navigation.navigate('Share', { assessmentId: pendingId })}
        />
      )}
    </ListCard>
  );
}
