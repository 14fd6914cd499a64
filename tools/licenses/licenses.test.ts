import committedLibraries from '../../assets/licenses.json';
import committedTexts from '../../assets/licenseTexts.json';
import { listLibraries } from './libraries';
import { readLicenseTexts } from './licenseTexts';

describe('the output of `npx tsx tools/licenses.ts`', () => {
  it('is current in assets/licenses.json', () => {
    expect(committedLibraries).toEqual(listLibraries());
  });

  it('is current in assets/licenseTexts.json', () => {
    expect(committedTexts).toEqual(readLicenseTexts(listLibraries().map(({ license }) => license)));
  });
});

it('rejects a license that has no text', () => {
  expect(() => readLicenseTexts(['GPL-3.0'])).toThrow('no text for the license GPL-3.0');
});
