import { writeFileSync } from 'node:fs';

import { listLibraries } from './licenses/libraries';
import { readLicenseTexts } from './licenses/licenseTexts';

function writeJson(path: string, value: unknown): void {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);
}

const libraries = listLibraries();
writeJson('assets/licenses.json', libraries);
writeJson('assets/licenseTexts.json', readLicenseTexts(libraries.map(({ license }) => license)));
console.log(`Wrote the licenses of ${libraries.length} libraries and fonts.`);
