const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const FIREBASE_PACKAGE = /^@?firebase(\/|$)/;

/** Firestore's React Native build needs XMLHttpRequest, so Firebase resolves to its Node builds, except for Auth. */
function getConditions(request, { conditions }) {
  return FIREBASE_PACKAGE.test(request) && request !== '@firebase/auth' ? ['node', 'require', 'default'] : conditions;
}

/** Gesture Handler resolves to its source, as in Metro, because Babel finds no worklets in its CommonJS build. */
function selectEntryPoint(manifest, directory) {
  const isGestureHandler = directory.includes('react-native-gesture-handler') && manifest['react-native'];
  return isGestureHandler ? { ...manifest, main: manifest['react-native'] } : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    conditions: getConditions(request, options),
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {
        ...workletOptions,
        defaultResolver: (name, nativeOptions) =>
          options.defaultResolver(name, {
            ...nativeOptions,
            packageFilter: (manifest, directory) => selectEntryPoint(nativeOptions.packageFilter(manifest), directory),
          }),
      }),
  });
