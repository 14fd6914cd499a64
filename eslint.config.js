const reactNativeConfig = require('@react-native/eslint-config/flat');

// Metro does not tree-shake, so these entry points would add megabytes of bytecode.
const LARGE_ENTRY_POINTS = [
  { name: 'lucide-react-native', message: 'Use components/icons.', allowTypeImports: true },
  { name: 'zod', message: 'Import zod/v3.' },
  { name: 'zod/mini', message: 'Import zod/v3.' },
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Imports point one way: navigation → screens → components, redux and services → utils. */
function restrictImports(files, forbiddenDirectories, forbiddenPackages = []) {
  const regex = `^\\.\\.?/(.*/)?(${['dev', ...forbiddenDirectories].join('|')})/`;
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [...LARGE_ENTRY_POINTS, ...forbiddenPackages],
          patterns: [{ regex, message: 'See the import direction in docs/architecture.md.' }],
        },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'server/', 'vendor/', '**/*.generated.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // memo(function Name() {}) repeats the name of its constant.
      '@typescript-eslint/no-shadow': 'off',
    },
  },
  restrictImports(['src/registerApp.tsx'], []),
  restrictImports(['src/App.tsx', 'src/navigation/**'], ['native']),
  restrictImports(['src/screens/**'], ['native', 'navigation']),
  restrictImports(['src/components/**'], ['native', 'navigation', 'screens']),
  restrictImports(['src/services/**'], ['native', 'navigation', 'screens', 'components', 'redux']),
  restrictImports(['src/redux/**'], ['navigation', 'screens', 'components', 'services']),
  restrictImports(
    ['src/utils/**'],
    ['navigation', 'screens', 'components', 'services', 'redux'],
    ['react', 'react-native'],
  ),
];
