import { type GorushServer, startGorushServer } from '@/__tests__/support/gateways/gorush-server';
import { type GatewayReply, startHttpGateway } from '@/__tests__/support/gateways/http-gateway';
import { createMockLogger } from '@/__tests__/support/gateways/mock-logger';
import type { PushNotification } from '@/domain/push-notification';
import { createGorushPushSender } from '@/functions/src/adapters/gorush-push-sender';
import type { PushMessage } from '@/functions/src/adapters/senders';

const TOKEN = 'device-token-1';
const APP_DATA = { kind: 'alert', severity: 'critical', sound: 'siren', alertId: 'a1', link: 'alerts/a1' } as const;
const CRITICAL_ALERT: PushNotification = { ...APP_DATA, title: 'Pump 4 stopped', body: 'Hall B' };
const NOTICE = { kind: 'notice', severity: null, sound: null } as const;
const CHAT = { ...NOTICE, kind: 'chat' } as const;
const ANDROID = { platform: 'android', allowsCriticalAlerts: false } as const;
const IOS = { platform: 'ios', allowsCriticalAlerts: true } as const;

const logger = createMockLogger();
let gorush: GorushServer;

beforeEach(async () => {
  gorush = await startGorushServer();
});
afterEach(() => gorush.close());

function sendPush(
  device: Pick<PushMessage['device'], 'platform' | 'allowsCriticalAlerts'>,
  notification: Partial<PushNotification> = {},
  url = gorush.url,
) {
  const config = { url, headers: { Authorization: 'Bearer key' }, iosBundleId: 'com.example.rousewell' };
  return createGorushPushSender(config, logger).send({
    teamId: 't1',
    userId: 'u1',
    alertId: 'a1',
    device: { id: 'd1', pushToken: TOKEN, ...device },
    notification: { ...CRITICAL_ALERT, ...notification },
  });
}

async function sendPushWithReply(reply: GatewayReply) {
  const gateway = await startHttpGateway(() => reply);
  return sendPush(IOS, {}, gateway.url).finally(gateway.close);
}

describe('Android', () => {
  test('sends an alert as a high-priority data message with the keys of expo-notifications', async () => {
    expect(await sendPush(ANDROID)).toEqual({ status: 'sent' });

    const data = {
      title: 'Pump 4 stopped',
      message: 'Hall B',
      body: JSON.stringify(APP_DATA),
      channelId: 'alerts-critical-siren',
      categoryId: 'alert',
      tag: 'a1',
    };
    expect(gorush.messages).toEqual([{ token: TOKEN, options: { priority: 'high' }, payload: { data } }]);
  });

  test('names another channel after the member changes the critical sound', async () => {
    await sendPush(ANDROID, { sound: 'klaxon' });

    expect(gorush.messages[0]?.payload).toHaveProperty('data.channelId', 'alerts-critical-klaxon');
  });

  test.each([
    [NOTICE, 'notices'],
    [CHAT, 'chat'],
  ])('sends a $kind on its own channel', async (notification, channelId) => {
    await sendPush(ANDROID, notification);

    expect(gorush.messages[0]?.payload).toHaveProperty('data.channelId', channelId);
  });

  test("does not replace an alert's notification with a notice about that alert", async () => {
    await sendPush(ANDROID, NOTICE);

    expect(gorush.messages[0]?.payload).not.toHaveProperty('data.tag');
  });

  test('offers no Acknowledge action on a summary', async () => {
    await sendPush(ANDROID, { kind: 'summary', alertId: null });

    expect(gorush.messages[0]?.payload).not.toHaveProperty('data.categoryId');
  });
});

describe('iOS', () => {
  test('sends a critical alert as critical to a phone with the entitlement', async () => {
    await sendPush(IOS);

    const aps = {
      alert: { title: 'Pump 4 stopped', body: 'Hall B' },
      sound: { critical: 1, name: 'siren.wav', volume: 1 },
      category: 'alert',
      'interruption-level': 'critical',
    };
    const options = { priority: 'high', topic: 'com.example.rousewell', pushType: 'alert', collapseId: 'a1' };
    expect(gorush.messages).toEqual([{ token: TOKEN, options, payload: { aps, body: APP_DATA } }]);
  });

  test.each([
    ['a critical alert without the entitlement', false, {}, 'time-sensitive', 'siren.wav'],
    ['a major alert', true, { severity: 'major', sound: 'pulse' }, 'time-sensitive', 'pulse.wav'],
    ['an info alert', true, { severity: 'info', sound: 'chime' }, 'active', 'chime.wav'],
    ['a notice', true, NOTICE, 'active', 'default'],
    ['a chat message', true, CHAT, 'active', undefined],
  ] as const)('sets the level and sound of %s', async (_, allowsCriticalAlerts, notification, level, sound) => {
    await sendPush({ platform: 'ios', allowsCriticalAlerts }, notification);

    expect(gorush.messages[0]?.payload).toMatchObject({ aps: { 'interruption-level': level, sound } });
  });
});

describe.each([ANDROID, IOS])('payload limit on $platform', (device) => {
  test.each(['a', '🔥', '<', '"', '\u0001'])('delivers the longest title and text made of %j', async (character) => {
    const alertId = 'a'.repeat(128);
    const longText = { title: character.repeat(200), body: character.repeat(4000) };

    const result = await sendPush(device, { ...longText, alertId, link: `alerts/${alertId}` });

    expect(result).toEqual({ status: 'sent' });
  });
});

test('ends a truncated text with an ellipsis after a whole character', async () => {
  await sendPush(ANDROID, { body: '🔥'.repeat(2000) });

  expect(gorush.messages[0]?.payload).toHaveProperty('data.message', expect.stringMatching(/^🔥+…$/u));
});

test('sends the configured headers', async () => {
  await sendPush(IOS);

  expect(gorush.requests[0]?.headers.authorization).toBe('Bearer key');
});

test.each([
  ['Unregistered', 'invalid_recipient'],
  ['BadDeviceToken', 'invalid_recipient'],
  ['Requested entity was not found.', 'invalid_recipient'],
  ['The registration token is not a valid FCM registration token', 'invalid_recipient'],
  ['TopicDisallowed', 'rejected'],
  ['SenderId mismatch', 'rejected'],
  ['ServiceUnavailable', 'gateway_error'],
  ['max capacity reached', 'gateway_error'],
])('reports the provider error "%s" as %s', async (error, failure) => {
  gorush.errorByToken.set(TOKEN, error);

  expect(await sendPush(IOS)).toEqual({ status: 'failed', failure });
});

test('keeps the push token out of the log', async () => {
  gorush.errorByToken.set(TOKEN, `Post "/3/device/${TOKEN}": EOF`);

  await sendPush(IOS);

  expect(logger.warn).toHaveBeenLastCalledWith(expect.any(String), {
    platform: 'ios',
    error: 'Post "/3/device/…": EOF',
  });
});

test('reports a platform that is disabled in gorush as not configured', async () => {
  const result = await sendPushWithReply({ status: 200, body: '{"success":"ok","counts":0,"logs":[]}' });

  expect(result).toEqual({ status: 'failed', failure: 'not_configured' });
});

test('does not count a 200 from another kind of server as sent', async () => {
  const result = await sendPushWithReply({ status: 200, body: '<h1>Welcome</h1>' });

  expect(result).toEqual({ status: 'failed', failure: 'gateway_error' });
});
