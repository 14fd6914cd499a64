import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';
import { useContent } from '../../services/content/ContentContext';
import { useResponses } from '../../services/queries/responses';
import { getById } from '../../utils/content';
import { ItemIndexContext, SelectedValueContext } from './contexts';
import { QuestionnaireView } from './QuestionnaireView';
import { useQuestionnaire, type QuestionnaireOptions } from './useQuestionnaire';

function Questionnaire(options: QuestionnaireOptions): ReactElement {
  const { itemIndex, selectedValue, ...actions } = useQuestionnaire(options);
  return (
    <ItemIndexContext value={itemIndex}>
      <SelectedValueContext value={selectedValue}>
        <QuestionnaireView block={options.block} {...actions} />
      </SelectedValueContext>
    </ItemIndexContext>
  );
}

type Props = StaticScreenProps<{ assessmentId: string; blockId: string }>;

export function QuestionnaireScreen({ route }: Props): ReactElement {
  const { assessmentId, blockId } = route.params;
  const block = getById(useContent().blocks, blockId);
  const responses = useResponses(assessmentId);
  if (!responses) {
    return <Screen />;
  }
  return (
    <Questionnaire key={blockId} assessmentId={assessmentId} block={block} responses={responses} />
  );
}
