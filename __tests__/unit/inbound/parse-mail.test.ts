import {
  createMail,
  createMp3,
  createMp3Part,
  createTextPart,
  type MailPart,
} from '@/__tests__/support/inbound/mail-fixtures';
import { MAX_MEDIA_BYTES } from '@/domain/media';
import { parseMail } from '@/functions/src/inbound/mail/parse-mail';

async function parseAlertMail(headers: Record<string, string | undefined>, ...parts: MailPart[]) {
  const result = await parseMail(createMail(headers, ...parts));
  if (result.status !== 'parsed') throw new Error(`expected status=parsed, got ${result.status}`);
  return result;
}

describe('title and text', () => {
  test('takes the subject and the text part', async () => {
    const { event } = await parseAlertMail(
      { Subject: 'Chiller 2 tripped' },
      createTextPart('High pressure\r\nReset needed\r\n'),
    );

    expect(event).toMatchObject({ title: 'Chiller 2 tripped', text: 'High pressure\nReset needed' });
  });

  test('reads an HTML part as text, with table cells apart', async () => {
    const content =
      '<style>p{top:0}</style><h1>Fault</h1><table><tr><td>Unit</td><td>C&amp;2</td></tr><tr><td>Bar</td><td>31</td></tr></table>';

    const { event } = await parseAlertMail({}, { contentType: 'text/html', content });

    expect(event.text).toBe('Fault\n\nUnit C&2\nBar 31');
  });

  test.each([
    ['iso-8859-1', Buffer.from('Kälte', 'latin1'), 'Kälte'],
    ['windows-1252', Buffer.from([0x35, 0x96, 0x39, 0x80]), '5–9€'],
    ['koi8-r', Buffer.from([0xf3, 0xc2, 0xcf, 0xca]), 'Сбой'],
    ['shift_jis', Buffer.from([0x8c, 0x78, 0x95, 0xf1]), '警報'],
  ])('decodes %s', async (charset, content, expected) => {
    const headers = { Subject: `=?${charset}?B?${content.toString('base64')}?=` };

    const { event } = await parseAlertMail(headers, { contentType: `text/plain; charset=${charset}`, content });

    expect(event).toMatchObject({ title: expected, text: expected });
  });

  test('includes the text and audio of a mail that is forwarded as an attachment', async () => {
    const content = createMail({ Subject: 'Chiller 2' }, createTextPart('High pressure'), createMp3Part());

    const { event, audioFiles } = await parseAlertMail({}, createTextPart('FYI'), {
      contentType: 'message/rfc822',
      fileName: 'a.eml',
      content,
    });

    expect(event.text).toBe('FYI\n\nForwarded: Chiller 2\nHigh pressure');
    expect(audioFiles).toHaveLength(1);
  });
});

describe('audio', () => {
  test.each(['audio/mp3', 'audio/x-mpeg-3', 'application/octet-stream'])(
    'finds an mp3 labelled %s',
    async (contentType) => {
      const { audioFiles } = await parseAlertMail({}, { contentType, fileName: 'recording', content: createMp3() });

      expect(audioFiles.map(({ bytes }) => Buffer.from(bytes).equals(createMp3()))).toEqual([true]);
    },
  );

  test('ignores other files', async () => {
    const result = await parseAlertMail(
      { From: undefined },
      { contentType: 'application/pdf', fileName: 'a.pdf', content: '%PDF' },
    );

    expect(result).toMatchObject({ audioFiles: [], event: { params: [] } });
  });

  test('skips and notes an mp3 over 10 MB', async () => {
    const { event, audioFiles } = await parseAlertMail({}, createMp3Part(MAX_MEDIA_BYTES + 1));

    expect(audioFiles).toHaveLength(0);
    expect(event.params).toContainEqual({ key: 'Skipped voicemail.mp3', value: '10.1 MB is over the limit of 10 MB.' });
  });
});

describe('automatic replies', () => {
  test.each([
    { 'Auto-Submitted': 'auto-replied' },
    { Precedence: 'auto_reply' },
    { 'X-Autoreply': 'yes' },
    { From: 'MAILER-DAEMON@mx.factory.example' },
    { 'Content-Type': 'multipart/report; report-type=delivery-status; boundary=b' },
    { 'Auto-Submitted': 'auto-generated', 'In-Reply-To': '<1@a.example>', Subject: 'Automatic reply: Chiller' },
  ])('drops mail with %j', async (headers) => {
    expect(await parseMail(createMail(headers, createTextPart('Away')))).toEqual({ status: 'automatic_reply' });
  });

  test.each([
    { 'Auto-Submitted': 'auto-generated' },
    { Precedence: 'bulk' },
    { 'Return-Path': '<>' },
    { 'X-Auto-Response-Suppress': 'All' },
  ])('keeps machine-generated mail with %j', async (headers) => {
    expect(await parseMail(createMail(headers, createTextPart('Disk full')))).toMatchObject({ status: 'parsed' });
  });
});

describe('redelivery key', () => {
  const getKey = async (headers: Record<string, string | undefined>, text: string) =>
    (await parseAlertMail({ 'Message-ID': '<1@device>', ...headers }, createTextPart(text))).event.redeliveryKey;

  test('is the same for another attempt through another server', async () => {
    expect(await getKey({ Received: 'from mx1' }, 'Door open')).toBe(
      await getKey({ Received: 'from mx2' }, 'Door open'),
    );
  });

  test('differs when a device reuses its Message-ID for other content', async () => {
    expect(await getKey({}, 'Door open')).not.toBe(await getKey({}, 'Door forced'));
  });

  test('is absent without a Message-ID and a date', async () => {
    expect(await getKey({ 'Message-ID': undefined }, 'Door open')).toBeUndefined();
  });
});

test('refuses a mail whose parts are nested without bound', async () => {
  const levels = Array.from(
    { length: 1000 },
    (_, index) => `Content-Type: multipart/mixed; boundary=b${index}x\r\n\r\n--b${index}x\r\n`,
  );

  expect(await parseMail(Buffer.from(levels.join('')))).toEqual({ status: 'refused', code: 'mail_too_complex' });
});
