import { nanoid } from 'nanoid';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useContent } from '../../services/content/ContentContext';
import { useSendSubmissions } from '../../services/queries/submissions';
import type { Results } from '../../utils/results';
import {
  canConsent,
  createCompanyPayload,
  createResearchPayload,
  findSubmission,
} from '../../utils/submission';
import type { CompanyCodes, Payload, Submission, Target } from '../../utils/submission';

/** The consent to each target, and the company's codes as typed. */
export type ShareValues = Record<Target, boolean> & CompanyCodes;

function createDefaultValues(submissions: Submission[]): ShareValues {
  const hasConsent = (target: Target): boolean => {
    const submission = findSubmission(submissions, target);
    return submission !== undefined && submission.reason !== 'stopped';
  };
  const company = submissions
    .map(({ payload }) => payload)
    .find(payload => payload.target === 'company');
  return {
    research: hasConsent('research'),
    company: hasConsent('company'),
    orgCode: company?.orgCode ?? '',
    teamCode: company?.teamCode ?? '',
  };
}

interface ShareForm {
  form: UseFormReturn<ShareValues>;
  /** The objects that the preview shows and `sendPayloads` sends. */
  payloads: Payload[];
  sendPayloads(): void;
  /** Counts finished attempts, also those that the form's validation stopped. */
  attemptCount: number;
}

export function useShareForm(results: Results, submissions: Submission[]): ShareForm {
  const { t } = useTranslation();
  const { blocks } = useContent();
  const form = useForm({ defaultValues: createDefaultValues(submissions) });
  const [research, company, orgCode, teamCode] = useWatch({
    control: form.control,
    name: ['research', 'company', 'orgCode', 'teamCode'],
  });
  const { mutateAsync: sendSubmissions } = useSendSubmissions(results.assessment.id);
  const [newIds] = useState(() => ({ research: nanoid(), company: nanoid() }));

  // An earlier request may have arrived, so its ID is reused and the server counts it once.
  const getSubmissionId = (target: Target): string =>
    findSubmission(submissions, target)?.payload.submissionId ?? newIds[target];

  const consents = { research, company };
  const payloads = [
    createResearchPayload(getSubmissionId('research'), results, blocks),
    createCompanyPayload(getSubmissionId('company'), results, blocks, { orgCode, teamCode }),
  ].filter(({ target }) => consents[target] && canConsent(findSubmission(submissions, target)));

  const sendPayloads = form.handleSubmit(async () => {
    // The query client reports a failed write.
    const outcome = await sendSubmissions(payloads).catch(() => null);
    if (outcome === 'teamCodeReserved') {
      form.setError('root.teamCodeReserved', { message: t('share.teamCodeReserved') });
    }
  });

  return { form, payloads, sendPayloads, attemptCount: form.formState.submitCount };
}
