import { parseEvent, parseEvents } from '@/__tests__/support/inbound/parse-body';
import { type FieldMapping, fieldMappingSchema } from '@/domain/field-mapping';

describe('generic JSON', () => {
  test('maps the known keys in any letter case', async () => {
    const body = {
      SUBJECT: 'Kiln 1 cold',
      Body: 'Burner off',
      Severity: 'Fatal',
      Category: 'Machine',
      audience: 'team',
    };

    expect(await parseEvent(body)).toEqual({
      action: 'trigger',
      title: 'Kiln 1 cold',
      text: 'Burner off',
      severity: 'critical',
      category: 'Machine',
      audience: 'team',
      params: [],
    });
  });

  test('flattens the other keys into params', async () => {
    const event = await parseEvent({ title: 'x', kiln: { zones: [1, 2], probes: [{ ok: false }] }, note: null });

    expect(event).toMatchObject({
      params: [
        { key: 'kiln.zones', value: '1, 2' },
        { key: 'kiln.probes.0.ok', value: 'false' },
      ],
    });
  });

  test('keeps a second text key as a param', async () => {
    const event = await parseEvent({ text: 'first', description: 'second' });

    expect(event).toMatchObject({ text: 'first', params: [{ key: 'description', value: 'second' }] });
  });

  test.each([
    ['Disaster', 'critical'],
    ['Sev 0', 'critical'],
    ['ＣＲＩＴＩＣＡＬ!', 'critical'],
    ['warning', 'major'],
    ['P3', 'major'],
    [' LOW ', 'info'],
  ])('reads the severity %j as %s', async (name, severity) => {
    expect(await parseEvent({ severity: name })).toMatchObject({ severity, params: [] });
  });

  test.each([2, 'constructor'])('leaves the unknown severity %j in params', async (name) => {
    const event = await parseEvent({ severity: name });

    expect(event).toMatchObject({ severity: undefined, params: [{ key: 'severity', value: String(name) }] });
  });

  test.each([
    [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 0 },
    ],
    [
      { Latitude: '-33,86', lng: '151.2' },
      { lat: -33.86, lon: 151.2 },
    ],
  ])('reads the coordinates %j', async (body, location) => {
    expect(await parseEvent(body)).toMatchObject({ location });
  });

  test.each([
    { lat: 91, lon: 7 },
    { lat: '0x10', lon: 7 },
    { lat: '', lon: 7 },
  ])('leaves the invalid coordinates %j in params', async (body) => {
    const params = expect.arrayContaining([{ key: 'lon', value: '7' }]);

    expect(await parseEvent(body)).toMatchObject({ location: undefined, params });
  });

  test('derives a missing title from the first line of the text', async () => {
    expect(await parseEvent({ title: ' ', text: '-----\nKiln 1 cold\nSince 04:00' })).toMatchObject({
      title: 'Kiln 1 cold',
    });
  });

  test.each(['', '{}', 'null'])('names the source when the body is %j', async (body) => {
    expect(await parseEvent(body)).toMatchObject({ title: 'Alert from Plant' });
  });

  test('resolves by dedupKey', async () => {
    expect(await parseEvent({ dedupKey: 17, status: 'Resolved' })).toEqual({ action: 'resolve', dedupKey: '17' });
  });

  test('yields nothing for a resolve without a key', async () => {
    expect(await parseEvents({ title: 'Kiln 1 cold', dedupKey: '', status: 'resolved' })).toEqual([]);
  });

  test('yields one event per object of an array', async () => {
    expect(await parseEvents([{ title: 'a' }, { title: 'b' }])).toMatchObject([{ title: 'a' }, { title: 'b' }]);
  });

  test('does not take any alerts array for Alertmanager', async () => {
    expect(await parseEvent({ title: 'Two faults', alerts: ['F1', 'F2'] })).toMatchObject({ title: 'Two faults' });
  });
});

describe('field mapping', () => {
  const fieldMapping: FieldMapping = {
    titlePath: 'check.name',
    textPath: 'results.0.output',
    severityPath: 'check.level',
    dedupKeyPath: 'check.id',
    recoveryPath: 'healthy',
    recoveryValue: 'TRUE',
  };
  const body = { Check: { id: 8, name: 'Backup', level: 'high' }, results: [{ output: 'Tape full' }], healthy: false };

  test('reads each field from its path', async () => {
    const event = await parseEvent(body, { fieldMapping });

    expect(event).toMatchObject({ title: 'Backup', text: 'Tape full', severity: 'major', dedupKey: '8' });
  });

  test('resolves when the recovery field has the recovery value', async () => {
    expect(await parseEvent({ ...body, healthy: true }, { fieldMapping })).toEqual({
      action: 'resolve',
      dedupKey: '8',
    });
  });

  test('uses the known keys where a path has no value', async () => {
    expect(await parseEvent({ title: 'Test' }, { fieldMapping })).toMatchObject({ action: 'trigger', title: 'Test' });
  });

  test('leaves a built-in format alone', async () => {
    const event = await parseEvent({ ...body, alerts: [{ labels: { alertname: 'HostDown' } }] }, { fieldMapping });

    expect(event).toMatchObject({ title: 'HostDown' });
  });

  test.each(['recoveryValue', 'dedupKeyPath'])('requires %s for a recovery', (field) => {
    expect(fieldMappingSchema.safeParse({ ...fieldMapping, [field]: '' }).error?.issues).toMatchObject([
      { path: [field] },
    ]);
  });
});
