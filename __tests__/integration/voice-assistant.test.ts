import { getSourcesCollection } from '@/domain/collections';
import { HOUR_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { createSource } from '@/functions/src/services/sources/create-source';
import { formatWebhookUrl } from '@/functions/src/services/sources/source-credentials';
import { createAlexaPayload, createIntentRequest, signAlexaRequest } from '../support/inbound/alexa-fixtures';
import { createCertificate, type TestCertificate } from '../support/inbound/certificates';
import { listTeamAlerts } from '../support/inbound/inbound-team';
import { describeSends, setUpTestServer } from '../support/set-up-test-server';

const server = setUpTestServer();

async function createVoiceTeam() {
  const team = await server.createTeam();
  const { source, token } = await runTransaction(server.context, (transaction) =>
    createSource(transaction, { teamId: team.teamId, name: 'Control room', kind: 'voice_assistant' }),
  );
  return { ...team, webhookSourceId: source.id, webhookUrl: formatWebhookUrl(server.context.config, token) };
}

describe('a voice shortcut', () => {
  test('raises an alert and gets a sentence to speak', async () => {
    const team = await createVoiceTeam();

    const response = await server.postWebhook(team, { text: 'Line two stopped.' });

    expect(response.body).toMatchObject({ message: 'Alert raised: Line two stopped.' });
    expect(await listTeamAlerts(server, team)).toMatchObject([{ origin: 'voice_assistant' }]);
    expect(describeSends(server.takeSends(), team)).toEqual(['push Ana']);
  });

  test('is told that nobody is notified during maintenance', async () => {
    const team = await createVoiceTeam();
    await runTransaction(server.context, (transaction) => {
      const maintenanceUntil = new Date(transaction.now.getTime() + HOUR_MS);
      transaction.update(getSourcesCollection(team.teamId), team.webhookSourceId, { maintenanceUntil });
    });

    const response = await server.postWebhook(team, { title: 'Leak' });

    expect(response.body).toMatchObject({ message: 'Alert raised: Leak. Nobody is notified until maintenance ends.' });
  });
});

describe('an Alexa skill', () => {
  const intentRequest = createIntentRequest('RaiseAlertIntent', { title: 'line two stopped' });
  let root: TestCertificate;
  let signer: TestCertificate;

  beforeAll(async () => {
    root = await createCertificate();
    signer = await createCertificate({ issuer: root, hostname: 'echo-api.amazon.com' });
  });

  beforeEach(() => {
    const loadCertificateChain = async () => signer.pem;
    server.context.network = { ...server.context.network, loadCertificateChain, rootCertificates: [root.pem] };
  });

  async function sendRequest(team: { webhookUrl: string }, request: object, certificate = signer) {
    const { body, headers } = signAlexaRequest(createAlexaPayload(request, server.clock.now()), certificate);
    const response = await fetch(team.webhookUrl, { method: 'POST', headers, body });
    return { status: response.status, body: await response.json() };
  }

  test('raises an alert and answers with speech', async () => {
    const team = await createVoiceTeam();

    const response = await sendRequest(team, intentRequest);

    const outputSpeech = { type: 'PlainText', text: 'Alert raised: Line two stopped.' };
    expect(response).toEqual({
      status: 200,
      body: { version: '1.0', response: { outputSpeech, shouldEndSession: true } },
    });
    expect(await listTeamAlerts(server, team)).toMatchObject([
      { title: 'Line two stopped', origin: 'voice_assistant' },
    ]);
    expect(server.takeSends()).toHaveLength(1);
  });

  test('raises one alert for a repeated requestId', async () => {
    const team = await createVoiceTeam();

    await sendRequest(team, { ...intentRequest, requestId: 'r1' });
    await sendRequest(team, { ...intentRequest, requestId: 'r1' });

    expect(server.takeSends()).toHaveLength(1);
  });

  test('asks what happened when it is opened', async () => {
    const response = await sendRequest(await createVoiceTeam(), { type: 'LaunchRequest' });

    expect(response.body).toMatchObject({ response: { shouldEndSession: false } });
  });

  test('gets 400 for a request that another key signed', async () => {
    const team = await createVoiceTeam();

    expect(await sendRequest(team, intentRequest, root)).toMatchObject({
      status: 400,
      body: { error: { code: 'invalid_signature' } },
    });
    expect(await listTeamAlerts(server, team)).toEqual([]);
  });
});
