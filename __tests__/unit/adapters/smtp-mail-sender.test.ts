import { startHttpGateway } from '@/__tests__/support/gateways/http-gateway';
import { createMockLogger } from '@/__tests__/support/gateways/mock-logger';
import { type SmtpServer, startSmtpServer } from '@/__tests__/support/gateways/smtp-server';
import { createSmtpMailSender, type MailServerConfig } from '@/functions/src/adapters/smtp-mail-sender';

const TO = 'ana@example.com';

let server: SmtpServer;

beforeEach(async () => {
  server = await startSmtpServer();
});
afterEach(() => server.close());

function sendMail(config: Partial<MailServerConfig> = {}, subject = 'Your code für Rousewell') {
  const defaults = { url: server.url, from: 'Rousewell <rousewell@example.com>' };
  const sender = createSmtpMailSender({ ...defaults, ...config }, createMockLogger());
  return sender.send({ teamId: 't1', userId: 'u1', alertId: null, to: TO, subject, text: 'Code: 123456' });
}

test('delivers a message after signing in to the server', async () => {
  expect(await sendMail()).toEqual({ status: 'sent' });

  const mail = {
    from: { address: 'rousewell@example.com' },
    subject: 'Your code für Rousewell',
    text: 'Code: 123456\n',
  };
  expect(server.mails).toMatchObject([{ recipients: [TO], mail }]);
});

test('keeps a line break in the subject out of the headers', async () => {
  await sendMail({}, 'Hello\r\nReply-To: other@example.com');

  expect(server.mails[0]?.mail.subject).toBe('Hello Reply-To: other@example.com');
});

test.each([
  [550, 'invalid_recipient'],
  [451, 'gateway_error'],
])('reports the recipient response %i as %s', async (responseCode, failure) => {
  server.responseCodeByRecipient.set(TO, responseCode);

  expect(await sendMail()).toEqual({ status: 'failed', failure });
});

test('reports a wrong password as rejected', async () => {
  const url = Object.assign(new URL(server.url), { password: 'wrong' }).href;

  expect(await sendMail({ url })).toEqual({ status: 'failed', failure: 'rejected' });
});

test('reports a server that sends no greeting as a timeout', async () => {
  const silentServer = await startHttpGateway();

  const result = await sendMail({ url: silentServer.url.replace('http', 'smtp'), timeoutMs: 50 });
  await silentServer.close();

  expect(result).toEqual({ status: 'failed', failure: 'gateway_timeout' });
});
