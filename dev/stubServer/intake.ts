import type { components } from '../../src/services/api/schema.generated';
import { normalizeCode } from '../../src/utils/submission';
import demo from '../server/demo.json';

type Schemas = components['schemas'];

interface IntakeResult {
  status: number;
  body: Schemas['SubmissionReceipt'] | Schemas['Error'];
}

/** Follows the real intake on codes and retries, but does not validate the other fields. */
export function processSubmission(body: string, storedSubmissionIds: Set<string>): IntakeResult {
  const submission = parseSubmission(body);
  if (submission === null) {
    return { status: 400, body: { error: 'parse_error' } };
  }
  const { submissionId, target } = submission;
  const isRetry = storedSubmissionIds.has(submissionId);
  if (!isRetry && target === 'company' && !hasDemoCodes(submission)) {
    return { status: 422, body: { error: 'unknown_code' } };
  }
  storedSubmissionIds.add(submissionId);
  return { status: 201, body: { submissionId } };
}

function parseSubmission(body: string): Schemas['Submission'] | null {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

function hasDemoCodes({ orgCode = '', teamCode = '' }: Schemas['Submission']): boolean {
  return (
    normalizeCode(orgCode) === demo.organizationCode && normalizeCode(teamCode) === demo.teamCode
  );
}
