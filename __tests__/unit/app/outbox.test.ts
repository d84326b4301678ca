import { createMemoryStorage } from '@/__tests__/support/app/memory-storage';
import { ApiError, createGatewayError, createNetworkError, createTimeoutError } from '@/lib/api/api-error';
import { Outbox, type OutboxDependencies } from '@/lib/outbox/outbox';
import { getActionAlertId } from '@/lib/outbox/outbox-action';

const ALREADY_CLOSED = new ApiError(409, { code: 'already_closed', message: 'Already closed by Ben' });

async function startOutbox(overrides: Partial<OutboxDependencies> = {}) {
  const outbox = new Outbox({
    storage: createMemoryStorage(),
    generateId: () => crypto.randomUUID(),
    getNow: () => new Date(),
    send: async () => undefined,
    keepsRejected: () => false,
    onRejected: () => undefined,
    onStorageFailure: () => undefined,
    ...overrides,
  });
  await outbox.start();
  return outbox;
}

const getStatuses = (outbox: Outbox) => outbox.store.getState().actions.map(({ status }) => status);
const failWithNetworkError = () => Promise.reject(createNetworkError());
const neverSettle = () => new Promise(() => undefined);

async function acknowledge(outbox: Outbox, alertId: string) {
  await outbox.enqueue('acknowledge', { alertId });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('neither shows nor sends an action that could not be stored, and reports the failure', async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('disk full')) };
  const send = jest.fn();
  const onStorageFailure = jest.fn();
  const outbox = await startOutbox({ storage, send, onStorageFailure });

  const isStored = await outbox.enqueue('acknowledge', { alertId: 'a' });

  expect(isStored).toBe(false);
  expect(getStatuses(outbox)).toEqual([]);
  expect(send).not.toHaveBeenCalled();
  expect(onStorageFailure).toHaveBeenCalledTimes(1);
});

test('marks every queued action as waiting after a failed attempt', async () => {
  const outbox = await startOutbox({ send: failWithNetworkError });

  await acknowledge(outbox, 'a');
  await acknowledge(outbox, 'b');

  expect(getStatuses(outbox)).toEqual(['waiting', 'waiting']);
});

test('retries without a connectivity event', async () => {
  const outbox = await startOutbox({ send: jest.fn().mockImplementationOnce(failWithNetworkError) });
  await acknowledge(outbox, 'a');

  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatuses(outbox)).toEqual(['sent']);
});

test.each([401, 429, 503])('keeps an action queued after status %i', async (status) => {
  const outbox = await startOutbox({ send: () => Promise.reject(new ApiError(status, { code: '', message: '' })) });

  await acknowledge(outbox, 'a');

  expect(getStatuses(outbox)).toEqual(['waiting']);
});

test('removes a sent action after the listeners have had time to catch up', async () => {
  const outbox = await startOutbox();
  await acknowledge(outbox, 'a');

  await jest.advanceTimersByTimeAsync(3000);

  expect(getStatuses(outbox)).toEqual([]);
});

test('reports a rejection and sends the next action', async () => {
  const onRejected = jest.fn();
  const outbox = await startOutbox({ send: jest.fn().mockRejectedValueOnce(ALREADY_CLOSED), onRejected });

  await Promise.all([acknowledge(outbox, 'a'), acknowledge(outbox, 'b')]);

  expect(onRejected.mock.calls).toEqual([[expect.objectContaining({ payload: { alertId: 'a' } }), ALREADY_CLOSED]]);
  expect(outbox.store.getState().actions.map((action) => [getActionAlertId(action), action.status])).toEqual([
    ['b', 'sent'],
  ]);
});

test('keeps a rejected action across a restart when its handler asks for that', async () => {
  const storage = createMemoryStorage();
  const outbox = await startOutbox({ storage, send: () => Promise.reject(ALREADY_CLOSED), keepsRejected: () => true });
  await acknowledge(outbox, 'a');
  outbox.stop();

  expect(getStatuses(await startOutbox({ storage }))).toEqual(['rejected']);
});

test('sends a rejected action again on retry', async () => {
  const send = jest.fn().mockRejectedValueOnce(ALREADY_CLOSED);
  const outbox = await startOutbox({ send, generateId: () => 'action-1', keepsRejected: () => true });
  await acknowledge(outbox, 'a');

  await outbox.retry('action-1');
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses(outbox)).toEqual(['sent']);
});

test('sends nothing after it is stopped', async () => {
  const send = jest.fn(failWithNetworkError);
  const outbox = await startOutbox({ send });
  await acknowledge(outbox, 'a');

  outbox.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(send).toHaveBeenCalledTimes(1);
});

test.each([
  ['chatMessage', { messageId: 'message-1', channelId: 'a', text: 'On my way' }],
  ['view', { alertId: 'a' }],
] as const)('sends an acknowledgement while an earlier %s hangs', async (hangingType, payload) => {
  const outbox = await startOutbox({ send: async ({ type }) => type === hangingType && neverSettle() });
  await outbox.enqueue(hangingType, payload);

  await acknowledge(outbox, 'a');

  expect(getStatuses(outbox)).toEqual(['sending', 'sent']);
});

describe('an action that the server keeps failing', () => {
  const SERVER_ERROR = new ApiError(500, { code: 'internal', message: 'Something went wrong' });

  /** Queues an annotation on alert `a` that fails with `error` until `recover` is called. */
  async function startWithFailingAction(error: ApiError) {
    const appliedActions: string[] = [];
    let isFailing = true;
    const outbox = await startOutbox({
      async send(action) {
        if (isFailing && action.type === 'annotate') throw error;
        appliedActions.push(`${action.type} ${getActionAlertId(action)}`);
      },
    });
    await outbox.enqueue('annotate', { alertId: 'a', annotationId: 'note-1', text: 'Valve replaced' });
    const recover = () => {
      isFailing = false;
    };
    return { outbox, appliedActions, recover };
  }

  test.each([SERVER_ERROR, createGatewayError(), createTimeoutError()])(
    'with code $code stops blocking other alerts at its third attempt',
    async (error) => {
      const { outbox, appliedActions } = await startWithFailingAction(error);
      await acknowledge(outbox, 'b');
      expect(appliedActions).toEqual([]);

      await jest.advanceTimersByTimeAsync(3000);

      expect(appliedActions).toEqual(['acknowledge b']);
    },
  );

  test('is still applied before the later actions on its own alert', async () => {
    const { outbox, appliedActions, recover } = await startWithFailingAction(SERVER_ERROR);
    await outbox.enqueue('close', { alertId: 'a' });
    await jest.advanceTimersByTimeAsync(60_000);

    recover();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(appliedActions).toEqual(['annotate a', 'close a']);
  });
});

describe('a photo upload', () => {
  const photo = { uri: 'file:///photo.jpeg', mime: 'image/jpeg' };

  test.each([
    ['is under way', neverSettle, 'sending'],
    ['has failed', failWithNetworkError, 'waiting'],
  ])('that %s holds no later action back', async (_, upload, uploadStatus) => {
    const outbox = await startOutbox({ send: async ({ type }) => type === 'attachPhoto' && upload() });
    await outbox.enqueue('attachPhoto', { alertId: 'a', photo });

    await acknowledge(outbox, 'a');

    expect(getStatuses(outbox)).toEqual([uploadStatus, 'sent']);
  });

  test('starts only once the earlier commands on its alert are sent', async () => {
    const send = jest.fn().mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500)));
    const outbox = await startOutbox({ send });
    await acknowledge(outbox, 'a');
    await outbox.enqueue('attachPhoto', { alertId: 'a', photo });

    await jest.advanceTimersByTimeAsync(499);
    expect(send).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(getStatuses(outbox)).toEqual(['sent', 'sent']);
  });

  test('is retried after a failure', async () => {
    const outbox = await startOutbox({ send: jest.fn().mockImplementationOnce(failWithNetworkError) });
    await outbox.enqueue('attachPhoto', { alertId: 'a', photo });

    await jest.advanceTimersByTimeAsync(1000);

    expect(getStatuses(outbox)).toEqual(['sent']);
  });
});
