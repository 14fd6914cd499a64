import '../../src/services/native/polyfills';

import { registerApp } from '../../src/registerApp';
import { createLocalServer } from '../localServer';

// An Android device or emulator reaches this address after `adb reverse tcp:8000 tcp:8000`.
const LOCAL_SERVER_URL = 'http://127.0.0.1:8000';

registerApp(createLocalServer(LOCAL_SERVER_URL));
