import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const APP_SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', `${APP_SOURCE}/testing/**`];

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store', 'sync'],
  ['services'],
  ['domain', 'content', 'theme', 'types'],
];

const toSourcePaths = (directories) => directories.map((name) => `${APP_SOURCE}/${name}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: `Imports point one way: ${LAYERS.map((layer) => layer.join(', ')).join(' → ')}.`,
}));

const developmentZone = {
  target: 'apps',
  from: ['benchmarks', 'dev', 'e2e', 'scripts'],
  message: 'Code under apps/ is released, so it cannot import development tooling.',
};

const restrictPaths = (zones) => ['error', { basePath: import.meta.dirname, zones }];

export default defineConfig(
  globalIgnores([
    '**/*.generated.ts',
    '**/{.expo,coverage,dist,playwright-report,test-results}',
    'apps/mobile/{android,ios}',
    'apps/server',
  ]),
  expoConfig,
  {
    settings: {
      // Without this, the cycle check parses every dependency.
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: [`${import.meta.dirname}/apps/mobile/tsconfig.json`],
        },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': restrictPaths([developmentZone, ...layerZones]),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Metro bundles an asset through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(jpg|mp4|png|ttf)$'] }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
    },
  },
  {
    files: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'import/no-restricted-paths': restrictPaths([developmentZone]),
      // Playwright reads a fixture's dependencies from its destructured parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
