import { SECOND_MS } from '@/domain/primitives';
import type { DeviceLocation } from '@/lib/compose/device-location';
import { type NewAlert, raiseAlert } from '@/lib/compose/raise-alert';

const position = { lat: 53.5461, lon: 9.9661 };
const located: DeviceLocation = { status: 'located', position };
const alert: NewAlert = {
  fields: { title: 'Leak', text: '', severity: 'major', category: 'Building', audience: 'on_duty' },
  photo: null,
};

function createDependencies(location: DeviceLocation, delayMs = 0) {
  return {
    enqueue: jest.fn().mockResolvedValue(true),
    getLocation: () => new Promise<DeviceLocation>((resolve) => setTimeout(resolve, delayMs, location)),
    requestLocation: jest.fn().mockResolvedValue(located),
  };
}

const getTypes = (enqueue: jest.Mock) => enqueue.mock.calls.map(([type]) => type);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends a prompt position with the alert, and not again', async () => {
  const dependencies = createDependencies(located, 300);

  void raiseAlert('a', alert, dependencies);
  await jest.runAllTimersAsync();

  expect(dependencies.enqueue.mock.calls).toEqual([
    ['createAlert', { alertId: 'a', fields: alert.fields, location: position }],
  ]);
});

test('queues the alert in less than 2 s when the position is slow', async () => {
  const dependencies = createDependencies(located, 40 * SECOND_MS);

  void raiseAlert('a', alert, dependencies);
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS - 1);

  expect(dependencies.enqueue.mock.calls).toEqual([['createAlert', expect.objectContaining({ location: null })]]);
});

test('queues the alert before the first permission prompt, and attaches the position after it', async () => {
  const dependencies = createDependencies({ status: 'undetermined', position: null });
  dependencies.requestLocation.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 10 * SECOND_MS, located)));

  void raiseAlert('a', alert, dependencies);
  await jest.advanceTimersByTimeAsync(0);
  expect(getTypes(dependencies.enqueue)).toEqual(['createAlert']);
  await jest.runAllTimersAsync();

  expect(dependencies.enqueue).toHaveBeenLastCalledWith('setAlertLocation', { alertId: 'a', ...position });
});

test('queues neither photo nor position for an alert that could not be stored', async () => {
  const dependencies = createDependencies(located, 40 * SECOND_MS);
  dependencies.enqueue.mockResolvedValue(false);

  const isStored = raiseAlert(
    'a',
    { ...alert, photo: { uri: 'file:///photo.jpeg', mime: 'image/jpeg' } },
    dependencies,
  );
  await jest.runAllTimersAsync();

  expect(await isStored).toBe(false);
  expect(getTypes(dependencies.enqueue)).toEqual(['createAlert']);
});
