import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { Linking } from 'react-native';
import { server } from '@/__tests__/support/app/app-server';
import { returnToForeground } from '@/__tests__/support/app/foreground';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { createAlertEndpoint, getAlertEndpoint } from '@/domain/api/alert-endpoints';
import type { AppServices } from '@/lib/services/app-services';
import { getServerNow } from '@/lib/stores/clock-store';
import { showToast } from '@/lib/stores/toast-store';
import { useSignOutStore } from '@/lib/stores/sign-out-store';

async function launchAsMember(services?: Partial<Pick<AppServices, 'NightMap'>>) {
  const team = await server.createTeam({ memberCount: 2 });
  const [, member] = team.members;
  if (!member) throw new Error('createTeam returned fewer than 2 members');
  return { team, member, app: await launchApp({ member, services }) };
}

async function getUserStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('user/'));
}

test('opens from stored data with the Offline banner after a restart in airplane mode', async () => {
  const { app } = await launchAsMember();

  await app.setAirplaneMode(true);
  await app.restart();

  expect(await screen.findByText('Sample team')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('shows changes that it missed once it reconnects', async () => {
  const { app, team } = await launchAsMember();
  await app.setAirplaneMode(true);
  await server.updateDocument(`teams/${team.teamId}`, { name: 'Night crew' });

  await app.setAirplaneMode(false);

  expect(await screen.findByText('Night crew')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('reconnects on return to the foreground after the system cut its connection', async () => {
  const { app, team } = await launchAsMember();
  await disableNetwork(app.getServices().firestore);
  await server.updateDocument(`teams/${team.teamId}`, { name: 'Night crew' });

  returnToForeground();

  expect(await screen.findByText('Night crew')).toBeOnTheScreen();
});

test('opens a tab on a slow press', async () => {
  const { app } = await launchAsMember();

  await userEvent.longPress(await screen.findByLabelText('Duty tab'), { duration: 600 });

  expect(app.getRoute()?.name).toBe('Duty');
});

test('signs a removed member out and erases the team data', async () => {
  const { app, member } = await launchAsMember();
  expect(await getUserStorageKeys()).not.toEqual([]);

  await server.updateDocument(`users/${member.userId}`, { isActive: false });

  await waitFor(() => expect(app.getServices().auth.currentUser).toBeNull());
  expect(await getUserStorageKeys()).toEqual([]);
});

test('explains a session that Firebase Auth ended', async () => {
  const { app } = await launchAsMember();

  // The SDK makes this call itself when the server refuses its refresh token.
  await act(() => signOut(app.getServices().auth));

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('draws a toast above a dialog, even one that opens later', async () => {
  await launchAsMember();
  act(() => showToast('Saved'));

  act(() => useSignOutStore.setState({ step: 'confirming' }));

  await screen.findByText('Sign out anyway?');
  const textsInDrawingOrder = screen.getAllByText(/^(Saved|Sign out anyway\?)$/);
  expect(textsInDrawingOrder.at(-1)).toHaveTextContent('Saved');
});

test("follows the server's clock when the phone's is wrong, also after an offline restart", async () => {
  const { app } = await launchAsMember();
  await app.restart(() => server.setClock('2031-06-01T12:00:00Z'));
  await waitFor(() => expect(getServerNow().getUTCFullYear()).toBe(2031));

  await app.setAirplaneMode(true);
  await app.restart();

  expect(getServerNow().toISOString()).toMatch(/^2031-06-01T12:0/);
});

test('opens the alert that a link names', async () => {
  const { app, member } = await launchAsMember();
  const alert = await server.call(member, createAlertEndpoint, { body: { title: 'Pump 4 stopped' } });
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`rousewell://alerts/${alert.id}`);

  await app.restart();

  expect(app.getRoute()).toMatchObject({ name: 'AlertDetail', params: { alertId: alert.id } });
});

test('still acknowledges from a notification while a screen has crashed', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { app, member } = await launchAsMember({
    NightMap: () => {
      throw new Error('NightMap failed to render');
    },
  });
  await app.waitForPushToken();
  const body = { title: 'Pump 4 stopped', audience: 'team', lat: 53.5, lon: 9.9 } as const;
  const params = { alertId: (await server.call(member, createAlertEndpoint, { body })).id };
  await app.navigate('AlertDetail', params);
  await screen.findByText('This screen stopped working');

  const pushes = await app.deliverPushes();
  act(() => pushes.forEach((push) => app.push.acknowledge(push)));

  await waitFor(async () =>
    expect((await server.call(member, getAlertEndpoint, { params })).ackBy).toBe(member.userId),
  );
  consoleError.mockRestore();
});

describe('sign-out', () => {
  async function pressSignOut(app: Awaited<ReturnType<typeof launchApp>>) {
    await app.navigate('Settings');
    await userEvent.press(await screen.findByRole('button', { name: /^Sign out/ }));
  }

  test('asks first while an action is queued', async () => {
    const { app, member } = await launchAsMember();
    await server.call(member, createAlertEndpoint, { body: { title: 'Pump 4 stopped', severity: 'critical' } });
    const acknowledgeButton = await screen.findByRole('button', { name: /^Acknowledge\b/ });
    await app.setAirplaneMode(true);
    await userEvent.press(acknowledgeButton);
    await screen.findByText('1 action will be sent when you reconnect');

    await pressSignOut(app);

    expect(await screen.findByText(/discards 1 action/)).toBeOnTheScreen();
    expect(app.getServices().auth.currentUser).not.toBeNull();
  });

  test('shows no notice on the sign-in screen', async () => {
    const { app } = await launchAsMember();

    await pressSignOut(app);

    await screen.findByText('Alerts that reach whoever is on duty.');
    await waitFor(async () => expect(await AsyncStorage.getItem('signed-in-user-id')).toBeNull());
    expect(screen.queryByText('You were signed out')).toBeNull();
  });

  test('invalidates the push token on reconnect after a sign-out in airplane mode', async () => {
    const { app } = await launchAsMember();
    await app.waitForPushToken();
    const unregister = jest.spyOn(app.push, 'unregister').mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    await app.setAirplaneMode(true);
    await pressSignOut(app);
    await waitFor(() => expect(unregister).toHaveBeenCalled());
    await app.restart();
    await screen.findByText('Rousewell');
    unregister.mockClear().mockResolvedValue();

    await app.setAirplaneMode(false);

    await waitFor(() => expect(unregister).toHaveBeenCalled());
  });

  test('unregisters the phone and leaves no team data on it', async () => {
    const { app } = await launchAsMember();
    await app.waitForPushToken();
    const { token } = app.push;

    await pressSignOut(app);

    await waitFor(() => expect(app.getServices().auth.currentUser).toBeNull());
    expect(await getUserStorageKeys()).toEqual([]);
    expect(await server.getDocuments('devices')).not.toContainEqual(expect.objectContaining({ pushToken: token }));
  });
});
