/** Published as ES modules or as untranspiled React Native source, beyond what jest-expo already transforms. */
const TRANSFORMED_PACKAGES = ['@shopify/flash-list', 'react-error-boundary', 'uuid'];

/** Returns the Jest project that runs screen tests under jest-expo's preset for `platform`. */
function createAppProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [ignoredPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

  return {
    ...preset,
    resolver: require.resolve('./resolver.js'),
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      ignoredPackages.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    setupFiles: [
      require.resolve('./node-globals.ts'),
      ...preset.setupFiles,
      require.resolve('react-native-gesture-handler/jestSetup.js'),
    ],
    setupFilesAfterEnv: [require.resolve('./device-mocks.ts'), require.resolve('./setup-tests.ts')],
  };
}

module.exports = { createAppProject };
