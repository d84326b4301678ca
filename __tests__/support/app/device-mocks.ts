// Replaces the native modules that every screen needs. A test file mocks the ones that only its feature uses.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./network').netInfoMock);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('zustand', () => jest.requireActual('./store-registry').createZustandMock());
jest.mock('expo-video', () => jest.requireActual('./video-mock'));

jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// A tall viewport makes FlashList render a whole page of rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// Its only output is deprecation notices about the libraries' own imports.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default: () => undefined }));
