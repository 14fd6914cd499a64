import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import libraries from '../assets/licenses.json';
import releaseConfigJson from '../release.config.json';
import { parseReleaseConfig } from '../src/services/releaseConfig';
import { checkBundleSources } from './native/bundleSources';
import { PLATFORMS, runReactNativeCli, type Platform } from './native/reactNativeCli';

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

/** Uses the Metro and hermesc flags of React Native's Gradle and Xcode release builds. */
function bundlePlatform(platform: Platform): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--reset-cache',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  checkBundleSources(
    sources.map(source => path.relative('.', source).replaceAll(path.sep, '/')),
    libraries.map(library => library.name),
  );

  // With -output-source-map, hermesc moves debug information out of the bytecode.
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATH_BY_HOST[process.platform]}`,
    ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  console.log(
    `${platform}: bytecode ${formatFileSize(bytecodePath)}, JavaScript ${formatFileSize(bundlePath)}`,
  );
}

if (parseReleaseConfig(releaseConfigJson) === null) {
  console.log('release.config.json names no server, so sharing and clips are unavailable.');
}
PLATFORMS.forEach(bundlePlatform);
