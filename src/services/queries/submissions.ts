import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import type { Payload, Submission } from '../../utils/submission';
import { useDatabase } from '../database/DatabaseContext';
import { isTeamCodeReserved } from '../database/sharedTeamCodes';
import {
  findPendingAssessmentId,
  listSubmissions,
  saveConsent,
  saveSubmissionState,
} from '../database/submissions';
import { deliverSubmission } from '../deliverSubmission';
import { useDependencies } from '../dependencies';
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

/** Stores the consent and sends each payload once. A reserved team code stops all of them. */
export function useSendSubmissions(
  assessmentId: string,
): UseMutationResult<'attempted' | 'teamCodeReserved', Error, Payload[]> {
  const database = useDatabase();
  const dependencies = useDependencies();
  return useSubmissionMutation(async payloads => {
    const company = payloads.find(payload => payload.target === 'company');
    if (company && (await isTeamCodeReserved(database, company.teamCode, company.submissionId))) {
      return 'teamCodeReserved';
    }
    await saveConsent(database, assessmentId, payloads, dependencies.clock.now());
    await Promise.all(payloads.map(payload => deliverSubmission(database, dependencies, payload)));
    return 'attempted';
  });
}

export function useRetrySubmission(): UseMutationResult<void, Error, Payload> {
  const database = useDatabase();
  const dependencies = useDependencies();
  return useSubmissionMutation(payload => deliverSubmission(database, dependencies, payload));
}

export function useStopSubmission(): UseMutationResult<void, Error, Payload> {
  const database = useDatabase();
  const { clock } = useDependencies();
  return useSubmissionMutation(payload =>
    saveSubmissionState(database, payload, { status: 'failed', reason: 'stopped' }, clock.now()),
  );
}
