import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createAlertTeam,
  getAuditActions,
  getStoredAlert,
  launchAsAna,
  pressControl,
  raiseAlert,
} from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { returnToForeground } from '@/__tests__/support/app/foreground';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { signInAs } from '@/dev/app/connect-emulators';
import { FakePushService } from '@/dev/app/FakePushService';
import type { SampleTeam } from '@/dev/server/create-sample-team';
import { acknowledgeAlertEndpoint, closeAlertEndpoint } from '@/domain/api/alert-endpoints';
import { removeDeviceEndpoint } from '@/domain/api/device-endpoints';
import { getChannelId } from '@/domain/push-channels';
import type { PushNotification } from '@/domain/push-notification';
import { getInstallationId } from '@/lib/installation-id';
import type { PushReadiness } from '@/lib/services/push-service';
import { useToastStore } from '@/lib/stores/toast-store';

const mockPlayer = { play: jest.fn(), addListener: () => ({ remove: () => undefined }) };
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));

const CRITICAL_EVENT = { title: 'Pump 4 stopped', severity: 'critical' };

const getThisDevice = async () => server.getDocument(`devices/${await getInstallationId()}`);
const waitForDevice = (fields: object) => waitFor(async () => expect(await getThisDevice()).toMatchObject(fields));

async function launchWithReadiness(readiness: Partial<PushReadiness>) {
  const context = await createAlertTeam();
  const push = new FakePushService();
  push.setReadiness(readiness);
  return { ...context, app: await launchApp({ member: context.ana, services: { push } }) };
}

async function launchRegistered() {
  const context = await launchAsAna();
  await context.app.waitForPushToken();
  return context;
}

/** Raises an alert, and returns the push that the server sent to `push`. */
async function raisePush(team: SampleTeam, push: FakePushService) {
  const alertId = await raiseAlert(team, CRITICAL_EVENT);
  const notification = (await server.getPushes(push.token)).at(-1) as PushNotification;
  return { alertId, notification };
}

describe('permission', () => {
  test('explains the permission on the Alerts tab, and stores a token once it is given', async () => {
    const { app } = await launchWithReadiness({ permission: 'undetermined' });
    await screen.findByText('Let alerts ring this phone');

    await pressControl('Turn on');

    await waitForDevice({ pushToken: app.push.token });
    expect(screen.queryByText('Let alerts ring this phone')).toBeNull();
  });

  test('shows a banner that links to the system settings while notifications are denied', async () => {
    const { app } = await launchWithReadiness({ permission: 'denied' });
    await screen.findByText('Alerts will not ring on this phone.');

    await pressControl('Open settings');

    expect(app.push.openedSettings).toEqual(['notifications']);
  });

  test('withdraws the token when notifications were turned off in the background', async () => {
    const { app } = await launchRegistered();

    app.push.denyPermission();
    returnToForeground();

    await waitForDevice({ pushToken: null });
  });

  test('stores a changed token', async () => {
    const { app } = await launchRegistered();

    act(() => app.push.changeToken('rotated-token'));

    await waitForDevice({ pushToken: 'rotated-token' });
  });
});

describe('readiness', () => {
  test('shows a failed registration, and registers on the next attempt', async () => {
    const { ana } = await createAlertTeam();
    const push = new FakePushService();
    jest.spyOn(push, 'register').mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await launchApp({ member: ana, services: { push } });
    await screen.findByText('This phone could not register');

    await pressControl('Try again');

    await waitForDevice({ pushToken: push.token });
  });

  test('warns and links to the system settings when critical alerts cannot break through', async () => {
    const { app } = await launchWithReadiness({ criticalAlerts: 'denied' });
    await app.navigate('Readiness');
    await screen.findByText('You could miss an alert');

    await pressControl(/^Open settings: /);

    expect(app.push.openedSettings).toEqual(['criticalAlerts']);
  });

  test('registers for critical pushes on iOS only, and only while they are allowed', async () => {
    const { app } = await launchRegistered();
    await waitForDevice({ allowsCriticalAlerts: Platform.OS === 'ios' });

    app.push.setReadiness({ criticalAlerts: 'unavailable' });
    returnToForeground();

    await waitForDevice({ allowsCriticalAlerts: false });
  });

  test('shows that a test alert arrived only once the phone has received it', async () => {
    const { app } = await launchRegistered();
    await app.navigate('Readiness');
    await screen.findByText('Ready for alerts');
    await pressControl('Send me a test alert');
    await screen.findByText('Waiting for the test alert');

    await app.deliverPushes();

    expect(await screen.findByText('The test alert arrived')).toBeOnTheScreen();
  });

  test('says why a test alert did not reach this phone', async () => {
    const { app } = await launchWithReadiness({ permission: 'denied' });
    await waitForDevice({ pushToken: null });
    await app.navigate('Readiness');

    await pressControl('Send me a test alert');

    expect(await screen.findByText(/Notifications are off on this phone/)).toBeOnTheScreen();
  });

  test('closes the test alert when the member leaves the screen', async () => {
    const { app, team } = await launchRegistered();
    await app.navigate('Readiness');
    await pressControl('Send me a test alert');
    await screen.findByLabelText('Finish test');

    await pressControl('Back');

    await waitFor(async () =>
      expect(await server.getDocuments(`teams/${team.teamId}/alerts`)).toMatchObject([{ status: 'closed' }]),
    );
  });
});

describe('devices', () => {
  async function launchRevoked() {
    const context = await launchRegistered();
    await context.app.navigate('Devices');
    await screen.findByText('This phone');
    await server.call(context.ana, removeDeviceEndpoint, { params: { deviceId: await getInstallationId() } });
    await screen.findAllByText('This phone was removed');
    return context;
  }

  test('removes another phone after a confirmation', async () => {
    const { app, ana } = await launchRegistered();
    await app.navigate('Devices');

    await pressControl('Remove Sample phone');
    await pressControl('Remove');

    await screen.findByText('No other phones');
    expect(await server.getDocument(`devices/${ana.deviceId}`)).toBeNull();
  });

  test('keeps a revoked phone unregistered after a restart, and says so in its readiness', async () => {
    const { app } = await launchRevoked();

    await app.restart(() => app.push.changeToken('token-after-restart'));
    await app.navigate('Readiness');

    await screen.findByLabelText('Add it again: This phone was removed');
    expect(await getThisDevice()).toBeNull();
  });

  test('registers a revoked phone again when the member asks', async () => {
    const { app } = await launchRevoked();

    await pressControl('Add it again');

    await waitForDevice({ pushToken: app.push.token });
  });
});

describe('sounds', () => {
  test('names another channel in the next push after the critical sound changes', async () => {
    const { app, team, ana } = await launchRegistered();
    await app.navigate('Sounds');

    await pressControl('Klaxon');
    await waitFor(async () =>
      expect(await server.getDocument(`users/${ana.userId}`)).toMatchObject({
        soundBySeverity: { critical: 'klaxon' },
      }),
    );

    const { notification } = await raisePush(team, app.push);
    expect(getChannelId(notification)).toBe('alerts-critical-klaxon');
  });

  test('previews a sound without choosing it', async () => {
    const { app } = await launchAsAna();
    await app.navigate('Sounds');

    await pressControl('Play Ripple');

    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Siren')).toBeChecked();
  });
});

describe('notifications', () => {
  test('opens an alert once when its notification was tapped before the session existed', async () => {
    const { team, ana } = await createAlertTeam();
    const alertId = await raiseAlert(team, CRITICAL_EVENT);
    const app = await launchApp();
    (await server.getPushes(ana.pushToken)).forEach((notification) => app.push.open(notification));

    await signInAs(app.getServices().auth, ana.userId);

    await screen.findByLabelText('Chat about this alert');
    expect(navigationRef.getRootState()?.routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'AlertDetail', params: { alertId } },
    ]);
  });

  test('records a view when the notification of the alert on screen is tapped', async () => {
    const { app, team, ana } = await launchRegistered();
    const { alertId, notification } = await raisePush(team, app.push);
    await app.navigate('AlertDetail', { alertId });
    await screen.findByText('Opened by you');
    // A rise in severity empties the list, which restarts the critical repeat.
    await server.updateDocument(`teams/${team.teamId}/alerts/${alertId}`, { viewedUserIds: [] });

    act(() => app.push.open(notification));

    await waitFor(async () => expect((await getStoredAlert(team, alertId)).viewedUserIds).toEqual([ana.userId]));
  });

  test('shows no toast when the server rejects a view', async () => {
    const { app, team } = await launchRegistered();
    const { notification } = await raisePush(team, app.push);

    // The link opens the real alert, whose view is sent after the rejected one.
    act(() => app.push.open({ ...notification, alertId: 'unknown-alert' }));

    await screen.findByText('Opened by you');
    expect(useToastStore.getState().toast).toBeNull();
  });

  test('acknowledges once when Acknowledge is tapped while the app is terminated', async () => {
    const { app, team } = await launchRegistered();
    const { alertId, notification } = await raisePush(team, app.push);

    await app.restart(() => app.push.acknowledge(notification));
    await waitFor(async () => expect((await getStoredAlert(team, alertId)).status).toBe('acknowledged'));
    await app.restart();

    expect((await getAuditActions(team, alertId)).filter((action) => action === 'acknowledged')).toHaveLength(1);
  });

  test('clears the notification of an alert that a teammate acknowledges, and no other', async () => {
    const { app, team, ben } = await launchRegistered();
    const alertId = await raiseAlert(team, CRITICAL_EVENT);
    await raiseAlert(team, { title: 'Gate 2 stuck' });
    await app.deliverPushes();

    await server.call(ben, acknowledgeAlertEndpoint, { params: { alertId } });

    await waitFor(() => expect(app.push.displayedNotifications).toMatchObject([{ title: 'Gate 2 stuck' }]));
  });

  test('clears the notification of an alert that was closed in the background', async () => {
    const { app, team, ben } = await launchRegistered();
    const { alertId, notification } = await raisePush(team, app.push);
    app.push.displayedNotifications.push(notification);
    await server.call(ben, closeAlertEndpoint, { params: { alertId } });

    returnToForeground();

    await waitFor(() => expect(app.push.displayedNotifications).toEqual([]));
  });

  test('clears the summary once no alert is open', async () => {
    const { app, team, ben } = await launchRegistered();
    const { alertId, notification } = await raisePush(team, app.push);
    act(() => app.push.emit({ ...notification, kind: 'summary', alertId: null }));

    await server.call(ben, closeAlertEndpoint, { params: { alertId } });

    await waitFor(() => expect(app.push.displayedNotifications).toEqual([]));
  });
});
