import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'mobile/jest/**'];

const ban = (regex, message) => ({ regex, message });
const layers = (...names) =>
  ban(
    `^@/(${names.join('|')})/`,
    'Imports run routes → components → hooks → services and stores → platform and domain.',
  );

const standIns = ban('^(\\.\\./)+(dev|test|bench)/', 'The product imports no dev or test code.');
const serverCode = ban('^@kapitaso/server|^(\\.\\./)+server/', 'Share it through contract/.');
const appCode = ban('^@kapitaso/mobile|^(\\.\\./)+mobile/', 'Share it through contract/.');
const climbing = ban('^\\.\\./', 'Use the @/ alias.');
const axios = ban('^axios$', 'Only services/ talks to the API.');
const privateStores = ban('^@/stores/private/', 'Private pets never leave the device.');
const deviceLibraries = ban(
  '^(expo-(clipboard|crypto|file-system|haptics|image-manipulator|image-picker|linking|localization|location|notifications)|react-native-maps|leaflet|idb-keyval|@react-native-(async-storage|community|firebase))(/|$)',
  'Only platform/ imports device libraries.',
);

const restrict = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [standIns, ...patterns] }] },
});
const restrictApp = (folders, ...patterns) =>
  restrict([`mobile/${folders}/**`], serverCode, climbing, ...patterns);

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    '.data',
    'test-results',
    'mobile/{ios,android}',
    'mobile/expo-env.d.ts',
  ]),
  {
    files: ['mobile/**'],
    extends: [expo],
    // The type checker covers these, in a fraction of the time.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx,js}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Metro's config is CommonJS, and jest.mock factories are hoisted above imports.
  {
    files: [...TESTS, 'mobile/metro.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  restrict(['contract/**'], serverCode, appCode),
  restrict(['server/**'], appCode),
  restrictApp('{app,src/components}', axios, deviceLibraries, layers('services')),
  restrictApp('src/hooks', axios, deviceLibraries, layers('components')),
  restrictApp('src/services', deviceLibraries, privateStores, layers('components', 'hooks')),
  restrictApp('src/stores', axios, deviceLibraries, layers('components', 'hooks', 'services')),
  restrictApp('src/platform', axios, layers('components', 'hooks', 'services', 'stores')),
  restrictApp(
    'src/{domain,design,i18n,config}',
    axios,
    deviceLibraries,
    layers('components', 'hooks', 'services', 'stores', 'platform'),
  ),
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/{main,admin}.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='process'][property.name='env']",
          message: 'Only the entry points read the environment.',
        },
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], TemplateElement[value.raw=/\\bnow\\(\\)/]",
          message: 'Take the time from the Clock.',
        },
      ],
    },
  },
);
