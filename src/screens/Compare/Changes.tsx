import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListCard } from '../../components/Card';
import { ScaleKindFilter } from '../../components/results/ScaleKindFilter';
import { Text } from '../../components/Text';
import { setComparedKind } from '../../redux/resultsSlice';
import { useAppSelector } from '../../redux/store';
import { useResults } from '../../services/queries/results';
import { compareScores, countChanges } from '../../utils/comparison';
import { ChangeRow } from './ChangeRow';

interface ChangesProps {
  earlierId: string;
  laterId: string;
}

export function Changes({ earlierId, laterId }: ChangesProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const kind = useAppSelector(state => state.results.comparedKind);
  const earlier = useResults(earlierId);
  const later = useResults(laterId);
  if (!earlier || !later) {
    return null;
  }
  const changes = compareScores(earlier.scores, later.scores);
  const betterCount = countChanges(changes, 'better');
  const harderCount = countChanges(changes, 'harder');

  const createSummary = (): string => {
    if (betterCount === 0) {
      return harderCount === 0
        ? t('compare.summary.same')
        : t('compare.summary.harder', { count: harderCount });
    }
    return harderCount === 0
      ? t('compare.summary.better', { count: betterCount })
      : t('compare.summary.mixed', { count: betterCount, harderCount });
  };

  return (
    <>
      <Text variant="title" role="heading">
        {createSummary()}
      </Text>
      <ScaleKindFilter
        selectedKind={kind}
        onSelect={newKind => dispatch(setComparedKind(newKind))}
      />
      <ListCard>
        {changes
          .filter(change => change.scale.kind === kind)
          .map(change => (
            <ChangeRow key={change.scale.id} change={change} assessmentId={laterId} />
          ))}
      </ListCard>
      <Text variant="caption" color="textMuted" centered>
        {t('compare.footnote')}
      </Text>
    </>
  );
}
