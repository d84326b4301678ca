import { parseBody, parseEvent } from '@/__tests__/support/inbound/parse-body';
import { MAX_EVENTS_PER_REQUEST, MAX_NESTING_DEPTH, MAX_PARAMS_PER_EVENT } from '@/domain/inbound-limits';

const JSON_TEXT = '{"title":"Kühlung aus"}';
const createNestedJson = (depth: number) => `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`;

describe('decoding', () => {
  test.each([
    ['with a UTF-8 BOM', Buffer.from(`\uFEFF${JSON_TEXT}`)],
    ['in UTF-16', Buffer.from(`\uFEFF${JSON_TEXT}`, 'utf16le')],
    ['in Latin-1', Buffer.from(JSON_TEXT, 'latin1')],
    ['padded with NUL', `${JSON_TEXT}\0\0`],
    ['with a comment, NaN and a trailing comma', '// sensor 4\n{"title":"Kühlung aus","reading":NaN,}'],
    ['in single quotes', "{'title': 'Kühlung aus'}"],
    ['with colour codes and NUL in a value', JSON.stringify({ title: '\u001b[1;31mKühlung aus\u001b[0m\0' })],
    ['serialized twice', JSON.stringify(JSON_TEXT)],
    ['inside a payload form field', `payload=${encodeURIComponent(JSON_TEXT)}`],
  ])('reads JSON %s', async (_, body) => {
    expect(await parseEvent(body)).toMatchObject({ title: 'Kühlung aus' });
  });

  test.each([
    ['windows-1251', Buffer.from([0xd1, 0xe1, 0xee, 0xe9]), 'Сбой'],
    ['"Shift_JIS"', Buffer.from([0x8c, 0x78, 0x95, 0xf1]), '警報'],
    ['windows-1252', Buffer.from([0x35, 0x96, 0x39, 0x80]), '5–9€'],
  ])('decodes the declared charset %s', async (charset, body, title) => {
    const headers = { 'content-type': `text/plain; charset=${charset}` };

    expect(await parseEvent(body, { headers })).toMatchObject({ title });
  });

  test.each([
    ['iso-8859-1', Buffer.from(JSON_TEXT)],
    ['utf-8', Buffer.from(JSON_TEXT, 'latin1')],
    ['no-such-charset', Buffer.from(JSON_TEXT, 'latin1')],
  ])('ignores the wrong charset %s', async (charset, body) => {
    const headers = { 'content-type': `text/plain; charset=${charset}` };

    expect(await parseEvent(body, { headers })).toMatchObject({ title: 'Kühlung aus' });
  });

  test('reads JSON that is labelled as a form', async () => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };

    expect(await parseEvent('{"title":"a=1&b=2"}', { headers })).toMatchObject({ title: 'a=1&b=2' });
  });

  test.each(['title=Gate+2%20open&severity=info', 'title=Gate 2 open&severity=info'])(
    'reads the form %s',
    async (body) => {
      expect(await parseEvent(body)).toMatchObject({ title: 'Gate 2 open', severity: 'info' });
    },
  );

  test('keeps every value of a repeated form field', async () => {
    expect(await parseEvent('title=x&tag=a&tag=b')).toMatchObject({ params: [{ key: 'tag', value: 'a, b' }] });
  });

  test('reads a multipart form', async () => {
    const body = '--b\r\nContent-Disposition: form-data; name="title"\r\n\r\nGate 2 open\r\n--b--\r\n';
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };

    expect(await parseEvent(body, { headers })).toMatchObject({ title: 'Gate 2 open' });
  });

  test.each(['level=3 is too low', '[ERROR] Gate 2 open'])('keeps %s as text', async (body) => {
    expect(await parseEvent(body)).toMatchObject({ title: body, text: body });
  });

  test('shows malformed JSON as text, and says so', async () => {
    const body = '{"title": "Gate "2" open"}';

    expect(await parseEvent(body)).toMatchObject({ text: body, params: [{ key: 'Format error' }] });
  });

  test('keeps every digit of a 64-bit id', async () => {
    const event = await parseEvent(
      '{"dedupKey":9007199254740993,"text":"id 9007199254740993","lat":1.12345678901234567,"lon":0}',
    );

    expect(event).toMatchObject({ dedupKey: '9007199254740993', text: 'id 9007199254740993', location: { lon: 0 } });
  });
});

describe('limits', () => {
  const createFields = (count: number) => Object.fromEntries(Array.from({ length: count }, (_, index) => [index, 1]));
  const limits = [
    { code: 'nesting_too_deep', limit: MAX_NESTING_DEPTH, createBody: createNestedJson },
    { code: 'too_many_events', limit: MAX_EVENTS_PER_REQUEST, createBody: (count: number) => Array(count).fill({}) },
    { code: 'too_many_params', limit: MAX_PARAMS_PER_EVENT, createBody: createFields },
  ];

  test.each(limits)('accepts a body at the limit of $code', async ({ limit, createBody }) => {
    expect(await parseBody(createBody(limit))).toMatchObject({ status: 'parsed' });
  });

  test.each(limits)('refuses a body past the limit with $code', async ({ code, limit, createBody }) => {
    expect(await parseBody(createBody(limit + 1))).toEqual({ status: 'refused', code });
  });

  test.each(['', '// JSON5\n'])('refuses nesting that is deeper than the call stack, after %j', async (prefix) => {
    expect(await parseBody(prefix + createNestedJson(100_000))).toEqual({
      status: 'refused',
      code: 'nesting_too_deep',
    });
  });
});
