// A stand-in for expo-notifications that follows its native modules. It shows what the app does with each answer of
// the system, and not that a phone gives those answers.
import type * as Notifications from 'expo-notifications';
import { toPushData } from '@/domain/push-channels';
import type { PushNotification } from '@/domain/push-notification';

type Channel = Notifications.NotificationChannelInput & { id: string };

function createEvent<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

function createState() {
  return {
    permissions: { status: 'granted', granted: true, canAskAgain: true } as object,
    hasDndAccess: false,
    token: 'token-1',
    channels: new Map<string, Channel>(),
    presented: [] as Notifications.Notification[],
    lastResponse: null as Notifications.NotificationResponse | null,
    tokenEvent: createEvent<{ data: string }>(),
    receiveEvent: createEvent<Notifications.Notification>(),
    responseEvent: createEvent<Notifications.NotificationResponse>(),
  };
}

export const system = createState();

export function resetSystem(): void {
  Object.assign(system, createState());
}

export function toSystemNotification(push: PushNotification, date = 1): Notifications.Notification {
  const content = { title: push.title, body: push.body, data: toPushData(push) };
  return { date, request: { identifier: push.alertId, content } } as unknown as Notifications.Notification;
}

/** The native emitters store the response and send it as an event. */
export function respondToNotification(notification: Notifications.Notification, actionIdentifier: string): void {
  system.lastResponse = { notification, actionIdentifier };
  system.responseEvent.emit(system.lastResponse);
}

export const notificationsMock = {
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidNotificationVisibility: { PUBLIC: 1 },

  getPermissionsAsync: async () => system.permissions,
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),

  async getDevicePushTokenAsync() {
    const token = { data: system.token };
    setTimeout(() => system.tokenEvent.emit(token));
    return token;
  },
  addPushTokenListener: (listener: () => void) => system.tokenEvent.subscribe(listener),

  /** An existing channel keeps its settings, and `bypassDnd` needs Do Not Disturb access. */
  async setNotificationChannelAsync(id: string, input: Notifications.NotificationChannelInput) {
    const bypassDnd = system.hasDndAccess && input.bypassDnd === true;
    system.channels.set(id, { id, ...input, ...system.channels.get(id), bypassDnd });
  },
  getNotificationChannelsAsync: async () => [...system.channels.values()],

  addNotificationReceivedListener: (listener: () => void) => system.receiveEvent.subscribe(listener),
  addNotificationResponseReceivedListener: (listener: () => void) => system.responseEvent.subscribe(listener),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse() {
    system.lastResponse = null;
  },

  getPresentedNotificationsAsync: async () => system.presented,
  async dismissNotificationAsync(identifier: string) {
    system.presented = system.presented.filter(({ request }) => request.identifier !== identifier);
  },
  async dismissAllNotificationsAsync() {
    system.presented = [];
  },
};
