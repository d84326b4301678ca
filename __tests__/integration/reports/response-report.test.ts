import { countQueriedDocuments, createRange, createReportTeam } from '@/__tests__/support/reports/report-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import {
  acknowledgeAlertEndpoint,
  closeAlertEndpoint,
  createAlertEndpoint,
  createTestAlertEndpoint,
  escalateAlertEndpoint,
} from '@/domain/api/alert-endpoints';
import { getResponseReportEndpoint } from '@/domain/api/report-endpoints';
import { MINUTE_MS } from '@/domain/primitives';
import { createReportScope } from '@/functions/src/services/reports/report-scope';
import { getResponseReport } from '@/functions/src/services/reports/response-report';

const server = setUpTestServer();
const query = createRange('03-23');

/** Berlin is one hour ahead of the UTC times that the tests give. Only Ana is on duty. */
async function createBerlinTeam() {
  const team = await createReportTeam(server, { timeZone: 'Europe/Berlin', onDutyCount: 1 });
  return {
    ...team,
    getReport: () => server.call(team.ana, getResponseReportEndpoint, { query }),
    async raiseAlerts(...times: string[]) {
      for (const time of times) {
        team.setClock(time);
        await server.postWebhook(team, { title: 'Pump 4 stopped' });
      }
      server.takeSends();
    },
  };
}

test('reports how an alert was handled', async () => {
  const { ana, ben, setClock, getReport } = await createBerlinTeam();
  setClock('03-23 02:00');
  const params = { alertId: (await server.call(ben, createAlertEndpoint, { body: { title: 'Leak' } })).id };
  await server.call(ana, escalateAlertEndpoint, { params });
  setClock('03-23 02:01');
  await server.call(ana, acknowledgeAlertEndpoint, { params });
  setClock('03-23 02:30');
  await server.call(ana, closeAlertEndpoint, { params });
  server.takeSends();

  expect(await getReport()).toMatchObject({
    alertCount: 1,
    medianAcknowledgeMs: MINUTE_MS,
    medianCloseMs: 30 * MINUTE_MS,
    escalatedShare: 1,
    nightAlerts: expect.arrayContaining([{ userId: ana.userId, alertCount: 1 }]),
    noisiestSources: [{ name: ben.displayName, alertCount: 1 }],
  });
});

test('leaves out test alerts', async () => {
  const { ana, setClock, getReport } = await createBerlinTeam();
  setClock('03-23 02:00');
  await server.call(ana, createTestAlertEndpoint, { body: {} });
  server.takeSends();

  expect(await getReport()).toMatchObject({ alertCount: 0, nightAlerts: [], noisiestSources: [] });
});

test("reads only the alerts of the range's days in the team's time zone", async () => {
  const { raiseAlerts, getReport } = await createBerlinTeam();
  await raiseAlerts('03-22 22:59', '03-22 23:00', '03-23 22:59', '03-23 23:00');

  expect((await getReport()).alertCount).toBe(2);
  expect(await countQueriedDocuments(server, getReport)).toBe(2);
});

test('counts each alert once when a page ends among alerts of the same instant', async () => {
  const { teamId, raiseAlerts } = await createBerlinTeam();
  await raiseAlerts('03-23 08:00', '03-23 09:00', '03-23 09:00', '03-23 09:00', '03-23 10:00');
  const scope = await createReportScope(server.context, teamId, query);

  expect((await getResponseReport(scope, { maxAlertCount: 5, pageSize: 2 })).alertCount).toBe(5);
});

test('is refused, not truncated, above the alert limit', async () => {
  const { teamId, raiseAlerts } = await createBerlinTeam();
  await raiseAlerts('03-23 08:00', '03-23 09:00', '03-23 10:00');
  const scope = await createReportScope(server.context, teamId, query);

  await expect(getResponseReport(scope, { maxAlertCount: 2, pageSize: 2 })).rejects.toMatchObject({
    status: 422,
    code: 'range_too_large',
  });
});

test('is refused to a responder', async () => {
  const { ben } = await createBerlinTeam();

  expect((await server.request(ben, getResponseReportEndpoint, { query })).status).toBe(403);
});
