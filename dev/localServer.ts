import { createIntakeClient } from '../src/services/api/intakeClient';
import type { Server } from '../src/services/dependencies';

/** Returns the app's server dependency for plain HTTP at `baseUrl`, without key pinning. */
export function createLocalServer(baseUrl: string): Server {
  return {
    intakeClient: createIntakeClient({ baseUrl }),
    mediaBaseUrl: `${baseUrl}/media`,
    operatorName: 'Demo Operator',
    privacyPolicyUrl: baseUrl,
  };
}
