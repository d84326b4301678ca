import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard, Linking } from 'react-native';
import {
  createAlertTeam,
  getStoredAlert,
  launchAsAna,
  openAlert,
  pressControl,
  raiseAlert,
} from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { pressBackButton } from '@/__tests__/support/app/back-button';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { createQueuedAlertAction } from '@/__tests__/support/queued-alert';
import type { SampleTeamOptions } from '@/dev/server/create-sample-team';
import { closeAlertEndpoint } from '@/domain/api/alert-endpoints';
import { HOUR_MS, MINUTE_MS } from '@/domain/primitives';
import { saveActions } from '@/lib/outbox/outbox-storage';
import { createUserStorage } from '@/lib/user-storage';

const TITLE = 'Pump 4 stopped';
const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

async function launchOnDetail(event: Record<string, unknown> = {}, options: SampleTeamOptions = {}) {
  const context = await launchAsAna(options);
  const alertId = await raiseAlert(context.team, { title: TITLE, ...event });
  await openAlert(TITLE);
  return { ...context, alertId };
}

async function typeNote(text: string) {
  await pressControl('Annotate');
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
}

async function chooseWorkItem(label: string) {
  await pressControl('More actions');
  await pressControl(label);
}

test('shows the parameters, and who is notified next', async () => {
  await launchOnDetail({ Asset: 'PMP-04' }, { onDutyCount: 2 });

  expect(screen.getByText('PMP-04')).toBeOnTheScreen();
  expect(await screen.findByText('Next: you and Ben, by push and text')).toBeOnTheScreen();
});

test("counts down by the server's clock when the phone's is wrong", async () => {
  await server.setClock('2031-06-01T12:00:00Z');

  await launchOnDetail();

  expect(screen.getByRole('timer')).toHaveTextContent(/^(5:00|4:\d\d)$/);
});

test('opens a link in the text', async () => {
  await launchOnDetail({ text: 'See https://wiki.example.com/pump-4.' });

  await userEvent.press(screen.getByText('https://wiki.example.com/pump-4'));

  expect(openUrlSpy).toHaveBeenLastCalledWith('https://wiki.example.com/pump-4');
});

test('says why a notification did not reach a member', async () => {
  const { team, ana, ben } = await createAlertTeam({ onDutyCount: 2 });
  await server.updateDocument(`devices/${ben.deviceId}`, { pushToken: null });
  await raiseAlert(team, { title: TITLE });
  await launchApp({ member: ana });

  await openAlert(TITLE);

  expect(await screen.findByText('Push did not reach Ben')).toBeOnTheScreen();
  expect(screen.getByText(/· Notifications are off$/)).toBeOnTheScreen();
});

test('closes after a confirmation, and then offers no status change', async () => {
  const { team, alertId } = await launchOnDetail();

  await pressControl('Close');
  await pressControl('Close alert');

  await waitFor(() => expect(screen.queryByLabelText('More actions')).toBeNull());
  expect(screen.queryByLabelText('Acknowledge')).toBeNull();
  expect((await getStoredAlert(team, alertId)).status).toBe('closed');
});

describe('the Close confirmation', () => {
  test('does not cover another alert that a notification opens', async () => {
    const { app, team } = await launchOnDetail();
    await pressControl('Close');
    await screen.findByText('Close this alert?');

    await app.navigate('AlertDetail', { alertId: await raiseAlert(team, { title: 'Boiler down' }) });

    await waitFor(() => expect(screen.queryByText('Close this alert?')).toBeNull());
  });

  test("is dismissed by Android's back button, which leaves the alert open", async () => {
    const { app } = await launchOnDetail();
    await pressControl('Close');

    pressBackButton();

    expect(screen.queryByText('Close this alert?')).toBeNull();
    expect(app.getRoute()?.name).toBe('AlertDetail');
  });

  test('dismisses the keyboard, which would cover it', async () => {
    await launchOnDetail();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressControl('Close');

    expect(dismissKeyboard).toHaveBeenCalled();
    dismissKeyboard.mockRestore();
  });
});

describe('annotations', () => {
  test('marks a note as unsent until the phone reconnects', async () => {
    const { app } = await launchOnDetail();
    await app.setAirplaneMode(true);
    await typeNote('Fuse replaced');
    await pressControl('Add note');
    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();

    await app.setAirplaneMode(false);

    expect(await screen.findByText('Note added by you')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Not sent yet')).toBeNull());
    expect(screen.getAllByText('Fuse replaced')).toHaveLength(1);
  });

  test('refuses a blank note at its field', async () => {
    await launchOnDetail();
    await typeNote('   ');

    await pressControl('Add note');

    expect(await screen.findByText('Write a note')).toBeOnTheScreen();
  });

  test('asks before leaving with a half-written note, and keeps it', async () => {
    await launchOnDetail();
    await typeNote('Fuse rep');
    await pressControl('Dismiss');

    await pressControl('Back');
    await pressControl('Keep editing');
    await pressControl('Annotate');

    expect(await screen.findByDisplayValue('Fuse rep')).toBeOnTheScreen();
  });
});

describe('work items', () => {
  test('assigns the alert to a teammate, who is notified', async () => {
    const { team, ben } = await launchOnDetail();

    await chooseWorkItem('Assign');
    await pressControl('Ben Okafor');

    expect(await screen.findByText('Assigned to Ben by you')).toBeOnTheScreen();
    await screen.findByText('Push sent to Ben');
    expect(await server.getSends(team.teamId)).toContainEqual(expect.objectContaining({ userId: ben.userId }));
  });

  test('escalates at once', async () => {
    await launchOnDetail();

    await chooseWorkItem('Escalate now');

    expect(await screen.findByText('Level 2 of 3')).toBeOnTheScreen();
  });

  test('reminds the member of an acknowledged alert', async () => {
    const { app } = await launchOnDetail();
    await pressControl('Acknowledge');
    await screen.findByText('You have it');
    await chooseWorkItem('Remind me');
    await pressControl('In 15 min');
    await screen.findByText(/Your reminder/);

    await app.advanceClock(15 * MINUTE_MS);

    expect(await screen.findByText(/As a reminder$/)).toBeOnTheScreen();
  });

  test('are disabled offline, with the reason', async () => {
    const { app } = await launchOnDetail();
    await app.setAirplaneMode(true);

    await pressControl('More actions');

    expect(await screen.findAllByText('Needs a connection')).toHaveLength(3);
    expect(screen.getByLabelText('Assign')).toBeDisabled();
  });
});

describe('offline', () => {
  test('shows a recently opened alert with its activity after a restart', async () => {
    const { app } = await launchOnDetail();
    await screen.findByText('Push sent to you');
    await app.setAirplaneMode(true);

    await app.restart();
    await openAlert(TITLE);

    expect(await screen.findByText('Push sent to you')).toBeOnTheScreen();
  });

  test('records a view although the stored alert predates a rise in severity', async () => {
    const { app, team, ana, alertId } = await launchOnDetail();
    const expectView = () =>
      waitFor(async () => expect((await getStoredAlert(team, alertId)).viewedUserIds).toEqual([ana.userId]));
    await expectView();
    await screen.findByText('Opened by you');
    await app.setAirplaneMode(true);
    await server.updateDocument(`teams/${team.teamId}/alerts/${alertId}`, { severity: 'critical', viewedUserIds: [] });
    await app.restart();
    await openAlert(TITLE);

    await app.setAirplaneMode(false);

    await expectView();
  });

  test('records a view of an alert that was opened and left before the reconnect', async () => {
    const { app, team, ana } = await launchAsAna();
    const alertId = await raiseAlert(team, { title: TITLE });
    await screen.findByText(TITLE);
    await app.setAirplaneMode(true);
    await openAlert(TITLE);
    await pressControl('Back');

    await app.setAirplaneMode(false);

    await waitFor(async () => expect((await getStoredAlert(team, alertId)).viewedUserIds).toEqual([ana.userId]));
  });

  test('does not count a queued view as an action that waits to be sent', async () => {
    const { app, team } = await launchAsAna();
    await raiseAlert(team, { title: TITLE });
    await screen.findByText(TITLE);
    await app.setAirplaneMode(true);
    await openAlert(TITLE);

    await pressControl('Acknowledge');
    await pressControl('Back');

    expect(await screen.findByText('1 action will be sent when you reconnect')).toBeOnTheScreen();
  });

  test('reports a queued action that the server rejects, and shows the actual state', async () => {
    const { app, ben, alertId } = await launchOnDetail();
    await app.setAirplaneMode(true);
    await pressControl('Acknowledge');
    await server.call(ben, closeAlertEndpoint, { params: { alertId } });

    await app.setAirplaneMode(false);

    expect(await screen.findByText(/Already closed by Ben Okafor/)).toBeOnTheScreen();
    expect(await screen.findAllByText('Closed by Ben')).not.toEqual([]);
  });

  test('says that a queued alert has notified nobody, and offers to call the teammate on duty', async () => {
    const { app, ana, ben } = await launchAsAna({ onDutyCount: 2 });
    await screen.findByText('No alerts');
    await app.setAirplaneMode(true);
    await app.restart(() => saveActions(createUserStorage(ana.userId), [createQueuedAlertAction()]));
    await pressControl(/^Need help,.*Nobody has been notified yet/);

    await pressControl('Call Ben Okafor');

    expect(screen.getByRole('alert', { name: /Nobody has been notified yet/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Call Mara Lindqvist')).toBeNull();
    expect(openUrlSpy).toHaveBeenLastCalledWith(`tel:${ben.phone}`);
  });
});

test.each([
  ['Nobody reached', { isUndeliverable: true }],
  ['Nobody answered', { isEscalationExhausted: true }],
  ['In maintenance', { suppressedUntil: new Date(Date.now() + HOUR_MS) }],
])('warns "%s"', async (warning, fields) => {
  const { team, alertId } = await launchOnDetail();

  await server.updateDocument(`teams/${team.teamId}/alerts/${alertId}`, fields);

  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test("opens the alert's chat thread", async () => {
  const { app, alertId } = await launchOnDetail();

  await pressControl('Chat about this alert');

  expect(app.getRoute()).toMatchObject({ name: 'ChatChannel', params: { channelId: alertId } });
});

test('says so when the alert does not exist', async () => {
  const { app } = await launchAsAna();

  await app.navigate('AlertDetail', { alertId: 'unknown' });

  expect(await screen.findByText('Alert not found')).toBeOnTheScreen();
});
