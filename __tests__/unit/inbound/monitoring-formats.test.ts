import { parseEvent, parseEvents } from '@/__tests__/support/inbound/parse-body';
import { parseOpsgenieAction, parseOpsgenieAlert } from '@/functions/src/inbound/formats/opsgenie';
import { parsePagerDutyEvent } from '@/functions/src/inbound/formats/pagerduty';

describe('Alertmanager and Grafana', () => {
  const alert = {
    status: 'firing',
    labels: { alertname: 'HighLatency', severity: 'warning' },
    annotations: { summary: 'API is slow', description: 'p99 is 4 s' },
    fingerprint: 'f1',
  };

  test('maps an alert', async () => {
    const event = await parseEvent({ alerts: [alert] });

    expect(event).toMatchObject({ title: 'API is slow', text: 'p99 is 4 s', severity: 'major', dedupKey: 'f1' });
  });

  test("follows each alert's own status", async () => {
    const events = await parseEvents({
      status: 'firing',
      alerts: [alert, { ...alert, status: 'resolved', fingerprint: 'f2' }],
    });

    expect(events).toMatchObject([{ action: 'trigger' }, { action: 'resolve', dedupKey: 'f2' }]);
  });

  test('uses the alert name without a summary', async () => {
    expect(await parseEvent({ alerts: [{ ...alert, annotations: null }] })).toMatchObject({ title: 'HighLatency' });
  });

  test('identifies an alert by its labels, in any order, without a fingerprint', async () => {
    const events = await parseEvents({ alerts: [{ labels: { a: '1', b: '2' } }, { labels: { b: '2', a: '1' } }] });

    expect(events.map(({ dedupKey }) => dedupKey)).toEqual(['a=1,b=2', 'a=1,b=2']);
  });
});

describe('PagerDuty', () => {
  const body = {
    routing_key: 'secret-routing-key',
    event_action: 'trigger',
    payload: { summary: 'Fan failed', severity: 'error', source: 'rack-4', custom_details: { rpm: 0, slot: 'B' } },
  };

  test('maps a trigger, without its routing key', () => {
    expect(parsePagerDutyEvent(body, 'generated')).toEqual({
      action: 'trigger',
      title: 'Fan failed',
      text: 'rpm: 0\nslot: B',
      severity: 'major',
      dedupKey: 'generated',
      params: [{ key: 'source', value: 'rack-4' }],
    });
  });

  test.each(['acknowledge', 'resolve'])('reads %s without a payload', (action) => {
    expect(parsePagerDutyEvent({ event_action: action, dedup_key: 'k' })).toEqual({ action, dedupKey: 'k' });
  });

  test("is recognized at the source's own URL", async () => {
    expect(await parseEvent(body)).toMatchObject({ title: 'Fan failed' });
  });
});

describe('Opsgenie', () => {
  test('maps a created alert', () => {
    const event = parseOpsgenieAlert({ message: 'Fan failed', description: 'Slot B', alias: 'a', priority: 'P1' }, 'x');

    expect(event).toMatchObject({ title: 'Fan failed', text: 'Slot B', severity: 'critical', dedupKey: 'a' });
  });

  test('takes the severity label when there is no priority', () => {
    expect(parseOpsgenieAlert({ message: 'm', details: { severity: 'info' } }, 'x')).toMatchObject({
      severity: 'info',
    });
  });

  test.each([
    ['close', { action: 'resolve' }],
    ['acknowledge', { action: 'acknowledge' }],
    ['notes', { action: 'annotate', text: 'On my way' }],
  ])('maps the action %s', (action, expected) => {
    expect(parseOpsgenieAction(action, 'a', { note: 'On my way' })).toEqual([{ ...expected, dedupKey: 'a' }]);
  });
});

describe('SIGNL4', () => {
  test('maps the control keys', async () => {
    const event = await parseEvent({
      Title: 'Silo full',
      'X-S4-Service': 'Yard',
      'x-s4-externalid': 's1',
      'X-S4-Status': 'new',
    });

    expect(event).toMatchObject({
      action: 'trigger',
      title: 'Silo full',
      category: 'Yard',
      dedupKey: 's1',
      params: [],
    });
  });

  test.each(['47.5,-8.25', '47,5; -8,25', '47,5,-8,25'])('reads the location %s', async (location) => {
    expect(await parseEvent({ 'X-S4-Location': location })).toMatchObject({ location: { lat: 47.5, lon: -8.25 } });
  });

  test('treats empty keys as unset', async () => {
    const event = await parseEvent({
      'X-S4-Location': '',
      'X-S4-Service': '',
      'X-S4-ExternalID': '',
      'X-S4-Status': '',
    });

    expect(event).toEqual({ action: 'trigger', title: 'Alert from Plant', params: [] });
  });

  test.each([
    ['resolved', 'resolve'],
    ['acknowledged', 'acknowledge'],
  ])('reads the status %s', async (status, action) => {
    expect(await parseEvent({ 'X-S4-ExternalID': 's1', 'X-S4-STATUS': status })).toEqual({ action, dedupKey: 's1' });
  });

  test.each([
    ['a Checkmk service', { ServiceState: 'WARNING', ServiceOutput: 'Load 9' }, { severity: 'major', text: 'Load 9' }],
    ['a Checkmk host', { ServiceState: '', HostState: 'DOWN' }, { severity: 'critical' }],
    ['an Ignition alarm', { priority: 'Low' }, { severity: 'info' }],
  ])('reads the state of %s', async (_, fields, expected) => {
    expect(await parseEvent({ ...fields, 'X-S4-Status': 'new' })).toMatchObject(expected);
  });
});

describe('Uptime Kuma', () => {
  const monitor = {
    id: 3,
    name: 'Portal',
    url: 'https://ana:hunter2@portal.example/up?key=hunter2',
    basic_auth_pass: 'hunter2',
  };
  const createBody = (status: number) => ({ heartbeat: { status, msg: 'timeout' }, monitor, msg: '[Portal] timeout' });

  test('triggers when a monitor is down', async () => {
    expect(await parseEvent(createBody(0))).toMatchObject({ title: 'Portal', text: 'timeout', dedupKey: '3' });
  });

  test('resolves when it is up', async () => {
    expect(await parseEvent(createBody(1))).toEqual({ action: 'resolve', dedupKey: '3' });
  });

  test('copies no password', async () => {
    expect(JSON.stringify(await parseEvent(createBody(0)))).not.toContain('hunter2');
  });

  test('shows the test message', async () => {
    expect(await parseEvent({ heartbeat: null, monitor: null, msg: 'Testing' })).toMatchObject({ title: 'Testing' });
  });
});

describe('OPC UA', () => {
  const alarm = {
    EventId: 'e1',
    ConditionId: 'ns=3;i=77',
    SourceName: 'Mixer',
    ConditionName: 'Overload',
    Severity: 500,
  };

  test.each(['Torque high', { locale: 'en', text: 'Torque high' }])(
    'maps an alarm with the message %j',
    async (Message) => {
      const event = await parseEvent({ ...alarm, Message });

      expect(event).toMatchObject({ title: 'Mixer: Overload', text: 'Torque high', dedupKey: 'ns=3;i=77' });
    },
  );

  test.each([
    [400, 'info'],
    [401, 'major'],
    [800, 'major'],
    [801, 'critical'],
  ])('reads Severity %d as %s', async (Severity, severity) => {
    expect(await parseEvent({ ...alarm, Severity })).toMatchObject({ severity });
  });

  test.each([
    { 'ActiveState/Id': false },
    { 'ActiveState.Id': 'False' },
    { ActiveState: { id: false } },
    { ActiveState: 'Inactive' },
  ])('resolves on %j', async (state) => {
    expect(await parseEvent({ ...alarm, ...state })).toEqual({ action: 'resolve', dedupKey: 'ns=3;i=77' });
  });

  test('resolves an alarm whose Severity is null', async () => {
    expect(await parseEvent({ ...alarm, Severity: null, 'ActiveState/Id': false })).toMatchObject({
      action: 'resolve',
    });
  });

  test('identifies an alarm by its names without a ConditionId', async () => {
    expect(await parseEvent({ ...alarm, ConditionId: null })).toMatchObject({ dedupKey: 'Mixer: Overload' });
  });
});
