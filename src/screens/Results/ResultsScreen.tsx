import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoResultsState } from '../../components/assessment/NoResultsState';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/screen/Screen';
import { ScrollReset } from '../../components/screen/ScrollReset';
import { TabTitle } from '../../components/screen/TabTitle';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../redux/store';
import { useResults } from '../../services/queries/results';
import { AllScales } from './AllScales';
import { AssessmentChip } from './AssessmentChip';
import { MostRelevant } from './MostRelevant';
import { Reflections } from './Reflections';
import { ResultsActions } from './ResultsActions';
import { ResultsNotices } from './ResultsNotices';
import { SummaryCard } from './SummaryCard';

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedId = useAppSelector(state => state.results.selectedAssessmentId);
  const results = useResults(selectedId);

  if (!results) {
    return (
      <Screen>
        <TabTitle title={t('tabs.Results')} />
        {results === null && (
          <NoResultsState
            illustration="compass"
            title={t('results.empty.title')}
            text={t('results.empty.text')}
          />
        )}
      </Screen>
    );
  }

  const { assessment } = results;
  return (
    <Screen>
      <ScrollReset resetKey={assessment.id} />
      <TabTitle title={t('tabs.Results')}>
        <AssessmentChip assessment={assessment} />
      </TabTitle>
      <ResultsNotices assessmentId={assessment.id} />
      <SummaryCard scores={results.scores} />
      <MostRelevant results={results} />
      <ResultsActions assessmentId={assessment.id} />
      <Deferred>
        <AllScales results={results} />
        <Reflections assessmentId={assessment.id} />
        <Text variant="caption" color="textMuted" centered>
          {t('results.disclaimer')}
        </Text>
      </Deferred>
    </Screen>
  );
}
