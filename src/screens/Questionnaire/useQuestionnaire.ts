import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useFinishAssessment } from '../../components/assessment/useFinishAssessment';
import { DOUBLE_TAP_INTERVAL_MS } from '../../components/theme/tokens';
import type { ItemResponse } from '../../services/database/responses';
import { useDependencies } from '../../services/dependencies';
import { useSaveResponse } from '../../services/queries/responses';
import { findResumeIndex, isBlockDone } from '../../utils/assessment';
import type { Responses, ResponseValue } from '../../utils/assessment';
import type { Block } from '../../utils/content';

export interface QuestionnaireOptions {
  assessmentId: string;
  block: Block;
  responses: Responses;
}

/** The functions keep their identity, so that a tap renders only the controls that it changes. */
export interface QuestionnaireActions {
  selectValue(value: ResponseValue): void;
  goToPrevious(): void;
  goToNext(): void;
}

interface QuestionnaireState extends QuestionnaireActions {
  itemIndex: number;
  selectedValue: ResponseValue | undefined;
}

export function useQuestionnaire({
  assessmentId,
  block,
  responses,
}: QuestionnaireOptions): QuestionnaireState {
  const navigation = useNavigation();
  const { haptics, clock } = useDependencies();
  const { mutateAsync: saveResponse } = useSaveResponse(assessmentId);
  const finishAssessment = useFinishAssessment();
  const [itemIndex, setItemIndex] = useState(() => findResumeIndex(block, responses));
  // Shown before it is stored.
  const [tappedResponse, setTappedResponse] = useState<ItemResponse | null>(null);
  // Reset by an answer, so that only two presses of Next in a row count as a double tap.
  const lastNextTimeMs = useRef(-Infinity);

  const item = block.items[itemIndex];
  if (!item) {
    throw new RangeError(`itemIndex must be below ${block.items.length}, received ${itemIndex}`);
  }
  const selectedValue =
    tappedResponse?.itemId === item.id ? tappedResponse.value : responses[item.id];

  const selectValue = useLatestCallback((value: ResponseValue) => {
    lastNextTimeMs.current = -Infinity;
    haptics.playSelection();
    const response = { itemId: item.id, value };
    setTappedResponse(response);
    saveResponse(response).catch(() => {
      setTappedResponse(latest => (latest === response ? null : latest));
      // The user may have moved on before the write fails, so return to this item.
      setItemIndex(itemIndex);
    });
  });

  const finishBlock = (): void =>
    finishAssessment(assessmentId, storedResponses => {
      if (isBlockDone(block, storedResponses)) {
        const params = { assessmentId, blockId: block.id };
        navigation.dispatch(StackActions.replace('BlockFeedback', params));
      } else {
        setItemIndex(findResumeIndex(block, storedResponses));
      }
    });

  const goToNext = useLatestCallback(() => {
    const timeMs = clock.now().getTime();
    const isDoubleTap = Math.abs(timeMs - lastNextTimeMs.current) < DOUBLE_TAP_INTERVAL_MS;
    // The button is disabled one render after an unanswered item appears.
    if (isDoubleTap || selectedValue === undefined) {
      return;
    }
    lastNextTimeMs.current = timeMs;
    if (itemIndex < block.items.length - 1) {
      setItemIndex(itemIndex + 1);
    } else {
      finishBlock();
    }
  });

  const goToPrevious = useLatestCallback(() => {
    lastNextTimeMs.current = -Infinity;
    setItemIndex(itemIndex - 1);
  });

  return { itemIndex, selectedValue, selectValue, goToPrevious, goToNext };
}
