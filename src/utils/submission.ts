import type { Block } from './content';
import { getLocalMonth } from './localTime';
import type { Results } from './results';

export const TARGETS = ['research', 'company'] as const;
export type Target = (typeof TARGETS)[number];

export interface CompanyCodes {
  orgCode: string;
  teamCode: string;
}

interface PayloadBase {
  submissionId: string;
  month: string;
  scaleMeans: Record<string, number>;
  blockIds: string[];
}

export type ResearchPayload = PayloadBase & { target: 'research' };
export type CompanyPayload = PayloadBase & { target: 'company' } & CompanyCodes;

/** Everything that leaves the phone. */
export type Payload = ResearchPayload | CompanyPayload;

export type FailureReason = 'unknown_code' | 'rejected' | 'stopped';

export type SubmissionState =
  | { status: 'sent'; reason: null }
  | { status: 'pending'; reason: 'offline' | 'unreachable' }
  | { status: 'failed'; reason: FailureReason };

export type Submission = SubmissionState & {
  payload: Payload;
  /** True until it is certain that no request with these codes reached the server. */
  reservesTeamCode: boolean;
};

/** Removes whitespace and every kind of dash, which phone keyboards and pasted text produce. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s\-\u00ad\u200b\u2010-\u2015\u2212]/g, '').toUpperCase();
}

function createPayloadBase(submissionId: string, results: Results, blocks: Block[]): PayloadBase {
  return {
    submissionId,
    month: getLocalMonth(results.assessment.completedLocalTime),
    scaleMeans: Object.fromEntries(results.scores.map(({ scale, mean }) => [scale.id, mean])),
    blockIds: blocks.map(block => block.id),
  };
}

export function createResearchPayload(
  submissionId: string,
  results: Results,
  blocks: Block[],
): ResearchPayload {
  return { target: 'research', ...createPayloadBase(submissionId, results, blocks) };
}

/** A risk assessment covers conditions, not people, so personal resources are left out. */
export function createCompanyPayload(
  submissionId: string,
  results: Results,
  blocks: Block[],
  codes: CompanyCodes,
): CompanyPayload {
  const scores = results.scores.filter(({ scale }) => !scale.personal);
  return {
    target: 'company',
    ...createPayloadBase(submissionId, { ...results, scores }, blocks),
    orgCode: normalizeCode(codes.orgCode),
    teamCode: normalizeCode(codes.teamCode),
  };
}

export function findSubmission(submissions: Submission[], target: Target): Submission | undefined {
  return submissions.find(({ payload }) => payload.target === target);
}

/** A target takes a new consent unless its submission is sent or pending. */
export function canConsent(submission: Submission | undefined): boolean {
  return submission === undefined || submission.status === 'failed';
}
