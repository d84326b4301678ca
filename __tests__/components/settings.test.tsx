import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { downloadPhoto, pasteText, pressButton, receiveCode } from '@/__tests__/support/accounts/screen-steps';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { denyCamera, imagePickerMock, setPendingPhoto } from '@/__tests__/support/app/photo-mocks';
import { SETTINGS_GROUPS } from '@/components/settings/settings-links';
import type { Role } from '@/domain/member';
import type { Plan } from '@/domain/plan';
import { createApiMediaStore } from '@/lib/services/api-media-store';
import { createCheckoutBilling } from '@/lib/services/checkout-billing';
import { useAppearanceStore } from '@/lib/theme/appearance-store';

jest.mock('expo-image-picker', () => jest.requireActual('@/__tests__/support/app/photo-mocks').imagePickerMock);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/__tests__/support/app/photo-mocks').imageManipulatorMock,
);

interface OpenOptions {
  role?: Role;
  plan?: Plan;
  /** Replaces the fake with the real `Billing`. */
  checkoutUrl?: string | null;
}

async function openScreen(
  route: 'Settings' | 'Profile' | 'Passkeys' | 'Plan',
  { role, plan, checkoutUrl }: OpenOptions = {},
) {
  const { members } = await server.createTeam({ memberCount: 2, plan });
  const member = members.find((candidate) => candidate.role === role) ?? members[0];
  const app = await launchApp({
    member,
    services: (api) => ({
      mediaStore: createApiMediaStore(api),
      ...(checkoutUrl !== undefined && { billing: createCheckoutBilling({ api, checkoutUrl }) }),
    }),
  });
  await app.navigate(route);
  const expectStored = (fields: object) =>
    waitFor(async () => expect(await server.getDocument(`users/${member.userId}`)).toMatchObject(fields));
  return { app, member, expectStored };
}

async function changePhoto(option: string) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Change photo' })).toBeEnabled());
  await pressButton('Change photo');
  await pressButton(option);
}

describe('Settings', () => {
  test('shows a manager every link', async () => {
    await openScreen('Settings');

    for (const { title } of SETTINGS_GROUPS.flatMap(({ links }) => links)) {
      expect(await screen.findByLabelText(title)).toBeOnTheScreen();
    }
  });

  test("hides the manager's links from a responder", async () => {
    await openScreen('Settings', { role: 'responder' });

    expect(await screen.findByLabelText('Alert sounds')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sources')).toBeNull();
    expect(screen.queryByLabelText('Team settings')).toBeNull();
  });

  test('changes the appearance', async () => {
    await openScreen('Settings');

    await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(useAppearanceStore.getState().appearance).toBe('dark');
  });

  test('deletes the account after a confirmation, and returns to Sign-in', async () => {
    const { expectStored } = await openScreen('Settings', { role: 'responder' });

    await pressButton('Delete account');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    await expectStored({ isActive: false });
  });

  test('tells the last manager why the account was not deleted', async () => {
    await openScreen('Settings');

    await pressButton('Delete account');
    await pressButton('Delete');

    expect(await screen.findByText(/Make someone else a manager first/)).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  test('saves the trimmed name', async () => {
    const { expectStored } = await openScreen('Profile');

    await pasteText('Name', ' Ana Müller ');
    await pressButton('Save name');

    await expectStored({ displayName: 'Ana Müller' });
  });

  test('refuses an empty name', async () => {
    await openScreen('Profile');

    await pasteText('Name', ' ');
    await pressButton('Save name');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  test('uploads a resized photo from the camera', async () => {
    await openScreen('Profile');

    await changePhoto('Take a photo');

    expect(await downloadPhoto('Ana Keller')).toBe('file:///camera-384x512.jpeg');
  });

  test('says why the gallery opened instead of the camera', async () => {
    denyCamera();
    await openScreen('Profile');

    await changePhoto('Take a photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  test('keeps the old photo and shows an error when an upload fails', async () => {
    const { app } = await openScreen('Profile');
    await changePhoto('Take a photo');
    await downloadPhoto('Ana Keller');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Change photo' })).toBeEnabled());
    await app.setAirplaneMode(true);

    await changePhoto('Choose from gallery');
    await screen.findByText("Your photo wasn't changed");
    await app.setAirplaneMode(false);

    expect(await downloadPhoto('Ana Keller')).toBe('file:///camera-384x512.jpeg');
  });

  test('saves a photo that was taken while Android had destroyed the app', async () => {
    const { app } = await openScreen('Profile');
    imagePickerMock.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    await changePhoto('Take a photo');
    await waitFor(() => expect(imagePickerMock.launchCameraAsync).toHaveBeenCalled());

    await app.restart(setPendingPhoto);

    expect(await downloadPhoto('Ana Keller')).toBe('file:///pending-384x512.jpeg');
  });

  test('verifies a new number by its code', async () => {
    const { member } = await openScreen('Profile');

    await pressButton('Phone number');
    await pasteText('Mobile number', '+49 (0)171 392 00 50');
    await pressButton('Send code');
    await pasteText('Code', await receiveCode(member.teamId));

    await screen.findByText('Number verified');
    expect(await screen.findByRole('button', { name: 'Phone number' })).toHaveTextContent(/\+491713920050/);
  });

  test('asks for a number before texts once it is removed', async () => {
    await openScreen('Profile');

    await pressButton('Phone number');
    await pressButton('Remove number');
    await userEvent.press(await screen.findByLabelText('Remove'));

    expect(await screen.findAllByText('Add your number first')).toHaveLength(2);
  });

  test('turns voice calls off', async () => {
    const { expectStored } = await openScreen('Profile');

    await userEvent.press(await screen.findByRole('switch', { name: 'Voice calls' }));

    await expectStored({ smsEnabled: true, voiceEnabled: false });
  });

  test('disables texts and calls on the free plan', async () => {
    await openScreen('Profile', { plan: 'free' });

    expect(await screen.findAllByText('Not in your plan')).toHaveLength(2);
    expect(screen.getByRole('switch', { name: 'Text messages' })).toBeDisabled();
  });
});

describe('Passkeys', () => {
  test('removes a passkey after a confirmation', async () => {
    await openScreen('Passkeys');
    await pressButton('Add a passkey');

    await pressButton(/^Remove ./);
    await pressButton('Remove');

    expect(await screen.findByText('No passkeys')).toBeOnTheScreen();
  });
});

describe('Plan', () => {
  test("opens the operator's checkout for the team and the plan", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { member } = await openScreen('Plan', { plan: 'free', checkoutUrl: 'https://billing.example/pay?lang=en' });

    await pressButton('Upgrade to Standard');
    await screen.findByText('Finish in your browser');

    expect(openUrl).toHaveBeenCalledWith(`https://billing.example/pay?lang=en&teamId=${member.teamId}&plan=standard`);
  });

  test('says whom to ask when there is no checkout', async () => {
    await openScreen('Plan', { plan: 'free', checkoutUrl: null });

    await pressButton('Upgrade to Standard');

    expect(await screen.findByText(/Ask whoever runs your Rousewell server/)).toBeOnTheScreen();
  });

  test('applies the last known plan while billing is unreachable', async () => {
    const { app } = await openScreen('Settings', { plan: 'enterprise' });
    app.billing.isReachable = false;

    await pressButton('Plan');

    expect(await screen.findByText('Your last known plan, Enterprise, applies.')).toBeOnTheScreen();
  });

  test('offers a responder no purchase', async () => {
    await openScreen('Plan', { plan: 'free', role: 'responder' });

    expect(await screen.findByText('Only a manager can change the plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade to Standard' })).toBeNull();
  });
});
