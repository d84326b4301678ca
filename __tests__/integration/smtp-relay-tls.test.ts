import { KeyObject } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCertificate } from '../support/inbound/certificates';
import { startTestRelay } from '../support/inbound/inbound-team';
import { createMail } from '../support/inbound/mail-fixtures';
import { sendMail, type SmtpOptions } from '../support/inbound/send-mail';
import { setUpTestServer } from '../support/set-up-test-server';

const HOSTNAME = 'relay.example';

const server = setUpTestServer();
let certificateDirectory: string;
let rootPem: string;

beforeAll(async () => {
  const root = await createCertificate();
  const { pem, privateKey } = await createCertificate({ issuer: root, hostname: HOSTNAME });
  rootPem = root.pem;
  certificateDirectory = await mkdtemp(path.join(tmpdir(), 'relay-tls-'));
  await writeFile(path.join(certificateDirectory, 'cert.pem'), pem);
  await writeFile(
    path.join(certificateDirectory, 'key.pem'),
    KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }),
  );
});
afterAll(() => rm(certificateDirectory, { recursive: true }));

test.each<[string, SmtpOptions, number]>([
  ['starttls', { requireTLS: true }, 250],
  ['starttls', { ignoreTLS: true }, 250],
  ['required', { requireTLS: true }, 250],
  ['required', { ignoreTLS: true }, 530],
  ['implicit', { secure: true }, 250],
])('with SMTP_TLS=%s, a sender with %j gets %d', async (mode, options, responseCode) => {
  const team = await server.createTeam();
  const relay = await startTestRelay(server, {
    SMTP_TLS: mode,
    SMTP_TLS_CERT_FILE: path.join(certificateDirectory, 'cert.pem'),
    SMTP_TLS_KEY_FILE: path.join(certificateDirectory, 'key.pem'),
  });
  const tls = { ca: rootPem, servername: HOSTNAME };

  const reply = await sendMail(relay, team.inboundEmail, createMail({}), { ...options, tls }).finally(relay.close);

  expect(reply).toMatchObject({ responseCode });
  expect(server.takeSends()).toHaveLength(responseCode === 250 ? 1 : 0);
});
