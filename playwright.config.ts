import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';
import {
  PREVIEW_PORT,
  PREVIEW_URL,
  RUN_DIRECTORY,
  SERVER_DATA_DIRECTORY,
  SERVER_PORT,
  SERVER_URL,
} from './e2e/support/environment';
import { PHONE_VIEWPORT } from './e2e/support/viewports';

const environment = {
  LEEWAY_DEV_PORT: String(SERVER_PORT),
  LEEWAY_DEV_DATA_DIRECTORY: SERVER_DATA_DIRECTORY,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${RUN_DIRECTORY}/results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts' },
  ],
  webServer: [
    {
      command: 'rm -rf "$LEEWAY_DEV_DATA_DIRECTORY" && npm run dev:server',
      url: `${SERVER_URL}/health`,
      env: environment,
      timeout: 180_000,
    },
    {
      // A development build keeps React's warnings, and loads faster than the dev server's modules.
      command: [
        `NODE_ENV=development npx vite build --mode development --logLevel error`,
        `npx vite preview --port ${PREVIEW_PORT}`,
      ]
        .map(command => `${command} -c dev/browser/vite.config.mts --outDir "${RUN_DIRECTORY}/app"`)
        .join(' && '),
      url: PREVIEW_URL,
      env: environment,
      timeout: 180_000,
    },
  ],
});
