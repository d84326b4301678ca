import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { get as getNativeCredential } from 'react-native-passkeys';
import { getIncorrectCode } from '@/__tests__/support/accounts/codes';
import { pasteText, pressButton, receiveCode, requestEmailCode } from '@/__tests__/support/accounts/screen-steps';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import type { SampleMember } from '@/dev/server/create-sample-team';
import { SECOND_MS } from '@/domain/primitives';
import { createNativePasskeyClient } from '@/lib/services/native-passkey-client';

jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));

const deviceFetch = globalThis.fetch;
let member: SampleMember;

beforeEach(async () => {
  [member] = (await server.createTeam({ memberCount: 1 })).members;
});

afterEach(() => {
  jest.useRealTimers();
  globalThis.fetch = deviceFetch;
});

const findAlertsTab = () => screen.findByText('No alerts');

test('says that an account is required', async () => {
  await launchApp();

  expect(await screen.findByText(/An account is required/)).toBeOnTheScreen();
});

test('reports an invalid address beside its field', async () => {
  await launchApp();

  await pasteText('Email address', 'ana@');
  await pressButton('Send code');

  expect(await screen.findByText('Enter an email address such as ana@example.com')).toBeOnTheScreen();
});

test('signs in with a pasted message that contains the code', async () => {
  await launchApp();
  const code = await requestEmailCode(member);

  await pasteText('Code', `${code} is your Rousewell sign-in code. It works once, for 10 minutes.`);

  expect(await findAlertsTab()).toBeOnTheScreen();
});

test('reports a wrong code, and then accepts the right one', async () => {
  await launchApp();
  const code = await requestEmailCode(member);

  await pasteText('Code', getIncorrectCode(code));
  await screen.findByText(/That code isn't right/);
  await pasteText('Code', code);

  expect(await findAlertsTab()).toBeOnTheScreen();
});

test('signs in with a texted code', async () => {
  await launchApp();

  await userEvent.press(await screen.findByRole('radio', { name: 'Phone' }));
  await pasteText('Mobile number', member.phone.replace('+49', '0049 '));
  await pressButton('Send code');
  await pasteText('Code', await receiveCode(member.teamId));

  expect(await findAlertsTab()).toBeOnTheScreen();
});

test('offers a new code only after the countdown', async () => {
  const app = await launchApp();
  await requestEmailCode(member);
  expect(screen.getByText(/You can ask for a new code in 0:\d\d/)).toBeOnTheScreen();

  await app.advanceClock(120 * SECOND_MS);
  await pressButton('Send a new code');
  await screen.findByText(/You can ask for a new code/);
  await server.advanceTime(0);

  expect(await server.getSends(member.teamId)).toHaveLength(2);
});

test('keeps the address after going back from the code', async () => {
  await launchApp();
  await requestEmailCode(member);

  await pressButton('Back');

  expect(await screen.findByDisplayValue(member.email)).toBeOnTheScreen();
});

test('shows a failure with Retry, which signs in once the phone is online', async () => {
  const app = await launchApp();
  const code = await requestEmailCode(member);
  await app.setAirplaneMode(true);

  await pasteText('Code', code);
  await screen.findByText(/Can't reach Rousewell/);
  await app.setAirplaneMode(false);
  await pressButton('Retry');

  expect(await findAlertsTab()).toBeOnTheScreen();
});

test('Retry signs in when Firebase Authentication failed after the code was used', async () => {
  await launchApp();
  const code = await requestEmailCode(member);
  globalThis.fetch = (url, init) =>
    String(url).includes('identitytoolkit') ? Promise.reject(new TypeError('offline')) : deviceFetch(url, init);

  await pasteText('Code', code);
  await screen.findByText("Couldn't sign in");
  globalThis.fetch = deviceFetch;
  await pressButton('Retry');

  expect(await findAlertsTab()).toBeOnTheScreen();
});

test('shows a spinner for 15 seconds, and then the error', async () => {
  await launchApp();
  await pasteText('Email address', member.email);
  globalThis.fetch = () => new Promise(() => undefined);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await act(() => jest.advanceTimersByTimeAsync(15 * SECOND_MS - 1));
  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect(screen.getByText('Rousewell took too long to answer. Try again.')).toBeOnTheScreen();
});

test('signs in with a passkey that was added in Settings', async () => {
  const app = await launchApp({ member });
  await app.navigate('Passkeys');
  await pressButton('Add a passkey');
  await screen.findByText(/Not used yet/);
  await app.navigate('Settings');
  await pressButton('Sign out');

  await pressButton('Sign in with a passkey');

  expect(await findAlertsTab()).toBeOnTheScreen();
});

test('explains that the phone has no passkey', async () => {
  await launchApp();

  await pressButton('Sign in with a passkey');

  expect(await screen.findByText(/No passkey was found on this phone/)).toBeOnTheScreen();
});

test.each([
  { status: 'cancelled', code: 'ERR_USER_CANCELLED', message: 'The operation could not be completed' },
  { status: 'cancelled', code: 'Passkey Get', message: 'UserCancelled' },
  { status: 'unavailable', code: 'Passkey Get', message: 'NoCredentials' },
])('the native passkey error $code: $message counts as $status', async ({ status, code, message }) => {
  jest.mocked(getNativeCredential).mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await createNativePasskeyClient().getCredential({ challenge: 'challenge' })).toEqual({ status });
});
