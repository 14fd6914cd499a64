import type { IntakeClient } from '../../src/services/api/intakeClient';
import type { SharingDependencies } from '../../src/services/sharing';

export function createSharingDependencies(submit: IntakeClient['submit']): SharingDependencies {
  return {
    server: { intakeClient: { submit }, mediaBaseUrl: '', operatorName: '', privacyPolicyUrl: '' },
    networkMonitor: { isConnected: async () => true },
    clock: { now: () => new Date() },
  };
}
