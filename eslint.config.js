const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

// Each layer of the app may import only the layers listed beside it.
const LAYERS = {
  app: ['screens', 'components', 'hooks', 'stores', 'services', 'platform', 'theme'],
  screens: ['components', 'hooks', 'stores', 'services', 'platform', 'theme'],
  components: ['platform', 'theme'],
  hooks: ['stores', 'services', 'platform', 'theme'],
  stores: ['services', 'platform'],
  services: ['platform'],
  platform: ['theme'],
  theme: [],
};

const layerZones = Object.entries(LAYERS).flatMap(([layer, allowed]) =>
  Object.keys(LAYERS)
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => ({
      target: `./mobile/${layer}`,
      from: `./mobile/${other}`,
      message: 'Imports run downward only: see docs/architecture.md.',
    })),
);

const workspaceZones = [
  { target: './core', from: ['./server', './mobile'] },
  { target: './server', from: './mobile' },
  { target: './mobile', from: './server' },
];

const ONE_GATE = 'A photo leaves only through services/export, which checks consent.';
const shareLibraries = [
  { name: 'expo-sharing', message: ONE_GATE },
  { name: 'expo-print', message: ONE_GATE },
  { name: 'react-native', importNames: ['Share'], message: ONE_GATE },
];
const shareSeam = [
  { regex: '(^|/)shareSheet(\\.|$)|(^|/)expo-(sharing|print)/', message: ONE_GATE },
];
// `no-restricted-imports` sees neither `import()` nor `require()`.
const lateShareImports = {
  selector:
    ':matches(ImportExpression, CallExpression[callee.name="require"]) > Literal[value=/shareSheet|expo-sharing|expo-print/]',
  message: ONE_GATE,
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'data',
    'test-results',
    'mobile/ios',
    'mobile/android',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${__dirname}/bench/tsconfig.json` } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...workspaceZones] },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { paths: shareLibraries, patterns: shareSeam }],
      'no-restricted-syntax': ['error', lateShareImports],
    },
  },
  {
    files: ['mobile/services/export/exportPhotos.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: shareLibraries }] },
  },
  {
    // The consent copy is a PDF made from HTML, so its seam takes no file that could be a photo.
    files: ['mobile/platform/shareSheet.ts', 'mobile/platform/printDocument.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: shareSeam }] },
  },
]);
