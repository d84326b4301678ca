import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { createMp3Bytes } from '@/__tests__/support/gateways/media-samples';
import {
  CALLBACK_SECRET,
  type Cleanup,
  type ProductionStack,
  startProductionStack,
} from '@/__tests__/support/production/production-stack';
import { createSampleTeam, type SampleMember } from '@/dev/server/create-sample-team';
import { listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { healthSchema } from '@/domain/api/health-endpoints';
import type { Channel } from '@/domain/channel';
import { createFunctions } from '@/functions/src/create-functions';

const START_TIMEOUT_MS = 480_000;

const cleanups: Cleanup[] = [];
let stack: ProductionStack;

beforeAll(async () => {
  stack = await startProductionStack(cleanups);
}, START_TIMEOUT_MS);

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
}, START_TIMEOUT_MS);

function callApi(method: string, path: string, token: string, body?: object) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  return fetch(stack.context.config.apiUrl + path, { method, headers, body: JSON.stringify(body) });
}

async function createTeam() {
  const team = await createSampleTeam(stack.context, { memberCount: 1 });
  return { ...team, manager: team.members[0] };
}

async function getLatestAlert({ apiKey }: SampleMember) {
  const response = await callApi('GET', '/alerts', apiKey);
  return listAlertsEndpoint.response.parse(await response.json()).items[0];
}

async function raiseAlertOnChannel(channel: Channel): Promise<SampleMember> {
  const { manager, webhookUrl } = await createTeam();
  const levels = [{ level: 1, targetMinutes: 5, channels: ['push', channel] }];
  await callApi('PUT', '/escalation-policy', manager.apiKey, { levels });
  await fetch(webhookUrl, { method: 'POST', body: JSON.stringify({ title: 'Pump 4 stopped' }) });
  return manager;
}

function loadDeployment(variables: Record<string, string> = {}) {
  const script = "import('./index.js').then((functions) => console.log(JSON.stringify(Object.keys(functions))))";
  const options = { cwd: stack.deployment.sourceDirectory, env: { ...process.env, ...variables } };
  return promisify(execFile)(process.execPath, ['--eval', script], options);
}

test('the deployable directory loads outside the checkout and exports every function', async () => {
  const { stdout } = await loadDeployment();

  expect(JSON.parse(stdout)).toEqual(Object.keys(createFunctions(() => stack.context, {})).sort());
});

test('an instance with a missing variable fails at start-up and names it', async () => {
  const loading = loadDeployment({ FUNCTION_TARGET: 'api', SERVER_SECRETS: '{}', API_URL: '' });

  await expect(loading).rejects.toThrow('API_URL is required');
});

test('reports every channel as configured', async () => {
  const response = await fetch(`${stack.context.config.apiUrl}/health`);

  expect(healthSchema.parse(await response.json()).unconfiguredChannels).toEqual([]);
});

test('takes an alert with audio from mail to push', async () => {
  const { manager, inboundEmail } = await createTeam();
  const audio = createMp3Bytes(1024 * 1024);

  await createTransport({ host: '127.0.0.1', port: stack.smtpPort }).sendMail({
    from: 'pbx@plant.example',
    to: inboundEmail,
    subject: 'Voicemail from gate 2',
    attachments: [{ filename: 'message.mp3', content: audio }],
  });

  const alert = await getLatestAlert(manager);
  const headers = { Authorization: `Bearer ${manager.apiKey}` };
  const download = await fetch(alert?.attachments[0]?.url ?? '', { headers });
  expect(stack.gorush.messages.filter(({ token }) => token === manager.pushToken)).toMatchObject([
    { payload: { data: { title: 'Voicemail from gate 2', tag: alert?.id } } },
  ]);
  expect(audio.equals(Buffer.from(await download.arrayBuffer()))).toBe(true);
});

test('acknowledges an alert by a reply with the code from its text message', async () => {
  const member = await raiseAlertOnChannel('sms');
  const sms = new URLSearchParams(stack.smsGateway.requests.at(-1)?.body);

  const reply = { from: sms.get('to'), text: /Reply (\d+)/.exec(sms.get('text') ?? '')?.[1] };
  await callApi('POST', '/gateways/sms', CALLBACK_SECRET, reply);

  expect(await getLatestAlert(member)).toMatchObject({ status: 'acknowledged', ackBy: member.userId });
});

test('closes an alert by a key press with the reference from its call', async () => {
  const member = await raiseAlertOnChannel('voice');
  const call = z.object({ reference: z.string() }).parse(JSON.parse(stack.voiceGateway.requests.at(-1)?.body ?? ''));

  await callApi('POST', '/gateways/voice', CALLBACK_SECRET, { reference: call.reference, digits: '2' });

  expect(await getLatestAlert(member)).toMatchObject({ status: 'closed', closedBy: member.userId });
});

test('the scheduler sends a sign-in code through the mail server', async () => {
  const { manager } = await createTeam();

  const body = JSON.stringify({ method: 'email', address: manager.email });
  await fetch(`${stack.context.config.apiUrl}/sign-in/codes`, { method: 'POST', body });
  stack.startSchedulerRun();
  await stack.mailServer.waitForNextMail();

  expect(stack.mailServer.mails).toMatchObject([{ recipients: [manager.email] }]);
});
