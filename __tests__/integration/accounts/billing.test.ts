import { createHmac } from 'node:crypto';
import { describeResponse } from '@/__tests__/support/accounts/responses';
import { describeSends, setUpTestServer } from '@/__tests__/support/set-up-test-server';
import type { SampleTeam } from '@/dev/server/create-sample-team';
import { getPlanEndpoint, receiveBillingEventEndpoint } from '@/domain/api/billing-endpoints';
import { updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { setPlan } from '@/functions/src/services/billing/set-plan';

const server = setUpTestServer();
let team: SampleTeam;

beforeEach(async () => {
  team = await server.createTeam({ plan: 'free', memberCount: 1 });
});

const getTime = (offsetMs = 0) => new Date(server.clock.now().getTime() + offsetMs);
const getPlan = async () => (await server.call(team.members[0], getPlanEndpoint)).plan;

async function postEvent(
  fields: Record<string, unknown> = {},
  { secret = server.context.config.billingWebhookSecret ?? '', signedAt = getTime() } = {},
) {
  const body = JSON.stringify({
    id: 'event-1',
    teamId: team.teamId,
    plan: 'standard',
    occurredAt: getTime(),
    ...fields,
  });
  const timestamp = String(Math.floor(signedAt.getTime() / 1000));
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  const response = await fetch(server.apiUrl + receiveBillingEventEndpoint.path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Billing-Timestamp': timestamp, 'Billing-Signature': signature },
    body,
  });
  return { status: response.status, body: await response.json() };
}

test("a signed event sets the team's plan", async () => {
  expect(await postEvent()).toEqual({ status: 200, body: { outcome: 'applied' } });
  expect(await getPlan()).toBe('standard');
});

test('an event signed with another secret changes nothing', async () => {
  expect(describeResponse(await postEvent({}, { secret: 'another-secret' }))).toBe('401 invalid_signature');
  expect(await getPlan()).toBe('free');
});

test("a manager's credential does not replace the signature", async () => {
  const body = { id: 'event-1', teamId: team.teamId, plan: 'standard', occurredAt: getTime() };

  const response = await server.request(team.members[0], receiveBillingEventEndpoint, { body });

  expect(describeResponse(response)).toBe('401 invalid_signature');
});

test('every event is refused while no secret is configured', async () => {
  server.context.config = { ...server.context.config, billingWebhookSecret: null };

  expect(describeResponse(await postEvent())).toBe('401 invalid_signature');
});

test('a signature older than five minutes is refused', async () => {
  expect(describeResponse(await postEvent({}, { signedAt: getTime(-6 * MINUTE_MS) }))).toBe('401 invalid_timestamp');
});

test('a replayed upgrade does not undo a downgrade of the same instant', async () => {
  await postEvent();
  await postEvent({ id: 'event-2', plan: 'free' });

  expect((await postEvent()).body).toEqual({ outcome: 'duplicate' });
  expect(await getPlan()).toBe('free');
});

test('an event that arrives after a later one changes nothing', async () => {
  await postEvent({ plan: 'enterprise' });

  const response = await postEvent({ id: 'event-0', plan: 'free', occurredAt: getTime(-MINUTE_MS) });

  expect(response.body).toEqual({ outcome: 'superseded' });
  expect(await getPlan()).toBe('enterprise');
});

test('an earlier event does not undo the admin command', async () => {
  await runTransaction(server.context, (transaction) => setPlan(transaction, team.teamId, 'enterprise'));

  await postEvent({ occurredAt: getTime(-MINUTE_MS) });

  expect(await getPlan()).toBe('enterprise');
});

test('an event from the future is refused', async () => {
  expect(describeResponse(await postEvent({ occurredAt: getTime(DAY_MS) }))).toBe('400 invalid_input');
});

test('an unknown plan is refused', async () => {
  expect(describeResponse(await postEvent({ plan: 'gold' }))).toBe('400 invalid_input');
});

test('an unknown team is reported', async () => {
  expect(describeResponse(await postEvent({ teamId: 'unknown' }))).toBe('404 not_found');
});

test('after a downgrade, a level with only texts and calls sends a push', async () => {
  team = await server.createTeam({ plan: 'standard', memberCount: 1 });
  await server.call(team.members[0], updatePolicyEndpoint, {
    body: { levels: [{ level: 1, targetMinutes: 5, channels: ['sms', 'voice'] }] },
  });
  await postEvent({ plan: 'free' });

  await server.postWebhook(team, { title: 'Pump 4 stopped' });

  expect(describeSends(server.takeSends(), team)).toEqual(['push Ana']);
});
