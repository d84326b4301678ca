import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { SourceDriver } from '@/__tests__/support/sources/source-driver';
import { acknowledgeAlertEndpoint, listAuditEntriesEndpoint } from '@/domain/api/alert-endpoints';
import { deleteSourceEndpoint, setMaintenanceEndpoint } from '@/domain/api/source-endpoints';
import { DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { MAX_MAINTENANCE_DAYS, type Source } from '@/domain/source';
import { ingestEvents } from '@/functions/src/services/alerts/ingest-events';

const server = setUpTestServer();
let source: SourceDriver;
let sourceInMaintenance: Source;

beforeEach(async () => {
  source = await SourceDriver.create(server);
  sourceInMaintenance = await source.setMaintenance(60);
});

const PUMP_EVENT = { title: 'Pump 4 stopped', dedupKey: 'pump-4' };

async function getOnlyAlert() {
  const [alert] = await source.listAlerts();
  if (!alert) throw new Error('expected an alert, got alertCount=0');
  return alert;
}

test('stores and marks an alert, and notifies nobody', async () => {
  await source.postEvent({ ...PUMP_EVENT, severity: 'critical' });
  await source.advanceMinutes(59);

  expect(await getOnlyAlert()).toMatchObject({
    status: 'open',
    suppressedUntil: sourceInMaintenance.maintenanceUntil,
    nextEscalationAt: null,
  });
  expect(source.takeSends()).toEqual([]);
});

test('an alert that is still open notifies when the window ends', async () => {
  await source.postEvent(PUMP_EVENT);

  await source.advanceMinutes(90);

  expect(source.takeSends()).toEqual(['push Ana']);
  const params = { alertId: (await getOnlyAlert()).id };
  const { items } = await server.call(source.ana, listAuditEntriesEndpoint, { params });
  expect(items.map(({ action }) => action)).toEqual(['created', 'suppressed', 'suppression_ended', 'notified']);
});

test('escalation counts from the end of the window, at the severity reached by then', async () => {
  await source.postEvent(PUMP_EVENT);
  await source.postEvent({ ...PUMP_EVENT, severity: 'critical' });
  expect(source.takeSends()).toEqual([]);

  await source.advanceMinutes(60);

  expect(await getOnlyAlert()).toMatchObject({
    suppressedUntil: null,
    nextEscalationAt: new Date(server.clock.now().getTime() + MINUTE_MS),
  });
  expect(source.takeSends()).toEqual(['push Ana']);
});

test('an alert that recovered within the window never notifies', async () => {
  await source.postEvent(PUMP_EVENT);
  await source.postEvent({ ...PUMP_EVENT, status: 'resolved' });

  await source.advanceMinutes(90);

  expect(source.takeSends()).toEqual([]);
});

test('an alert that was acknowledged within the window does not notify at its end', async () => {
  await source.postEvent(PUMP_EVENT);
  await server.call(source.ben, acknowledgeAlertEndpoint, { params: { alertId: (await getOnlyAlert()).id } });

  await source.advanceMinutes(65);

  expect(source.takeSends()).toEqual([]);
});

test.each([
  ['ending the window', () => source.setMaintenance(null)],
  ['deleting the source', () => server.call(source.ana, deleteSourceEndpoint, { params: source.params })],
])('%s notifies at once, and only once', async (_name, endWindow) => {
  await source.postEvent(PUMP_EVENT);

  await endWindow();
  await server.runDueTasks();
  expect(source.takeSends()).toEqual(['push Ana']);

  await source.advanceMinutes(90);
  expect(source.takeSends()).toEqual([]);
});

test.each([10, 120])('moving the end to %i minutes moves the notification', async (minutes) => {
  await source.postEvent(PUMP_EVENT);
  const { maintenanceUntil } = await source.setMaintenance(minutes);

  await source.advanceMinutes(minutes - 1);
  expect(source.takeSends()).toEqual([]);
  expect((await getOnlyAlert()).suppressedUntil).toEqual(maintenanceUntil);

  await source.advanceMinutes(1);
  expect(source.takeSends()).toEqual(['push Ana']);
});

test('an event that was in flight when the window was ended notifies within two minutes', async () => {
  await source.setMaintenance(null);
  const events = [{ action: 'trigger' as const, ...PUMP_EVENT }];
  await ingestEvents(server.context, { source: sourceInMaintenance, origin: 'webhook', events });

  await source.advanceMinutes(2);

  expect(source.takeSends()).toEqual(['push Ana']);
});

test('an event after the window notifies at once', async () => {
  await source.advanceMinutes(60);

  await source.postEvent(PUMP_EVENT);

  expect(source.takeSends()).toEqual(['push Ana']);
});

test.each([-MINUTE_MS, (MAX_MAINTENANCE_DAYS + 1) * DAY_MS])('refuses an end %i ms from now', async (offsetMs) => {
  const body = { until: new Date(server.clock.now().getTime() + offsetMs) };

  const response = await server.request(source.ana, setMaintenanceEndpoint, { params: source.params, body });

  expect(response).toMatchObject({ status: 400, body: { error: { fields: { until: expect.any(String) } } } });
});
