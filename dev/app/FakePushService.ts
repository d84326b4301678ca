import type { PushNotification } from '@/domain/push-notification';
import { generateId } from '@/lib/generate-id';
import type { PushReadiness, PushResponse, PushService, SystemSetting, Unsubscribe } from '@/lib/services/push-service';

type NotificationFilter = (notification: PushNotification) => boolean;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Holds a token and emits scripted notifications. */
export class FakePushService implements PushService {
  token = `fake-token-${generateId()}`;
  readiness: PushReadiness = { permission: 'granted', mutedSeverities: [], criticalAlerts: 'allowed' };
  /** What the notification centre shows. */
  displayedNotifications: PushNotification[] = [];
  readonly openedSettings: SystemSetting[] = [];

  private pendingResponse: PushResponse | null = null;
  private readonly tokenListeners = new Set<() => void>();
  private readonly receiveListeners = new Set<(notification: PushNotification) => void>();
  private readonly openListeners = new Set<(response: PushResponse) => void>();
  private readonly dismissListeners = new Set<(isMatch: NotificationFilter) => void>();

  /** Stands for a user who accepts the prompt. */
  async requestPermission() {
    if (this.readiness.permission === 'undetermined') this.setReadiness({ permission: 'granted' });
  }

  async register() {
    return this.readiness.permission === 'granted' ? this.token : null;
  }

  async unregister() {
    await this.dismissNotifications(() => true);
  }

  async getReadiness() {
    return this.readiness;
  }

  async openSettings(setting: SystemSetting) {
    this.openedSettings.push(setting);
  }

  onTokenChange(listener: () => void) {
    return addListener(this.tokenListeners, listener);
  }

  onReceive(listener: (notification: PushNotification) => void) {
    return addListener(this.receiveListeners, listener);
  }

  onOpen(listener: (response: PushResponse) => void) {
    const { pendingResponse } = this;
    this.pendingResponse = null;
    if (pendingResponse) listener(pendingResponse);
    return addListener(this.openListeners, listener);
  }

  async listDisplayedNotifications() {
    return this.displayedNotifications;
  }

  async dismissNotifications(isMatch: NotificationFilter) {
    this.displayedNotifications = this.displayedNotifications.filter((notification) => !isMatch(notification));
    this.dismissListeners.forEach((listener) => listener(isMatch));
  }

  onDismiss(listener: (isMatch: NotificationFilter) => void) {
    return addListener(this.dismissListeners, listener);
  }

  /** The app reads the change when it next returns to the foreground. */
  setReadiness(changes: Partial<PushReadiness>) {
    this.readiness = { ...this.readiness, ...changes };
  }

  denyPermission() {
    this.setReadiness({ permission: 'denied' });
  }

  changeToken(token: string) {
    this.token = token;
    this.tokenListeners.forEach((listener) => listener());
  }

  emit(notification: PushNotification) {
    this.displayedNotifications.push(notification);
    this.receiveListeners.forEach((listener) => listener(notification));
  }

  open(notification: PushNotification) {
    this.respond({ action: 'open', notification });
  }

  acknowledge(notification: PushNotification) {
    this.respond({ action: 'acknowledge', notification });
  }

  respond(response: PushResponse) {
    if (this.openListeners.size === 0) this.pendingResponse = response;
    this.openListeners.forEach((listener) => listener(response));
  }
}
