import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { createAlertTeam, pressControl, raiseAlert } from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { FakePushService } from '@/dev/app/FakePushService';
import type { SampleMember, SampleTeamOptions } from '@/dev/server/create-sample-team';
import { createRotationEndpoint } from '@/domain/api/rotation-endpoints';
import { createShiftEndpoint, listShiftsEndpoint } from '@/domain/api/shift-endpoints';
import { requestSwapEndpoint } from '@/domain/api/swap-endpoints';
import { createNetworkError } from '@/lib/api/api-error';

/** Berlin time on a day of March 2027, such as "22 08:00". The 22nd is a Monday. */
const toIsoTime = (time: string) => new Date(`2027-03-${time.replace(' ', 'T')}:00+01:00`).toISOString();

async function createBerlinTeam(options: SampleTeamOptions = {}) {
  await server.setClock(toIsoTime('22 10:00'));
  const { team, ana, ben } = await createAlertTeam({ timeZone: 'Europe/Berlin', onDutyCount: 0, ...options });
  return {
    team,
    ana,
    ben,
    addShift: ({ userId }: SampleMember, start: string, end: string) =>
      server.call(ana, createShiftEndpoint, { body: { userId, start: toIsoTime(start), end: toIsoTime(end) } }),
    addRotation: (userIds: string[]) =>
      server.call(ana, createRotationEndpoint, {
        body: { name: 'On call', userIds, startDate: '2027-03-22', handoffTime: '08:00', intervalDays: 7 },
      }),
  };
}

async function openDutyTab(member: SampleMember, push?: FakePushService) {
  const app = await launchApp({ member, services: { push } });
  await app.navigate('Tabs', { screen: 'Duty' });
  return app;
}

const pressDutySwitch = async () => userEvent.press(await screen.findByRole('switch', { name: 'Duty' }));

async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) await pressControl(label);
}

async function pickTime(label: string, timeOfDay: string) {
  await pressControl(label);
  fireEvent.changeText(await screen.findByLabelText('Time'), timeOfDay);
  await pressControl('Confirm');
}

describe('the duty switch', () => {
  test('puts the member on duty and into the roster', async () => {
    const { ana } = await createBerlinTeam();
    await openDutyTab(ana);
    await screen.findByText('Nobody is on duty');

    await pressDutySwitch();

    expect(await screen.findByText("You're on duty")).toBeOnTheScreen();
    expect(await screen.findByLabelText('Ana Keller, on duty')).toBeOnTheScreen();
  });

  test('in the Alerts header says offline that it needs a connection', async () => {
    const { ana } = await createBerlinTeam();
    const app = await launchApp({ member: ana });
    await app.setAirplaneMode(true);

    await userEvent.press(await screen.findByRole('switch', { name: 'On duty' }));

    expect(await screen.findByText('You need a connection to go on duty')).toBeOnTheScreen();
  });

  test('warns when the phone would not ring', async () => {
    const { ana } = await createBerlinTeam();
    const push = new FakePushService();
    push.denyPermission();
    await openDutyTab(ana, push);

    await pressDutySwitch();

    expect(await screen.findByText("You're on duty, but this phone may not ring")).toBeOnTheScreen();
  });

  test('warns the last member on duty', async () => {
    const { ana } = await createBerlinTeam({ onDutyCount: 1 });
    await openDutyTab(ana);

    await pressDutySwitch();

    expect(await screen.findByText("You're the last one on duty")).toBeOnTheScreen();
  });

  test('says that a shift keeps the member on duty', async () => {
    const { ana, addShift } = await createBerlinTeam({ onDutyCount: 1 });
    await addShift(ana, '22 06:00', '22 14:00');
    await openDutyTab(ana);

    await pressDutySwitch();

    expect(await screen.findByText(/^You still get alerts until 14:00/)).toBeOnTheScreen();
  });

  test("names the end of the member's consecutive shifts", async () => {
    const { ana, addShift } = await createBerlinTeam({ onDutyCount: 1 });
    await addShift(ana, '22 06:00', '22 14:00');
    await addShift(ana, '22 14:00', '22 22:00');
    await openDutyTab(ana);

    await pressDutySwitch();

    expect(await screen.findByText(/^You still get alerts until 22:00/)).toBeOnTheScreen();
  });

  test('keeps the note and shows the error in the sheet when going off duty fails', async () => {
    const { ana } = await createBerlinTeam({ onDutyCount: 1 });
    const app = await openDutyTab(ana);
    await pressDutySwitch();
    fireEvent.changeText(await screen.findByLabelText('Handover note (optional)'), 'Watch pump 4');
    await app.setAirplaneMode(true);

    await pressControl('Go off duty');

    const sheet = within(screen.getByLabelText('Go off duty? dialog'));
    expect(await sheet.findByText(createNetworkError().message)).toBeOnTheScreen();
    expect(sheet.getByDisplayValue('Watch pump 4')).toBeOnTheScreen();
  });

  test('leaves a handover note with the alerts that are not closed', async () => {
    const { team, ana } = await createBerlinTeam({ onDutyCount: 1 });
    await raiseAlert(team, { title: 'Pump 4 stopped' });
    await openDutyTab(ana);

    await pressDutySwitch();
    fireEvent.changeText(await screen.findByLabelText('Handover note (optional)'), 'The spare is in store B');
    await pressControl('Go off duty');

    expect(await screen.findByText('The spare is in store B')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pump 4 stopped')).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  test("names the current shift's end and who is next, in the team's time", async () => {
    const { ana, ben, addRotation } = await createBerlinTeam();
    await addRotation([ana.userId, ben.userId]);

    await openDutyTab(ana);

    expect(await screen.findByText('On call until Mon 29 Mar 08:00 · Ben is next')).toBeOnTheScreen();
  });

  test('changes the roster at a shift boundary by itself', async () => {
    const { ana, ben, addShift } = await createBerlinTeam();
    await addShift(ana, '22 06:00', '22 14:00');
    await addShift(ben, '22 14:00', '22 22:00');
    const app = await openDutyTab(ana);
    await screen.findByLabelText('Ana Keller, on duty');

    await app.setClock(new Date(Date.parse(toIsoTime('22 14:00')) - 500));

    expect(await screen.findByLabelText('Ben Okafor, on duty')).toBeOnTheScreen();
    expect(screen.getByText("You're off duty")).toBeOnTheScreen();
  });

  test('shows a shift of next week with the offset of its own day', async () => {
    const { ana, ben, addShift } = await createBerlinTeam();
    await addShift(ben, '30 08:00', '30 16:00');
    await openDutyTab(ana);

    await pressControls('Next week', /^Tuesday 30 March/);

    expect(await screen.findByLabelText('Ben Okafor, 09:00 – 17:00')).toBeOnTheScreen();
  });

  test('is shown after a restart offline', async () => {
    const { ana, ben, addShift } = await createBerlinTeam();
    await addShift(ben, '22 14:00', '22 22:00');
    // Only the week's query returns a past shift, so its row means that the server has answered that query.
    await server.setClock(toIsoTime('24 10:00'));
    const app = await openDutyTab(ana);
    await pressControl(/^Monday 22 March/);
    await screen.findByLabelText('Ben Okafor, 14:00 – 22:00');

    await app.setAirplaneMode(true);
    await app.restart();
    await app.setClock(toIsoTime('24 10:00'));
    await app.navigate('Tabs', { screen: 'Duty' });
    await pressControl(/^Monday 22 March/);

    expect(await screen.findByLabelText('Ben Okafor, 14:00 – 22:00')).toBeOnTheScreen();
  });

  test('shows a responder a gap, but no way to edit', async () => {
    const { ana, ben, addShift } = await createBerlinTeam();
    await addShift(ana, '22 06:00', '22 14:00');

    await openDutyTab(ben);

    expect(await screen.findByText(/^Nobody covers Mon 22 Mar 14:00/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Fill|Add shift)$/)).toBeNull();
  });
});

describe('a shift', () => {
  test('fills a gap', async () => {
    const { ana, addShift } = await createBerlinTeam();
    await addShift(ana, '22 06:00', '22 14:00');
    await addShift(ana, '22 22:00', '30 06:00');
    await openDutyTab(ana);

    await pressControls('Fill', 'Member', 'Ben Okafor', 'Save shift');

    expect(await screen.findByLabelText('Ben Okafor, 14:00 – 22:00')).toBeOnTheScreen();
    expect(screen.queryByText(/^Nobody covers/)).toBeNull();
  });

  test('that ends before its start gets a message at its end', async () => {
    const { ana } = await createBerlinTeam();
    await openDutyTab(ana);

    await pressControls('Add shift', 'Member', 'Ben Okafor');
    await pickTime('End time', '07:00');
    await pressControl('Save shift');

    expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
  });

  test("is edited in the team's time", async () => {
    const { ana, ben, addShift } = await createBerlinTeam();
    await addShift(ben, '22 14:00', '22 22:00');
    await openDutyTab(ana);

    await pressControls('Ben Okafor, 14:00 – 22:00', 'Edit or delete');
    await pickTime('Start time', '15:30');
    await pressControl('Save shift');

    await screen.findByText('Shift saved');
    const query = { from: toIsoTime('22 00:00'), to: toIsoTime('23 00:00') };
    const { items } = await server.call(ana, listShiftsEndpoint, { query });
    expect(items.map(({ start }) => start.toISOString())).toEqual([toIsoTime('22 15:30')]);
  });

  test('is deleted after a confirmation', async () => {
    const { ana, ben, addShift } = await createBerlinTeam();
    await addShift(ben, '22 14:00', '22 22:00');
    await openDutyTab(ana);

    await pressControls('Ben Okafor, 14:00 – 22:00', 'Edit or delete', 'Delete shift', 'Delete');

    expect(await screen.findByText('No shifts on this day')).toBeOnTheScreen();
  });
});

describe('a swap', () => {
  test('is requested for a part of a shift', async () => {
    const { ben, addShift } = await createBerlinTeam();
    await addShift(ben, '22 14:00', '22 22:00');
    await openDutyTab(ben);

    await pressControls('You, 14:00 – 22:00', 'Ask for cover', 'Part of it');
    await pickTime('End time', '16:00');
    await pressControl('Ask the team');

    expect(await screen.findByText('Mon 22 Mar 14:00 – 16:00')).toBeOnTheScreen();
  });

  test('that is accepted puts the teammate on duty', async () => {
    const { ana, ben, addShift } = await createBerlinTeam();
    const { id: shiftId } = await addShift(ana, '22 06:00', '22 14:00');
    await server.call(ana, requestSwapEndpoint, { body: { shiftId } });
    await openDutyTab(ben);

    await pressControl('Cover Ana');

    expect(await screen.findByText('Covering Ana')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Ben Okafor, on duty')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ana Keller, on duty')).toBeNull();
  });

  test('is made directly by a manager', async () => {
    const { ana, ben, addShift } = await createBerlinTeam();
    await addShift(ben, '22 14:00', '22 22:00');
    await openDutyTab(ana);

    await pressControls(
      'Ben Okafor, 14:00 – 22:00',
      'Give to someone else',
      'Covered by',
      'Mara Lindqvist',
      'Reassign shift',
    );

    expect(await screen.findByLabelText('Mara Lindqvist, 14:00 – 22:00')).toBeOnTheScreen();
  });
});

describe('a rotation', () => {
  test('is previewed before it is saved', async () => {
    const { ana } = await createBerlinTeam();
    await openDutyTab(ana);

    await pressControls('Rotations', 'Add rotation', 'Add member', 'Ben Okafor', 'Weekends');

    expect(await screen.findByText('Sat 27 Mar 08:00 – Mon 29 Mar 08:00')).toBeOnTheScreen();
  });

  test('is created from one form', async () => {
    const { ana } = await createBerlinTeam();
    await openDutyTab(ana);

    await pressControls('Rotations', 'Add rotation', 'Add member', 'Ben Okafor', 'Nights');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Night watch');
    await pressControl('Save rotation');

    expect(await screen.findByLabelText('Night watch, Weekly · 22:00 – 06:00')).toBeOnTheScreen();
  });

  test('is reordered', async () => {
    const { ana, ben, addRotation } = await createBerlinTeam();
    await addRotation([ana.userId, ben.userId]);
    await openDutyTab(ana);

    await pressControls('Rotations', /^On call, /, 'Move Ben Okafor up', 'Save rotation');

    expect(await screen.findByText('Ben, then Ana')).toBeOnTheScreen();
  });
});
