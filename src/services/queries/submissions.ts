import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import type { Payload, Submission } from '../../utils/submission';
import { useDatabase } from '../database/DatabaseContext';
import { findPendingAssessmentId, listSubmissions } from '../database/submissions';
import { useDependencies } from '../dependencies';
import { deliverSubmission, sendSubmissions, stopSubmission, type SendOutcome } from '../sharing';
import { ASSESSMENTS_KEY } from './assessments';
import { refreshQueries } from './queryClient';

const SUBMISSIONS_KEY = [...ASSESSMENTS_KEY, 'submissions'];

export function useSubmissions(assessmentId: string): Submission[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [...SUBMISSIONS_KEY, 'list', assessmentId],
    queryFn: () => listSubmissions(database, assessmentId),
  }).data;
}

export function usePendingAssessmentId(): string | null | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [...SUBMISSIONS_KEY, 'pending'],
    queryFn: () => findPendingAssessmentId(database),
  }).data;
}

function useSubmissionMutation<Variables, Outcome>(
  mutationFn: (variables: Variables) => Promise<Outcome>,
): UseMutationResult<Outcome, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: SUBMISSIONS_KEY,
    // A request can take 15 seconds, and must not hold up other writes.
    scope: { id: 'intake' },
    mutationFn,
    onSettled: () => refreshQueries(queryClient, SUBMISSIONS_KEY),
  });
}

/** True while any submission changes, also one started before the screen was reopened. */
export function useIsSending(): boolean {
  return useIsMutating({ mutationKey: SUBMISSIONS_KEY }) > 0;
}

export function useSendSubmissions(
  assessmentId: string,
): UseMutationResult<SendOutcome, Error, Payload[]> {
  const database = useDatabase();
  const dependencies = useDependencies();
  return useSubmissionMutation(payloads =>
    sendSubmissions(database, dependencies, assessmentId, payloads),
  );
}

export function useRetrySubmission(): UseMutationResult<void, Error, Payload> {
  const database = useDatabase();
  const dependencies = useDependencies();
  return useSubmissionMutation(payload => deliverSubmission(database, dependencies, payload));
}

export function useStopSubmission(): UseMutationResult<void, Error, Payload> {
  const database = useDatabase();
  const { clock } = useDependencies();
  return useSubmissionMutation(payload => stopSubmission(database, payload, clock.now()));
}
