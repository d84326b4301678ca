const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', '{app,components,hooks,lib}/**'];
const SERVER_FILES = ['{functions,smtp-relay}/**'];
const TOP_DIRECTORIES = 'app components hooks lib domain functions smtp-relay dev scripts bench __tests__'.split(' ');

const NODE_AND_SERVER_PACKAGES = { regex: '^(node:|firebase-(admin|functions))', message: 'This runs on the phone.' };
const APP_PACKAGES = { regex: '^(@?react|@?expo|firebase(/|$))', message: 'This package belongs to the app.' };

/** Lets `files` import only `allowedDirectories`, and no package that matches `bannedPatterns`. */
function restrictImports(files, allowedDirectories, bannedPatterns) {
  const bannedDirectories = TOP_DIRECTORIES.filter((directory) => !allowedDirectories.includes(directory));
  const boundary = {
    regex: `^(@/|(\\.\\./)+)(${bannedDirectories.join('|')})(/|$)`,
    message: `This layer may import only: ${allowedDirectories.join(', ')}.`,
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [boundary, ...bannedPatterns] }] },
  };
}

const ENVIRONMENT_BRANCHES = [
  { selector: "Identifier[name='__DEV__']", message: 'Hand development behaviour in from dev/.' },
  {
    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
    message: 'Hand what the browser preview needs in from dev/.',
  },
  { selector: 'Identifier[name=/^connect\\w+Emulator$|EMULATOR/]', message: 'Only dev/ knows about the emulators.' },
];
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})|(rgb|hsl)a?\\(.*\\))$/i]',
  message: 'Colours come from lib/theme.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.dev-data', 'android', 'ios', 'coverage']),
  expoConfig,
  {
    rules: {
      // TypeScript checks the same, and these rules parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      // React Native renders text as it is, without HTML entities.
      'react/no-unescaped-entities': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } } },
  { files: ['__tests__/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // React and React Native ignore what an event handler returns.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },

  restrictImports(['index.ts', 'app/**'], ['app', 'components', 'hooks', 'lib', 'domain'], [NODE_AND_SERVER_PACKAGES]),
  restrictImports(['components/**'], ['components', 'hooks', 'lib', 'domain'], [NODE_AND_SERVER_PACKAGES]),
  restrictImports(
    ['components/ui/**'],
    ['components', 'lib'],
    [NODE_AND_SERVER_PACKAGES, { regex: '^(@/components/(?!ui)|\\.\\./)', message: 'A primitive imports no feature.' }],
  ),
  restrictImports(['hooks/**'], ['hooks', 'lib', 'domain'], [NODE_AND_SERVER_PACKAGES]),
  restrictImports(['lib/**'], ['lib', 'domain'], [NODE_AND_SERVER_PACKAGES]),
  restrictImports(['domain/**'], ['domain'], [NODE_AND_SERVER_PACKAGES, APP_PACKAGES]),
  restrictImports(['functions/**'], ['functions', 'domain'], [APP_PACKAGES]),
  restrictImports(['smtp-relay/**'], ['smtp-relay', 'domain'], [APP_PACKAGES]),

  {
    files: [...APP_FILES, ...SERVER_FILES, 'domain/**'],
    rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES] },
  },
  {
    files: APP_FILES,
    ignores: ['lib/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...ENVIRONMENT_BRANCHES, COLOR_LITERAL] },
  },
  {
    files: ['**/*.web.{ts,tsx}'],
    ignores: ['dev/**'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: 'The bundler swaps no module.' }] },
  },
  {
    files: ['__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(skip|only|todo)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
]);
