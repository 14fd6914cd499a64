import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useContent } from '../../services/content/ContentContext';
import { useCurrentAssessment, useEnsureOpenAssessment } from '../../services/queries/assessments';
import { useResponses } from '../../services/queries/responses';
import { findNextBlock, isBlockDone } from '../../utils/assessment';
import type { Assessment, Responses } from '../../utils/assessment';
import type { Block } from '../../utils/content';
import { useFinishAssessment } from './useFinishAssessment';
import { useShowResults } from './useShowResults';

export interface AssessmentFlow {
  phase: 'notStarted' | 'inProgress' | 'answered' | 'completed';
  assessment: Assessment | null;
  responses: Responses;
  /** Opens the feedback of a finished block, and the questionnaire of any other. */
  openBlock(block: Block): void;
  /** Opens the next block, or the results if every block is done. */
  openNextStep(): void;
  /** Starts a new assessment at its first block. An assessment in progress is discarded. */
  restartAssessment(): void;
}

/** The current assessment and the ways to move through it. Undefined while loading. */
export function useAssessmentFlow(): AssessmentFlow | undefined {
  const navigation = useNavigation();
  const { blocks } = useContent();
  const assessment = useCurrentAssessment();
  const responses = useResponses(assessment?.id ?? null, { subscribed: useIsFocused() });
  const { mutate: ensureOpenAssessment } = useEnsureOpenAssessment();
  const finishAssessment = useFinishAssessment();
  const showResults = useShowResults();

  if (assessment === undefined || responses === undefined) {
    return undefined;
  }
  const isCompleted = assessment?.status === 'completed';
  const nextBlock = isCompleted ? undefined : findNextBlock(blocks, responses);

  const openQuestionnaire = (block: Block | undefined, discardOpen: boolean): void =>
    ensureOpenAssessment(
      { discardOpen },
      {
        onSuccess: assessmentId =>
          block && navigation.navigate('Questionnaire', { assessmentId, blockId: block.id }),
      },
    );

  const openBlock = (block: Block): void => {
    if (assessment && isBlockDone(block, responses)) {
      navigation.navigate('BlockFeedback', { assessmentId: assessment.id, blockId: block.id });
    } else {
      openQuestionnaire(block, false);
    }
  };

  const openNextStep = (): void => {
    if (nextBlock) {
      openBlock(nextBlock);
    } else if (assessment) {
      finishAssessment(assessment.id, () => showResults(assessment.id));
    }
  };

  const getPhase = (): AssessmentFlow['phase'] => {
    if (!nextBlock) {
      return isCompleted ? 'completed' : 'answered';
    }
    return Object.keys(responses).length === 0 ? 'notStarted' : 'inProgress';
  };

  const restartAssessment = (): void => openQuestionnaire(blocks[0], true);

  return { phase: getPhase(), assessment, responses, openBlock, openNextStep, restartAssessment };
}
