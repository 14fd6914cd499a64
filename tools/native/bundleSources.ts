const LAST_PACKAGE_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/**
 * Throws if a release bundle contains development code, or a package without a license notice.
 * `sourcePaths` are relative to the project root.
 */
export function checkBundleSources(sourcePaths: string[], licensedNames: string[]): void {
  const developmentPaths = sourcePaths.filter(sourcePath => sourcePath.startsWith('dev/'));
  if (developmentPaths.length > 0) {
    throw new Error(`the release bundle contains modules of dev/: ${developmentPaths.join(', ')}`);
  }

  const packageNames = new Set(
    sourcePaths.flatMap(sourcePath => sourcePath.match(LAST_PACKAGE_PATTERN)?.[1] ?? []),
  );
  const missingNames = [...packageNames].filter(name => !licensedNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(
      `assets/licenses.json lacks these bundled packages: ${missingNames.join(', ')}. ` +
        'Check SHIPPED_DEPENDENCIES in tools/licenses/libraries.ts, then run tools/licenses.ts.',
    );
  }
}
