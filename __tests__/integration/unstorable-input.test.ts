import { listShiftsEndpoint } from '@/domain/api/shift-endpoints';
import { setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

test.each([
  ['from', { from: '0001-01-01T00:00:00Z', to: '2030-01-01T00:00:00Z' }],
  ['to', { from: '2027-01-01T00:00:00Z', to: '9999-12-31T23:59:59-05:00' }],
])('names a `%s` that Firestore cannot compare', async (field, query) => {
  const [manager] = (await server.createTeam()).members;

  const response = await server.request(manager, listShiftsEndpoint, { query });

  expect(response).toMatchObject({
    status: 400,
    body: { error: { fields: { [field]: 'Use a time in the years 1900 to 2999' } } },
  });
});
