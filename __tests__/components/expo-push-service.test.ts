import { startActivityAsync } from 'expo-intent-launcher';
import { AndroidAudioUsage, AndroidImportance, DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { Platform } from 'react-native';
import {
  notificationsMock,
  resetSystem,
  respondToNotification,
  system,
  toSystemNotification,
} from '@/__tests__/support/app/notification-system';
import { getChannelId } from '@/domain/push-channels';
import type { PushNotification } from '@/domain/push-notification';
import { SEVERITIES } from '@/domain/severity';
import { DEFAULT_SOUND_BY_SEVERITY, SOUNDS } from '@/domain/sound';
import { createExpoPushService } from '@/lib/services/expo-push-service';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/__tests__/support/app/notification-system').notificationsMock,
);
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { NOTIFICATION_POLICY_ACCESS_SETTINGS: 'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

const ALERT: PushNotification = {
  kind: 'alert',
  title: 'Pump 4 stopped',
  body: 'Critical · Hall B',
  severity: 'critical',
  sound: 'siren',
  alertId: 'a1',
  link: 'alerts/a1',
};
const CHAT: PushNotification = { ...ALERT, kind: 'chat', severity: null, sound: null };

function createService(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createExpoPushService();
}

const readReadiness = (platform: 'ios' | 'android') => createService(platform).getReadiness(DEFAULT_SOUND_BY_SEVERITY);

function setIosSettings(ios: { allowsSound: boolean; allowsCriticalAlerts: boolean | null }) {
  system.permissions = { ...system.permissions, ios };
}

function turnOffChannel(id: string) {
  system.channels.set(id, { id, name: id, importance: AndroidImportance.NONE });
}

beforeEach(() => {
  resetSystem();
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('permission', () => {
  test.each([
    ['Android before the first prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    ['Android after a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ["Android with the app's switch off", { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads %s', async (_, permissions, expectedPermission) => {
    system.permissions = permissions;

    expect((await readReadiness('android')).permission).toBe(expectedPermission);
  });

  test('registers no token and shows no prompt before the permission is granted', async () => {
    system.permissions = { status: 'undetermined', granted: false, canAskAgain: true };

    expect(await createService('ios').register()).toBeNull();
    expect(notificationsMock.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('asks iOS for critical alerts', async () => {
    await createService('ios').requestPermission();

    expect(notificationsMock.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
    });
  });
});

describe('Android channels', () => {
  test('creates the channel of every push that the server can send', async () => {
    const alerts = SEVERITIES.flatMap((severity) => SOUNDS.map((sound) => ({ ...ALERT, severity, sound })));
    const expectedIds = [...alerts, CHAT, { ...CHAT, kind: 'notice' as const }].map(getChannelId);

    await createService('android').register();

    expect([...system.channels.keys()].sort()).toEqual(expectedIds.sort());
  });

  test('plays a critical sound as an alarm', async () => {
    await createService('android').register();

    expect(system.channels.get('alerts-critical-klaxon')).toMatchObject({
      sound: 'klaxon.wav',
      importance: AndroidImportance.MAX,
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
    });
  });

  test('reports critical alerts as denied when bypassDnd reads back false', async () => {
    expect((await readReadiness('android')).criticalAlerts).toBe('denied');
  });

  test('bypasses Do Not Disturb once access is given to channels that already exist', async () => {
    await createService('android').register();
    system.hasDndAccess = true;

    expect((await readReadiness('android')).criticalAlerts).toBe('allowed');
  });

  test('reports a turned-off channel only if its sound is in use', async () => {
    turnOffChannel('alerts-major-pulse');
    turnOffChannel('alerts-critical-ripple');

    expect((await readReadiness('android')).mutedSeverities).toEqual(['major']);
  });

  test('opens the Do Not Disturb access page for critical alerts', async () => {
    await createService('android').openSettings('criticalAlerts');

    expect(jest.mocked(startActivityAsync).mock.calls[0]?.[0]).toBe(
      'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS',
    );
  });
});

describe('iOS settings', () => {
  test.each([
    [true, 'allowed'],
    [false, 'denied'],
    [null, 'unavailable'],
  ])('reads allowsCriticalAlerts=%s as %s', async (allowsCriticalAlerts, expectedStatus) => {
    setIosSettings({ allowsSound: true, allowsCriticalAlerts });

    expect((await readReadiness('ios')).criticalAlerts).toBe(expectedStatus);
  });

  test('counts critical alerts as audible while other sounds are off', async () => {
    setIosSettings({ allowsSound: false, allowsCriticalAlerts: true });

    expect((await readReadiness('ios')).mutedSeverities).toEqual(['info', 'major']);
  });
});

describe('token', () => {
  test('reports no change for the event that follows every registration', async () => {
    const service = createService('ios');
    const listener = jest.fn();
    service.onTokenChange(listener);

    await service.register();
    jest.runAllTimers();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a new token', async () => {
    const service = createService('ios');
    const listener = jest.fn();
    await service.register();
    service.onTokenChange(listener);

    system.tokenEvent.emit({ data: 'token-2' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('invalidates the token and empties the notification centre when unregistering', async () => {
    system.presented = [toSystemNotification(ALERT)];

    await createService('android').unregister();

    expect(notificationsMock.unregisterForNotificationsAsync).toHaveBeenCalled();
    expect(system.presented).toEqual([]);
  });
});

describe('responses', () => {
  test('reports a tap from a cold start once, to a listener that subscribes 2 s later', () => {
    const service = createService('ios');
    const listener = jest.fn();
    respondToNotification(toSystemNotification(ALERT), DEFAULT_ACTION_IDENTIFIER);
    jest.advanceTimersByTime(2000);

    service.onOpen(listener)();
    service.onOpen(listener);

    expect(listener.mock.calls).toEqual([[{ action: 'open', notification: ALERT }]]);
  });

  test('reports Acknowledge once when it arrives both stored and as an event', async () => {
    const service = createService('android');
    const listener = jest.fn();
    await service.register();
    const [, [button]] = notificationsMock.setNotificationCategoryAsync.mock.calls[0];
    respondToNotification(toSystemNotification(ALERT), button.identifier);

    service.onOpen(listener);
    respondToNotification(toSystemNotification(ALERT), button.identifier);

    expect(listener.mock.calls).toEqual([[{ action: 'acknowledge', notification: ALERT }]]);
  });

  test('reports a tap on the repeat of an alert that was tapped before', () => {
    const listener = jest.fn();
    createService('android').onOpen(listener);

    respondToNotification(toSystemNotification(ALERT, 1), DEFAULT_ACTION_IDENTIFIER);
    respondToNotification(toSystemNotification(ALERT, 60_001), DEFAULT_ACTION_IDENTIFIER);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('displayed notifications', () => {
  test.each([
    ['rings for an alert', ALERT, true],
    ['stays quiet for a chat message', CHAT, false],
  ])('%s in the foreground', async (_, push, isPresented) => {
    createService('ios');
    const [{ handleNotification }] = notificationsMock.setNotificationHandler.mock.calls[0];

    expect(await handleNotification(toSystemNotification(push))).toMatchObject({
      shouldShowBanner: isPresented,
      shouldPlaySound: isPresented,
    });
  });

  test('ignores a notification in another format', () => {
    const listener = jest.fn();
    const notification = toSystemNotification(ALERT);
    notification.request.content.data = { campaign: 'spring' };
    createService('android').onReceive(listener);

    system.receiveEvent.emit(notification);

    expect(listener).not.toHaveBeenCalled();
  });

  test('dismisses only the matching notifications', async () => {
    const service = createService('android');
    const otherAlert = { ...ALERT, alertId: 'a2' };
    system.presented = [toSystemNotification(ALERT), toSystemNotification(otherAlert)];

    await service.dismissNotifications(({ alertId }) => alertId === 'a1');

    expect(await service.listDisplayedNotifications()).toEqual([otherAlert]);
  });
});
