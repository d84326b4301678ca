import { type ReportedAlert, summarizeResponses } from '@/domain/response-report';
import { getZone } from '@/functions/src/services/duty/time-zone';

const berlin = getZone('Europe/Berlin', new Date('2027-01-11'));
const atBerlinTime = (time: string) => new Date(`2027-01-11T${time}+01:00`);

function summarizeAlerts(alerts: Partial<ReportedAlert>[]) {
  const defaults: ReportedAlert = {
    id: 'alert',
    createdAt: atBerlinTime('12:00'),
    createdBy: null,
    sourceId: 'plc',
    sourceName: 'PLC',
    testUserId: null,
    ackBy: null,
    ackAt: null,
    closedAt: null,
    escalationLevel: 1,
    notifiedUserIds: ['ana'],
  };
  const range = { from: '2027-01-10', to: '2027-01-11' };
  return summarizeResponses(
    berlin,
    range,
    alerts.map((alert) => ({ ...defaults, ...alert })),
  );
}

test('has no medians and no share without alerts', () => {
  expect(summarizeAlerts([])).toMatchObject({ medianAcknowledgeMs: null, medianCloseMs: null, escalatedShare: null });
});

test('takes the median time to acknowledge over acknowledgements by members', () => {
  const report = summarizeAlerts([
    { ackBy: 'ana', ackAt: atBerlinTime('12:00:10') },
    { ackBy: 'ana', ackAt: atBerlinTime('12:00:30') },
    { ackBy: 'ben', ackAt: atBerlinTime('15:00') },
    { ackBy: null, ackAt: atBerlinTime('12:00:01') },
    {},
  ]);

  expect(report.medianAcknowledgeMs).toBe(30_000);
});

test('takes the median time to close over closed alerts', () => {
  const report = summarizeAlerts([{ closedAt: atBerlinTime('12:01') }, { closedAt: atBerlinTime('12:03') }, {}]);

  expect(report.medianCloseMs).toBe(120_000);
});

test('counts an alert as escalated once, whatever level it reached', () => {
  expect(summarizeAlerts([{ escalationLevel: 4 }, {}, {}, {}]).escalatedShare).toBe(0.25);
});

test("counts alerts on the team's date", () => {
  expect(summarizeAlerts([{ createdAt: atBerlinTime('00:30') }]).days).toEqual([
    { date: '2027-01-10', alertCount: 0 },
    { date: '2027-01-11', alertCount: 1 },
  ]);
});

test('counts an alert from 22:00 until 06:00 for every notified member', () => {
  const report = summarizeAlerts([
    { createdAt: atBerlinTime('05:59:59'), notifiedUserIds: ['ana', 'ben'] },
    { createdAt: atBerlinTime('06:00') },
    { createdAt: atBerlinTime('21:59:59') },
    { createdAt: atBerlinTime('22:00'), notifiedUserIds: ['ben'] },
  ]);

  expect(report.nightAlerts).toEqual([
    { userId: 'ben', alertCount: 2 },
    { userId: 'ana', alertCount: 1 },
  ]);
});

test('lists a renamed source once, under its latest name', () => {
  expect(summarizeAlerts([{}, { sourceName: 'Boiler PLC' }]).noisiestSources).toEqual([
    { id: 'plc', name: 'Boiler PLC', alertCount: 2 },
  ]);
});

test('lists the ten noisiest sources, and counts all of them', () => {
  const quietAlerts = Array.from({ length: 11 }, (_, index) => ({ sourceId: `source-${index}` }));

  const report = summarizeAlerts([...quietAlerts, {}, {}]);

  expect([report.noisiestSources[0]?.id, report.noisiestSources.length, report.sourceCount]).toEqual(['plc', 10, 12]);
});
