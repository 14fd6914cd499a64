import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod/v3';

import type { Payload } from '../../utils/submission';
import { REQUEST_HEADERS } from './requestHeaders';
import type { components } from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;

type Schemas = components['schemas'];

/** Scale and block IDs come from the bundled content, which a contract test checks instead. */
type ContentField = 'scaleMeans' | 'blockIds';
type RequestBody = Omit<Schemas['Submission'], ContentField> & Pick<Payload, ContentField>;

const receiptSchema: z.ZodType<Schemas['SubmissionReceipt']> = z.object({
  submissionId: z.string(),
});
const errorSchema: z.ZodType<Schemas['Error']> = z.object({ error: z.string() });

/** `unreachable` means that it is unknown whether the server stored the payload. */
export type IntakeOutcome = 'stored' | 'unknown_code' | 'rejected' | 'unreachable';

export interface IntakeClient {
  submit(payload: Payload): Promise<IntakeOutcome>;
}

interface IntakeClientOptions {
  baseUrl: string;
  /** Awaited before each request. If it rejects, no request is made. */
  prepareTransport?: () => Promise<void>;
  timeoutMs?: number;
}

function classifyResponse({ status, data }: AxiosResponse, submissionId: string): IntakeOutcome {
  if (status === 201) {
    const receipt = receiptSchema.safeParse(data).data;
    return receipt?.submissionId === submissionId ? 'stored' : 'unreachable';
  }
  if (status === 422 && errorSchema.safeParse(data).data?.error === 'unknown_code') {
    return 'unknown_code';
  }
  const isTransient = status === 408 || status === 429;
  return status >= 400 && status < 500 && !isTransient ? 'rejected' : 'unreachable';
}

export function createIntakeClient({
  baseUrl,
  prepareTransport,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: IntakeClientOptions): IntakeClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    withCredentials: false,
    validateStatus: null,
    headers: REQUEST_HEADERS,
  });

  return {
    async submit(payload) {
      try {
        await prepareTransport?.();
        const response = await httpClient.post('/submissions', payload satisfies RequestBody);
        return classifyResponse(response, payload.submissionId);
      } catch {
        return 'unreachable';
      }
    },
  };
}
