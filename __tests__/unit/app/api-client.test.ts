import type { Auth } from 'firebase/auth';
import { annotateAlertEndpoint } from '@/domain/api/alert-endpoints';
import { getTimeEndpoint } from '@/domain/api/health-endpoints';
import { createApiClient } from '@/lib/api/api-client';

const auth = { authStateReady: async () => undefined, currentUser: { getIdToken: async () => 'id-token' } } as Auth;
const api = createApiClient({ apiUrl: 'https://api.example/v1', auth });
const fetchMock = jest.spyOn(globalThis, 'fetch');

const annotate = () =>
  api.call(annotateAlertEndpoint, { params: { alertId: 'a1' }, body: { text: 'On it' }, idempotencyKey: 'key-1' });

afterEach(() => jest.useRealTimers());

test('sends the ID token, the idempotency key and the JSON body', async () => {
  const annotation = { id: 'n1', alertId: 'a1', userId: 'ana', text: 'On it', createdAt: '2027-01-11T03:00:00Z' };
  fetchMock.mockResolvedValue(Response.json(annotation));

  await annotate();

  expect(fetchMock).toHaveBeenLastCalledWith(
    'https://api.example/v1/alerts/a1/annotations',
    expect.objectContaining({
      method: 'POST',
      headers: { Authorization: 'Bearer id-token', 'Idempotency-Key': 'key-1', 'Content-Type': 'application/json' },
      body: '{"text":"On it"}',
    }),
  );
});

test("parses the response with the endpoint's schema", async () => {
  fetchMock.mockResolvedValue(Response.json({ now: '2027-01-11T03:00:00Z' }));

  expect(await api.call(getTimeEndpoint, {})).toEqual({ now: new Date('2027-01-11T03:00:00Z') });
});

test('reports a refusal with its message and field errors', async () => {
  const error = { code: 'invalid_input', message: 'Check the form', fields: { text: 'Write a note' } };
  fetchMock.mockResolvedValue(Response.json({ error }, { status: 400 }));

  await expect(annotate()).rejects.toMatchObject({ kind: 'refused', status: 400, ...error });
});

test('reports a failed connection as a network error', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(annotate()).rejects.toMatchObject({ kind: 'network' });
});

test.each([200, 403])("reports a captive portal's page with status %i as a network error", async (status) => {
  fetchMock.mockResolvedValue(new Response('<h1>Log in to the Wi-Fi</h1>', { status }));

  await expect(annotate()).rejects.toMatchObject({ kind: 'network' });
});

test('times out after 15 s', async () => {
  jest.useFakeTimers();
  fetchMock.mockReturnValue(new Promise(() => undefined));
  const result = annotate().catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ kind: 'network', code: 'timeout' });
});
