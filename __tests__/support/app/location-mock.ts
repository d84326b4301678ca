// A test file installs this with `jest.mock('expo-location', () => jest.requireActual(<this module>).locationMock)`.

export const DEVICE_POSITION = { lat: 53.5461, lon: 9.9661 };
const LOCATION = { coords: { latitude: DEVICE_POSITION.lat, longitude: DEVICE_POSITION.lon } };

export const locationMock = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
};

export function setLocationPermission(status: 'granted' | 'denied' | 'undetermined'): void {
  locationMock.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain: status !== 'denied' });
}

/** Withholds the position until the returned function is called. */
export function deferPosition(): () => void {
  let resolvePosition: (location: typeof LOCATION) => void;
  locationMock.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  return () => resolvePosition(LOCATION);
}

beforeEach(() => {
  setLocationPermission('granted');
  locationMock.requestForegroundPermissionsAsync
    .mockReset()
    .mockImplementation(async () => setLocationPermission('granted'));
  locationMock.getLastKnownPositionAsync.mockResolvedValue(null);
  locationMock.getCurrentPositionAsync.mockResolvedValue(LOCATION);
});
