import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

import { createIntakeClient } from '../api/intakeClient';
import type { Server } from '../dependencies';
import type { ReleaseConfig } from '../releaseConfig';

export function createPinnedServer(config: ReleaseConfig): Server {
  let pinningInitialization: Promise<void> | undefined;

  // Requests are unpinned until this promise resolves. A rejection is kept, so none follows it.
  function preparePinning(): Promise<void> {
    // An expirationDate would disable pinning once it has passed.
    pinningInitialization ??= initializeSslPinning({
      [new URL(config.serverUrl).hostname]: {
        publicKeyHashes: [config.primaryKeyPin, config.backupKeyPin],
      },
    });
    return pinningInitialization;
  }

  return {
    intakeClient: createIntakeClient({
      baseUrl: config.serverUrl,
      prepareTransport: preparePinning,
    }),
    mediaBaseUrl: `${config.serverUrl}/media`,
    operatorName: config.operatorName,
    privacyPolicyUrl: config.privacyPolicyUrl,
  };
}
