import { execFileSync } from 'node:child_process';

/** Playwright drives the installed Chromium: the one in CHROMIUM_PATH, else the one on PATH. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
};
