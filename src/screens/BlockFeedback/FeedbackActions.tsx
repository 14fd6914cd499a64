import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFinishAssessment } from '../../components/assessment/useFinishAssessment';
import { useShowResults } from '../../components/assessment/useShowResults';
import { Button } from '../../components/Button';
import { DOUBLE_TAP_INTERVAL_MS } from '../../components/theme/tokens';
import type { Block } from '../../utils/content';

interface FeedbackActionsProps {
  assessmentId: string;
  nextBlock: Block | undefined;
}

export function FeedbackActions({ assessmentId, nextBlock }: FeedbackActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finishAssessment = useFinishAssessment();
  const showResults = useShowResults();

  // These buttons appear where Next was, so the second tap of a double tap would skip the feedback.
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  const openNextStep = (): void => {
    if (nextBlock) {
      const params = { assessmentId, blockId: nextBlock.id };
      navigation.dispatch(StackActions.replace('Questionnaire', params));
    } else {
      finishAssessment(assessmentId, () => showResults(assessmentId));
    }
  };

  return (
    <>
      <Button
        label={t(nextBlock ? 'feedback.nextBlock' : 'analysis.completed.action')}
        disabled={!isEnabled}
        onPress={openNextStep}
      />
      <Button
        variant="plain"
        label={t('feedback.backToOverview')}
        disabled={!isEnabled}
        onPress={navigation.goBack}
      />
    </>
  );
}
