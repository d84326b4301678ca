import { parseEvent } from '@/__tests__/support/inbound/parse-body';

describe('Azure Monitor', () => {
  const createBody = (fields: object) => ({
    schemaId: 'azureMonitorCommonAlertSchema',
    data: { essentials: { alertId: '/alerts/1', alertRule: 'vm-cpu', description: 'CPU high', ...fields } },
  });

  test.each([
    ['Sev0', 'critical'],
    ['Sev2', 'major'],
    ['Sev3', 'info'],
  ])('maps a fired %s alert', async (azureSeverity, severity) => {
    const event = await parseEvent(createBody({ monitorCondition: 'Fired', severity: azureSeverity }));

    expect(event).toMatchObject({ title: 'vm-cpu', text: 'CPU high', severity, dedupKey: '/alerts/1' });
  });

  test('resolves by alert id', async () => {
    expect(await parseEvent(createBody({ monitorCondition: 'Resolved' }))).toEqual({
      action: 'resolve',
      dedupKey: '/alerts/1',
    });
  });
});

describe('AWS SNS', () => {
  const envelope = { Type: 'Notification', TopicArn: 'arn:aws:sns:us-east-1:1:ops', MessageId: 'm1' };
  const alarm = { AlarmName: 'queue-age', AlarmArn: 'arn:alarm', NewStateValue: 'ALARM', NewStateReason: 'Too old' };

  test('maps a CloudWatch alarm', async () => {
    const event = await parseEvent({ ...envelope, Message: JSON.stringify(alarm) });

    expect(event).toMatchObject({
      title: 'queue-age',
      text: 'Too old',
      dedupKey: 'arn:alarm',
      redeliveryKey: 'sns:m1',
    });
  });

  test('resolves an alarm that is OK', async () => {
    const event = await parseEvent({ ...envelope, Message: JSON.stringify({ ...alarm, NewStateValue: 'OK' }) });

    expect(event).toMatchObject({ action: 'resolve', dedupKey: 'arn:alarm' });
  });

  test('reads an alarm without its envelope', async () => {
    expect(await parseEvent(alarm)).toMatchObject({ title: 'queue-age' });
  });

  test('maps any other message', async () => {
    const event = await parseEvent({ ...envelope, Subject: 'Job failed', Message: 'Exit code 2' });

    expect(event).toMatchObject({ title: 'Job failed', text: 'Exit code 2', dedupKey: 'm1' });
  });

  test('shows a subscription link in an info alert', async () => {
    const event = await parseEvent({
      ...envelope,
      Type: 'SubscriptionConfirmation',
      SubscribeURL: 'https://sns.example/c',
    });

    expect(event).toMatchObject({ severity: 'info', text: expect.stringContaining('https://sns.example/c') });
  });
});

describe('Jira', () => {
  const createBody = (fields: object, webhookEvent = 'jira:issue_updated') => ({
    webhookEvent,
    issue: { id: '901', key: 'IT-7', fields: { summary: 'VPN down', description: null, ...fields } },
  });

  test.each([
    ['Highest', 'critical'],
    ['Blocker', 'critical'],
    ['Lowest', 'info'],
  ])('maps an issue of priority %s', async (name, severity) => {
    const event = await parseEvent(createBody({ priority: { name } }));

    expect(event).toMatchObject({ title: 'IT-7: VPN down', text: '', severity, dedupKey: '901' });
  });

  test('reads a rich-text description', async () => {
    const createParagraph = (...texts: string[]) => ({
      type: 'paragraph',
      content: texts.map((text) => ({ type: 'text', text })),
    });
    const description = { type: 'doc', content: [createParagraph('No ', 'tunnel'), createParagraph('Since 8')] };

    expect(await parseEvent(createBody({ description }))).toMatchObject({ text: 'No tunnel\nSince 8' });
  });

  test.each([
    ['done', createBody({ status: { name: 'Erledigt', statusCategory: { key: 'done' } } })],
    ['deleted', createBody({}, 'jira:issue_deleted')],
  ])('resolves an issue that is %s', async (_, body) => {
    expect(await parseEvent(body)).toEqual({ action: 'resolve', dedupKey: '901' });
  });

  test('turns a comment into an annotation', async () => {
    const event = await parseEvent({ ...createBody({}, 'comment_created'), comment: { body: 'Rebooting' } });

    expect(event).toEqual({ action: 'annotate', dedupKey: '901', text: 'Rebooting' });
  });
});

describe('ServiceNow', () => {
  const record = {
    sys_id: 's1',
    number: 'INC1',
    short_description: 'Printer jam',
    description: 'Tray 2',
    severity: '1',
  };

  test.each([
    [1, 'critical'],
    ['3 - Moderate', 'major'],
    [{ value: '4', display_value: '4 - Low' }, 'info'],
  ])('maps an incident of priority %j', async (priority, severity) => {
    const event = await parseEvent({ ...record, priority, state: '2' });

    expect(event).toMatchObject({ title: 'INC1: Printer jam', text: 'Tray 2', severity, dedupKey: 's1' });
  });

  test.each(['6', 7, '8', 'Resolved'])('resolves in state %j', async (state) => {
    expect(await parseEvent({ ...record, state })).toEqual({ action: 'resolve', dedupKey: 's1' });
  });
});

describe('CloudEvents', () => {
  const attributes = { specversion: '1.0', id: 'e1', source: '/line-1', type: 'example.jam' };
  const data = { title: 'Belt jam', severity: 'critical' };

  test('gives the same event in structured and binary mode', async () => {
    const headers = Object.fromEntries(Object.entries(attributes).map(([name, value]) => [`ce-${name}`, value]));

    const structuredEvent = await parseEvent({ ...attributes, data });

    expect(structuredEvent).toMatchObject(data);
    expect(await parseEvent(data, { headers })).toEqual(structuredEvent);
  });

  test('reads base64 data', async () => {
    expect(await parseEvent({ ...attributes, data_base64: btoa(JSON.stringify(data)) })).toMatchObject(data);
  });

  test('tells apart equal ids from different sources', async () => {
    const [first, second] = await Promise.all(['/a', '/b'].map((source) => parseEvent({ ...attributes, source })));

    expect(first?.redeliveryKey).not.toBe(second?.redeliveryKey);
  });

  test('takes the type and subject as the title of an event without data', async () => {
    expect(await parseEvent({ ...attributes, subject: 'belt-2' })).toMatchObject({ title: 'example.jam: belt-2' });
  });
});
