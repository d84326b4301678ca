import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import type { SampleMember } from '@/dev/server/create-sample-team';
import {
  acknowledgeAlertEndpoint,
  createAlertEndpoint,
  getAlertEndpoint,
  listAuditEntriesEndpoint,
} from '@/domain/api/alert-endpoints';
import { smsCallbackEndpoint, voiceCallbackEndpoint } from '@/domain/api/gateway-endpoints';
import { updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import type { Channel } from '@/domain/channel';
import { getAlertsCollection, membersCollection } from '@/domain/collections';
import { MINUTE_MS } from '@/domain/primitives';
import { formatMessageReference } from '@/functions/src/adapters/message-reference';

const SECRET = 'test-gateway-callback-secret';
const GATEWAY = { apiKey: SECRET };

const server = setUpTestServer();

/** Ana is on duty and is notified on `channel`. Ben is off duty and is not. */
async function raiseAlert(channel: Channel) {
  const [ana, ben] = (await server.createTeam({ memberCount: 2, onDutyCount: 1 })).members;
  if (!ben) throw new Error('the sample team has fewer than two members');
  const levels = [{ level: 1, targetMinutes: 5, channels: ['push' as const, channel] }];
  await server.call(ana, updatePolicyEndpoint, { body: { levels } });
  const alert = await server.call(ben, createAlertEndpoint, { body: { title: 'Pump 4 stopped' } });
  server.takeSends();
  const params = { alertId: alert.id };
  return { ana, ben, alert, params, getAlert: () => server.call(ben, getAlertEndpoint, { params }) };
}

async function sendReply({ phone }: SampleMember, text: string) {
  return (await server.request(GATEWAY, smsCallbackEndpoint, { body: { from: phone, text } })).body;
}

function reportCall(member: SampleMember, alertId: string, fields: object) {
  const body = { reference: formatMessageReference({ ...member, alertId }), ...fields };
  return server.request(GATEWAY, voiceCallbackEndpoint, { body });
}

describe('a text reply', () => {
  test('acknowledges the alert in the name of the sender', async () => {
    const { ana, alert, params } = await raiseAlert('sms');

    await sendReply(ana, alert.replyCode);

    const { items } = await server.call(ana, listAuditEntriesEndpoint, { params });
    expect(items).toContainEqual(expect.objectContaining({ action: 'acknowledged', actor: ana.userId }));
  });

  test('closes the alert', async () => {
    const { ana, alert, getAlert } = await raiseAlert('sms');

    await sendReply(ana, `Close ${alert.replyCode}`);

    expect(await getAlert()).toMatchObject({ status: 'closed', closedBy: ana.userId });
  });

  test('is accepted as a form with Basic authentication and an unescaped plus sign', async () => {
    const { ana, alert, getAlert } = await raiseAlert('sms');

    await fetch(server.apiUrl + smsCallbackEndpoint.path, {
      method: 'POST',
      headers: { Authorization: `Basic ${btoa(`gateway:${SECRET}`)}` },
      body: `From=${ana.phone}&Body=OK+${alert.replyCode}`,
    });

    expect(await getAlert()).toMatchObject({ status: 'acknowledged' });
  });

  test('names the member who acknowledged first', async () => {
    const { ana, ben, alert, params } = await raiseAlert('sms');
    await server.call(ben, acknowledgeAlertEndpoint, { params });

    const result = await sendReply(ana, alert.replyCode);

    expect(result).toEqual({ outcome: 'already_handled', message: 'Already acknowledged by Ben Okafor' });
  });

  test('applies to the newer of two alerts with one code', async () => {
    const { ana, ben, alert } = await raiseAlert('sms');
    await server.advanceTime(MINUTE_MS);
    const { id } = await server.call(ben, createAlertEndpoint, { body: { title: 'Pump 5 stopped' } });
    await server.context.db.getReference(getAlertsCollection(ana.teamId), id).update({ replyCode: alert.replyCode });
    server.takeSends();

    await sendReply(ana, alert.replyCode);

    expect(await server.call(ana, getAlertEndpoint, { params: { alertId: id } })).toMatchObject({ ackBy: ana.userId });
  });

  test('is ignored from a teammate who was not texted', async () => {
    const { ben, alert } = await raiseAlert('sms');

    expect(await sendReply(ben, alert.replyCode)).toMatchObject({ outcome: 'no_matching_alert' });
  });

  test('is ignored from a member who was only called', async () => {
    const { ana, alert } = await raiseAlert('voice');

    expect(await sendReply(ana, alert.replyCode)).toMatchObject({ outcome: 'no_matching_alert' });
  });

  test('is ignored when the gateway had rejected the text', async () => {
    server.respondToSend = ({ channel }) =>
      channel === 'sms' ? { status: 'failed', failure: 'rejected' } : { status: 'sent' };
    const { ana, alert } = await raiseAlert('sms');

    expect(await sendReply(ana, alert.replyCode)).toMatchObject({ outcome: 'no_matching_alert' });
  });

  test('without a sender gets a 400 that lists the accepted field names', async () => {
    const response = await server.request(GATEWAY, smsCallbackEndpoint, { body: { text: '123456' } });

    const fields = { from: expect.stringContaining('from, sender') };
    expect(response).toMatchObject({ status: 400, body: { error: { fields } } });
  });
});

describe('a call', () => {
  test.each([
    [1, 'acknowledged'],
    ['2', 'closed'],
  ])('with the key %j leaves the alert %s', async (digits, status) => {
    const { ana, alert, getAlert } = await raiseAlert('voice');

    await reportCall(ana, alert.id, { digits });

    expect(await getAlert()).toMatchObject({ status });
  });

  test('is accepted with its reference and the secret in the query', async () => {
    const { ana, alert, getAlert } = await raiseAlert('voice');
    const query = `secret=${SECRET}&reference=${formatMessageReference({ ...ana, alertId: alert.id })}`;

    await fetch(`${server.apiUrl}${voiceCallbackEndpoint.path}?${query}`, { method: 'POST', body: 'Digits=1' });

    expect(await getAlert()).toMatchObject({ status: 'acknowledged' });
  });

  test('that completes with no key press leaves the alert to escalate on time', async () => {
    const { ana, alert, getAlert } = await raiseAlert('voice');

    await reportCall(ana, alert.id, { status: 'completed' });
    await server.advanceTime(5 * MINUTE_MS);

    expect(await getAlert()).toMatchObject({ status: 'open', escalationLevel: 2 });
    expect(server.takeSends()).toContainEqual(expect.objectContaining({ channel: 'voice' }));
  });

  test('is ignored for a teammate who was not called', async () => {
    const { ben, alert, getAlert } = await raiseAlert('voice');

    await reportCall(ben, alert.id, { digits: '1' });

    expect(await getAlert()).toMatchObject({ status: 'open' });
  });

  test('is ignored for a member who has since been removed', async () => {
    const { ana, alert, getAlert } = await raiseAlert('voice');
    await server.context.db.getReference(membersCollection, ana.userId).update({ isActive: false });

    await reportCall(ana, alert.id, { digits: '1' });

    expect(await getAlert()).toMatchObject({ status: 'open' });
  });
});

describe.each([smsCallbackEndpoint, voiceCallbackEndpoint])('$path', (endpoint) => {
  test.each([null, { apiKey: 'wrong-secret' }])('refuses the credential %j', async (credential) => {
    expect(await server.request(credential, endpoint)).toMatchObject({ status: 401 });
  });

  test('refuses every request while no secret is configured', async () => {
    server.context.config = { ...server.context.config, gatewayCallbackSecret: null };

    expect(await server.request(GATEWAY, endpoint)).toMatchObject({ status: 401 });
  });
});
