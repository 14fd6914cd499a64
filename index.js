import './src/services/native/polyfills';

import releaseConfigJson from './release.config.json';
import { registerApp } from './src/registerApp';
import { createPinnedServer } from './src/services/native/pinnedServer';
import { parseReleaseConfig } from './src/services/releaseConfig';

const releaseConfig = parseReleaseConfig(releaseConfigJson);

registerApp(releaseConfig && createPinnedServer(releaseConfig));
