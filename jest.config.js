const { createAppProject } = require('./__tests__/support/app/jest-project');

/** Jest's CommonJS runtime can load these only after a transform. */
const ESM_ONLY_PACKAGES = [
  'p-limit',
  'yocto-queue',
  'request-filtering-agent',
  'temporal-polyfill',
  'temporal-spec',
  'temporal-utils',
  'uuid',
];

/** The acceptance checks, and the files that cover code which differs by platform. The rest run on iOS only, for time. */
const ANDROID_TESTS = ['acceptance/*', 'components/{alert-list,expo-push-service,phone,settings}'];

function selectTests(displayName, patterns) {
  return {
    displayName,
    testMatch: patterns.map((pattern) => `<rootDir>/__tests__/${pattern}.test.ts?(x)`),
    modulePathIgnorePatterns: ['<rootDir>/(functions/dist|dist|\\.cache|\\.dev-data)/'],
  };
}

function createNodeProject(displayName, directories) {
  return {
    testEnvironment: 'node',
    transform: { '\\.(tsx?|m?js)$': '<rootDir>/__tests__/support/esbuild-transformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    ...selectTests(
      displayName,
      directories.map((directory) => `${directory}/**/*`),
    ),
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  reporters: ['default', '<rootDir>/__tests__/support/count-reporter.js'],
  projects: [
    createNodeProject('unit', ['unit']),
    createNodeProject('integration', ['integration', 'rules']),
    createNodeProject('dev-stack', ['dev-stack']),
    createNodeProject('browser', ['browser']),
    createNodeProject('interop', ['interop']),
    createNodeProject('production', ['production']),
    { ...createAppProject('ios'), ...selectTests('ios', ['components/*', 'acceptance/*']) },
    { ...createAppProject('android'), ...selectTests('android', ANDROID_TESTS) },
  ],
};
