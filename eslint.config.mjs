import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'apps/mobile/bench/**', 'e2e/**'];

/** The directories under `src/` that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  api: ['domain'],
  storage: ['domain'],
  services: ['api', 'domain'],
  hooks: ['domain', 'theme'],
  i18n: ['domain', 'hooks'],
  state: ['api', 'domain', 'hooks', 'services', 'storage'],
  components: ['domain', 'hooks', 'i18n', 'theme'],
};

const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', '**/generated']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: 'apps/mobile/tsconfig.source.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            {
              target: [SOURCE, 'apps/mobile/index.ts'],
              from: ['apps/mobile/dev', 'apps/mobile/test'],
            },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
              target: `${SOURCE}/${directory}`,
              from: SOURCE,
              except: [directory, ...allowed],
            })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Import by subpath: Metro keeps unused exports.',
        },
        {
          name: 'iconoir-react-native',
          message: 'Import from components/icons: Metro keeps unused exports.',
        },
      ],
    },
  },
  { files: [`${SOURCE}/components/icons/index.d.ts`], rules: { 'no-restricted-imports': 'off' } },
);
