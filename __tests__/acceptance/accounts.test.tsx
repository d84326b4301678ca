import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { downloadPhoto, pressButton, requestEmailCode } from '@/__tests__/support/accounts/screen-steps';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { denyCamera, imagePickerMock } from '@/__tests__/support/app/photo-mocks';
import type { ApiClient } from '@/lib/api/api-client';
import { createApiMediaStore } from '@/lib/services/api-media-store';

jest.mock('expo-image-picker', () => jest.requireActual('@/__tests__/support/app/photo-mocks').imagePickerMock);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/__tests__/support/app/photo-mocks').imageManipulatorMock,
);

test('check 1: signing in on a new install shows "No alerts" and stores a push token', async () => {
  const [member] = (await server.createTeam({ memberCount: 1 })).members;
  const app = await launchApp();

  const code = await requestEmailCode(member);
  await userEvent.type(screen.getByLabelText('Code'), code);

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.getDocuments('devices')).toContainEqual(
      expect.objectContaining({ userId: member.userId, pushToken: app.push.token }),
    ),
  );
});

test('check 10: with the camera denied, the gallery opens and the new photo shows in Team', async () => {
  const { members } = await server.createTeam({ memberCount: 2 });
  const services = (api: ApiClient) => ({ mediaStore: createApiMediaStore(api) });
  denyCamera();
  await launchApp({ member: members[0], services });

  await pressButton('Profile and settings');
  await pressButton('Profile');
  await pressButton('Change photo');
  await pressButton('Take a photo');
  await waitFor(async () => expect((await server.getDocument(`users/${members[0].userId}`))?.photoUrl).toBeTruthy());
  const teammateApp = await launchApp({ member: members[1], services });
  await teammateApp.openTab('Team');

  expect(imagePickerMock.launchCameraAsync).not.toHaveBeenCalled();
  expect(await downloadPhoto('Ana Keller')).toBe('file:///gallery-384x512.jpeg');
});
