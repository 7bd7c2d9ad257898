const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** What each layer may not import: app → components → lib → domain ← server. */
const layers = {
  app: ['server'],
  components: ['app', 'server'],
  lib: ['app', 'components', 'server'],
  domain: ['app', 'components', 'lib', 'server'],
  server: ['app', 'components', 'lib'],
};
const zones = Object.entries(layers).map(([layer, closed]) => ({
  target: `./${layer}`,
  from: [...closed, 'bench', 'e2e', 'scripts'].map((folder) => `./${folder}`),
  message: 'Imports run one way: app → components → lib → domain ← server.',
}));

const barrels = [
  ['lucide-react-native', "import Clock from 'lucide-react-native/icons/clock'"],
  ['@expo/vector-icons', "import Feather from '@expo/vector-icons/Feather'"],
  ['@expo-google-fonts/noto-serif', 'load the single .ttf file'],
  ['@expo-google-fonts/source-sans-3', 'load the single .ttf file'],
].map(([name, example]) => ({
  name,
  allowTypeImports: true,
  message: `This bundles the whole package. Instead: ${example}.`,
}));
const serverPackage = {
  regex: '^@sro/server',
  message: 'The app shares code with the server only through domain/.',
};
const react = {
  regex: '^(react($|[-/])|@react-|expo($|[-/])|@expo/|@tanstack/react-)',
  allowTypeImports: true,
  message: 'This layer is plain TypeScript: hand it what it needs from React or the platform.',
};
const restrict = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths: barrels, patterns }],
});

module.exports = defineConfig([
  { ignores: ['.cache/', '.expo/', 'android/', 'data*/', 'dist/', 'ios/', 'expo-env.d.ts'] },
  expo,
  {
    settings: {
      // Platform twins and workspaces resolve as TypeScript does; packages' own files are not parsed.
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The compiler and the test runs report these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['jest.setup.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  { files: ['{app,components,lib}/**/*.{ts,tsx}'], ignores: TESTS, rules: restrict(serverPackage) },
  { files: ['{domain,lib/sync}/**/*.{ts,tsx}'], ignores: TESTS, rules: restrict(serverPackage, react) },
  { files: ['{e2e,scripts}/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['server/**/*.ts'], ignores: TESTS, rules: restrict(react) },
]);
