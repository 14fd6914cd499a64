import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PLATFORMS, runReactNativeCli, type Platform } from './reactNativeCli';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

const CODEGEN_DIRECTORY = 'build/codegen';

function hasPodspec(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(file =>
    file.endsWith('.podspec'),
  );
}

function readCodegenName(packageName: string): string | undefined {
  const manifestPath = path.join('node_modules', packageName, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8')).codegenConfig?.name;
}

/** The CLI silently omits a package whose react-native.config.js it rejects. */
function checkAutolinking(platform: Platform, packageNames: string[]): void {
  const config: AutolinkingConfig = JSON.parse(
    runReactNativeCli(['config', `--platform=${platform}`]),
  );
  const unlinkedNames = packageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: autolinked ${packageNames.length} packages`);
}

function checkCodegen(platform: Platform, specNames: string[]): void {
  const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);

  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const missingNames = specNames.filter(name => !outputPaths.some(file => file.includes(name)));
  if (missingNames.length > 0) {
    throw new Error(`codegen for ${platform} wrote nothing for ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: generated ${specNames.length} specs in ${outputDirectory}`);
}

const nativePackageNames = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasPodspec(name),
);
const codegenNames = nativePackageNames.flatMap(name => readCodegenName(name) ?? []);

for (const platform of PLATFORMS) {
  checkAutolinking(platform, nativePackageNames);
  checkCodegen(platform, codegenNames);
}
