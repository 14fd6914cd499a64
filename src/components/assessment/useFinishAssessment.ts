import { useDispatch } from 'react-redux';

import { selectLatestAssessments } from '../../redux/resultsSlice';
import { useCompleteIfAnswered } from '../../services/queries/assessments';
import type { Responses } from '../../utils/assessment';

type OnFinished = (storedResponses: Responses) => void;

/** Completes the assessment if it is fully answered. Results and Compare then show it. */
export function useFinishAssessment(): (assessmentId: string, onFinished: OnFinished) => void {
  const dispatch = useDispatch();
  const { mutate } = useCompleteIfAnswered();
  return (assessmentId, onFinished) =>
    mutate(assessmentId, {
      onSuccess: storedResponses => {
        dispatch(selectLatestAssessments());
        onFinished(storedResponses);
      },
    });
}
