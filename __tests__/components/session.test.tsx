import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { getServerNow } from '@/lib/stores/clock-store';

async function launchAsMember() {
  const team = await server.createTeam({ memberCount: 2 });
  const [, member] = team.members;
  if (!member) throw new Error('createTeam returned fewer than 2 members');
  return { team, member, app: await launchApp({ member }) };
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

test('signs a removed member out and erases the team data', async () => {
  const { app, member } = await launchAsMember();
  expect(await getUserStorageKeys()).not.toEqual([]);

  await server.updateDocument(`users/${member.userId}`, { isActive: false });

  await waitFor(() => expect(app.getServices().auth.currentUser).toBeNull());
  expect(await getUserStorageKeys()).toEqual([]);
});

test("follows the server's clock when the phone's is wrong, also after an offline restart", async () => {
  const { app } = await launchAsMember();
  await app.restart(() => server.setClock('2031-06-01T12:00:00Z'));
  await waitFor(() => expect(getServerNow().getUTCFullYear()).toBe(2031));

  await app.setAirplaneMode(true);
  await app.restart();

  expect(getServerNow().toISOString()).toMatch(/^2031-06-01T12:0/);
});
