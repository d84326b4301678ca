import type { PushNotification } from '@/domain/push-notification';
import { generateId } from '@/lib/generate-id';
import type { PushReadiness, PushResponse, PushService, Unsubscribe } from '@/lib/services/push-service';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Holds a token and emits scripted notifications. */
export class FakePushService implements PushService {
  token = `fake-token-${generateId()}`;
  readiness: PushReadiness = { permission: 'granted', allowsSound: true, allowsCriticalAlerts: true };
  /** What the notification centre shows. */
  displayedNotifications: PushNotification[] = [];

  private launchResponse: PushResponse | null = null;
  private readonly tokenListeners = new Set<(token: string) => void>();
  private readonly receiveListeners = new Set<(notification: PushNotification) => void>();
  private readonly openListeners = new Set<(response: PushResponse) => void>();

  async register() {
    return this.readiness.permission === 'granted' ? this.token : null;
  }

  async unregister() {
    this.displayedNotifications = [];
  }

  async getReadiness() {
    return this.readiness;
  }

  onTokenChange(listener: (token: string) => void) {
    return addListener(this.tokenListeners, listener);
  }

  onReceive(listener: (notification: PushNotification) => void) {
    return addListener(this.receiveListeners, listener);
  }

  onOpen(listener: (response: PushResponse) => void) {
    return addListener(this.openListeners, listener);
  }

  takeLaunchResponse() {
    const response = this.launchResponse;
    this.launchResponse = null;
    return response;
  }

  async clearAlertNotifications(alertId: string) {
    this.displayedNotifications = this.displayedNotifications.filter((displayed) => displayed.alertId !== alertId);
  }

  denyPermission() {
    this.readiness = { permission: 'denied', allowsSound: false, allowsCriticalAlerts: false };
  }

  changeToken(token: string) {
    this.token = token;
    this.tokenListeners.forEach((listener) => listener(token));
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

  private respond(response: PushResponse) {
    if (this.openListeners.size === 0) this.launchResponse = response;
    this.openListeners.forEach((listener) => listener(response));
  }
}
