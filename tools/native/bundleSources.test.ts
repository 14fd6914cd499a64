import { checkBundleSources } from './bundleSources';

it('accepts app modules and licensed packages', () => {
  const sourcePaths = ['src/App.tsx', 'node_modules/@scope/library/dev/index.js'];

  expect(() => checkBundleSources(sourcePaths, ['@scope/library'])).not.toThrow();
});

it('rejects a module of dev/', () => {
  expect(() => checkBundleSources(['dev/phone/index.ts'], [])).toThrow('dev/phone/index.ts');
});

it('rejects a nested package without a license notice', () => {
  expect(() =>
    checkBundleSources(['node_modules/outer/node_modules/inner/index.js'], ['outer']),
  ).toThrow('lacks these bundled packages: inner.');
});
