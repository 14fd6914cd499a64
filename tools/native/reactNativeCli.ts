import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Returns the command's standard output. Throws if the command fails. */
export function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
  });
}
