const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A feature may import only the features before it, which rules out cycles between features. */
const FEATURES = [
  'emotions',
  'profile',
  'moderation',
  'auth',
  'playback',
  'messages',
  'conversations',
  'outbox',
  'friends',
  'recording',
  'composer',
  'summaries',
  'search',
  'editions',
  'calls',
  'notifications',
];

const getIndexPaths = (features) => features.map((feature) => `./${feature}/index.ts`);
const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const LAYER_MESSAGE = 'Imports run one way: app, pages, features, shared.';

const IMPORT_ZONES = [
  { target: './src/pages', from: './src/app', message: LAYER_MESSAGE },
  { target: './src/features', from: getSourcePaths(['app', 'pages']), message: LAYER_MESSAGE },
  {
    target: getSourcePaths(['shared', 'native', 'i18n']),
    from: getSourcePaths(['app', 'pages', 'features']),
    message: LAYER_MESSAGE,
  },
  {
    target: getSourcePaths(['app', 'pages', 'features', 'shared', 'i18n']),
    from: './src/native',
    message: 'Only entry points import src/native. Use the interfaces in shared/services.',
  },
  {
    target: ['./src', './index.ts'],
    from: './dev',
    message: 'Production code does not import dev/.',
  },
  {
    target: getSourcePaths(['app', 'pages']),
    from: './src/features',
    except: getIndexPaths(FEATURES),
    message: 'Import a feature through its index.ts.',
  },
  ...FEATURES.map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...getIndexPaths(FEATURES.slice(0, index))],
    message: 'Import only the index.ts of a feature listed earlier in eslint.config.js.',
  })),
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/generated/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-imports': [
        'error',
        {
          // Metro does not tree-shake, so these package roots add megabytes to the bundle.
          paths: [
            ...['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
              name,
              allowTypeImports: true,
              message: `Import the one module that is needed from a subpath of ${name}.`,
            })),
            ...['zod', 'zod/mini', 'zod/v4'].map((name) => ({
              name,
              message: 'Import zod/v3. Zod 4 bundles its messages in every locale.',
            })),
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Put what differs in the browser behind an interface in shared/services.',
        },
        {
          selector: "Identifier[name='__DEV__']",
          message: 'Development behaviour belongs to the entry points in dev/.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'test/**'],
    languageOptions: { globals: globals.jest },
    // A jest.mock factory runs before the imports, so it loads modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['e2e/**', 'scripts/**'],
    // These run in Node, where no bundler inlines process.env.
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
]);
