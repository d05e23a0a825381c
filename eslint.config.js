import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const inApp = (...folders) => folders.map((folder) => `mobile/src/${folder}/**`);
const refuseImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const UI = ['**/screens/*', '**/components/*', '**/navigation/*'];
const REACT = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];
const DATA = ['**/db/*', '**/sync/*', '**/api/*'];
const EDGES = [...DATA, '**/platform/*'];
const NATIVE = [
  ...UI,
  ...REACT,
  '!react-native-uuid',
  '**/hooks/*',
  '**/stores/*',
  '**/platform/*',
];
const HTTP = ['**/routes/*', '**/plugins/*', 'fastify'];

const RUNS_UNDER_NODE = 'This layer also runs under Node: take what is native as an argument.';
const BELOW_SYNC = 'Only sync/ brings the database and the server together.';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    // A name is looked up in the phone's file and not in its web twin, which the browser tests run.
    settings: { 'import/resolver': { node: { extensions: ['.js', '.android.js', '.cjs'] } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      // These parse every imported package, and misread those that ship as CommonJS.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['mobile/test/native/**'],
    languageOptions: { globals: globals.jest },
    // Jest puts stand-ins, with exports of their own, in the place of some packages.
    settings: { 'import/ignore': ['node_modules/(?!@baby-log)'] },
  },

  // Imports run one way: screens → hooks → sync, platform → db, api → domain → core.
  refuseImports(inApp('screens'), EDGES, 'Reach these through a hook.'),
  refuseImports(inApp('components'), [...DATA, '**/screens/*'], 'Reach these through a hook.'),
  refuseImports(inApp('hooks', 'stores'), UI, 'Hooks serve the interface, and never import it.'),
  refuseImports(inApp('platform'), [...UI, '**/hooks/*'], 'An edge knows nothing of its callers.'),
  refuseImports(inApp('sync'), NATIVE, RUNS_UNDER_NODE),
  refuseImports(
    inApp('db'),
    [...NATIVE, '**/sync/*', '**/api/*'],
    `${RUNS_UNDER_NODE} ${BELOW_SYNC}`,
  ),
  refuseImports(
    inApp('api'),
    [...NATIVE, '**/sync/*', '**/db/*'],
    `${RUNS_UNDER_NODE} ${BELOW_SYNC}`,
  ),
  refuseImports(
    ['core/*.js', ...inApp('domain')],
    [...UI, ...REACT, ...EDGES, '**/hooks/*', '**/stores/*', 'node:*'],
    'Rules are pure: no React and no I/O.',
  ),
  // And on the server: routes, plugins → services → models.
  refuseImports(['backend/services/**'], HTTP, 'A service knows nothing of HTTP.'),
  refuseImports(
    ['backend/{models,migrations,database}/**'],
    [...HTTP, '**/services/*'],
    'Storage knows nothing of its callers.',
  ),
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    ignores: inApp('theme'),
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
          message: 'Colours live in theme/.',
        },
      ],
    },
  },
  {
    files: ['core/*.js', ...inApp('domain')],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { property: 'normalize', message: "Use core's normalise: this one can take minutes." },
      ],
    },
  },
  {
    files: ['mobile/App.js', ...inApp('screens', 'components', 'navigation')],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['t', 'form\\.field', 'format\\.\\w+', 'navigation\\.\\w+'] },
          'jsx-attributes': {
            include: ['label', 'title', 'detail', 'hint', 'message', 'placeholder', 'aria-label'],
          },
        },
      ],
    },
  },
]);
