import '../../src/services/native/polyfills';

import { registerApp } from '../../src/registerApp';
import { createIntakeClient } from '../../src/services/api/intakeClient';

// An Android device or emulator reaches this address after `adb reverse tcp:8000 tcp:8000`.
const LOCAL_SERVER_URL = 'http://127.0.0.1:8000';

registerApp({
  intakeClient: createIntakeClient({ baseUrl: LOCAL_SERVER_URL }),
  mediaBaseUrl: `${LOCAL_SERVER_URL}/media`,
  operatorName: 'Demo Operator',
  privacyPolicyUrl: LOCAL_SERVER_URL,
});
