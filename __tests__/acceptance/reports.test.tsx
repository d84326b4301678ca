import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAlertTeam, pressControl, raiseAlert } from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import type { SampleMember } from '@/dev/server/create-sample-team';
import { acknowledgeAlertEndpoint } from '@/domain/api/alert-endpoints';
import { setDutyEndpoint } from '@/domain/api/duty-endpoints';

/** Berlin time on a day of March 2027, such as "22 08:00". The 22nd is a Monday. */
const toIsoTime = (time: string) => new Date(`2027-03-${time.replace(' ', 'T')}:00+01:00`).toISOString();

async function createBerlinTeam() {
  await server.setClock(toIsoTime('22 09:00'));
  return createAlertTeam({ timeZone: 'Europe/Berlin', onDutyCount: 0 });
}

async function recordSession(member: SampleMember, start: string, end: string) {
  await server.setClock(toIsoTime(start));
  await server.call(member, setDutyEndpoint, { body: { onDuty: true } });
  await server.setClock(toIsoTime(end));
  await server.call(member, setDutyEndpoint, { body: { onDuty: false } });
}

async function openScreen(member: SampleMember, name: 'Hours' | 'ResponseReport' | 'CalendarFeed') {
  const app = await launchApp({ member });
  await app.navigate(name);
  return app;
}

async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) await pressControl(label);
}

async function pickValue(fieldLabel: string, pickerLabel: 'Date' | 'Time', value: string) {
  await pressControl(fieldLabel);
  fireEvent.changeText(await screen.findByLabelText(pickerLabel), value);
  await pressControl('Confirm');
}

describe('my hours', () => {
  test('check 9: duty on at 09:00 and off at 11:30 shows 150 minutes for today', async () => {
    const { ben } = await createBerlinTeam();
    const app = await launchApp({ member: ben });
    await app.openTab('Duty');
    await userEvent.press(await screen.findByRole('switch', { name: 'Duty' }));
    await screen.findByText("You're on duty");
    await app.setClock(toIsoTime('22 11:30'));
    await userEvent.press(await screen.findByRole('switch', { name: 'Duty' }));
    await pressControl('Go off duty');
    await screen.findByRole('switch', { name: 'Duty', checked: false });

    await pressControl('My hours, last 7 days: 2 h 30 min');

    expect(await screen.findByLabelText('Today: 150 minutes')).toHaveTextContent(/150 minutes/);
  });

  test("the Duty tab's card shows the last 7 days", async () => {
    const { ben } = await createBerlinTeam();
    await recordSession(ben, '15 09:00', '15 10:00');
    await recordSession(ben, '16 09:00', '16 10:15');
    await recordSession(ben, '22 06:00', '22 08:00');
    const app = await launchApp({ member: ben });

    await app.openTab('Duty');

    expect(await screen.findByText('3 h 15 min')).toBeOnTheScreen();
  });

  test('totals by week and by month', async () => {
    const { ben } = await createBerlinTeam();
    await recordSession(ben, '21 22:00', '22 06:00');
    await openScreen(ben, 'Hours');
    expect(await screen.findByLabelText('15 – 21 Mar 2027: 2 h')).toBeOnTheScreen();

    await pressControl('Months');

    expect(await screen.findByLabelText('March 2027: 8 h')).toBeOnTheScreen();
  });

  test('are clipped to chosen dates', async () => {
    const { ben } = await createBerlinTeam();
    await recordSession(ben, '21 22:00', '22 06:00');
    await openScreen(ben, 'Hours');

    await pressControls('Period', 'Choose dates');
    await pickValue('Last day', 'Date', '2027-03-21');
    await pressControl('Show report');

    expect(await screen.findByLabelText('On duty: 2 h')).toBeOnTheScreen();
  });

  test('refuse a last day before the first, at the field', async () => {
    await openScreen((await createBerlinTeam()).ben, 'Hours');

    await pressControls('Period', 'Choose dates');
    await pickValue('Last day', 'Date', '2027-01-01');
    await pressControl('Show report');

    expect(await screen.findByText('The last day must not be before the first')).toBeOnTheScreen();
  });

  test('offer a responder neither the team nor a correction', async () => {
    const { ben } = await createBerlinTeam();
    await recordSession(ben, '22 06:00', '22 08:00');

    await openScreen(ben, 'Hours');

    await screen.findByText('Mon 22 Mar 06:00 – 08:00');
    expect(screen.queryByLabelText('Everyone')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Mon 22 Mar 06:00 – 08:00' })).toBeNull();
  });

  test('load on Retry after the connection returns', async () => {
    const { ben } = await createBerlinTeam();
    await recordSession(ben, '22 06:00', '22 08:00');
    const app = await openScreen(ben, 'Hours');
    await screen.findByLabelText('On duty: 2 h');
    await app.setAirplaneMode(true);
    await pressControls('Period', 'This month');
    await screen.findByText("Couldn't load the report");

    await app.setAirplaneMode(false);
    await pressControl('Retry');

    expect(await screen.findByLabelText('On duty: 2 h')).toBeOnTheScreen();
  });
});

describe('a manager', () => {
  async function openCorrection() {
    const { ana, ben } = await createBerlinTeam();
    await recordSession(ben, '22 01:00', '22 02:00');
    await recordSession(ben, '22 06:00', '22 08:00');
    await openScreen(ana, 'Hours');
    await pressControls('Everyone', 'Ben Okafor: 3 h', 'Mon 22 Mar 06:00 – 08:00');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Gate log');
  }

  test("corrects a member's session, and sees the new total with the reason", async () => {
    await openCorrection();

    await pickValue('End time', 'Time', '07:00');
    await pressControl('Save correction');

    expect(await screen.findByText('Corrected by Ana Keller: Gate log')).toBeOnTheScreen();
    expect(screen.getByLabelText('On duty: 2 h')).toBeOnTheScreen();
  });

  test('is told which session a correction would overlap', async () => {
    await openCorrection();

    await pickValue('Start time', 'Time', '01:30');
    await pressControl('Save correction');

    expect(await screen.findByText('This overlaps the session Mon 22 Mar 01:00 – 02:00')).toBeOnTheScreen();
  });

  test('exports the chosen period through the share sheet', async () => {
    const { ana, ben } = await createBerlinTeam();
    await recordSession(ben, '22 06:00', '22 08:00');
    const app = await openScreen(ana, 'Hours');

    await pressControls('Everyone', 'Period', 'This month', 'Export CSV');

    await waitFor(() =>
      expect(app.fileSharer.sharedFiles).toEqual([
        {
          name: 'duty-hours-2027-03-01-to-2027-03-22.csv',
          mime: 'text/csv',
          content: expect.stringMatching(/^\uFEFFMember,.*\r\nBen Okafor,.*,120,0,120,\w+\r\n$/),
        },
      ]),
    );
  });

  test('opens the response report from the Duty tab', async () => {
    const { team, ana } = await createBerlinTeam();
    const alertId = await raiseAlert(team, { title: 'Pump 4 stopped' });
    await server.setClock(toIsoTime('22 09:02'));
    await server.call(ana, acknowledgeAlertEndpoint, { params: { alertId } });
    const app = await launchApp({ member: ana });
    await app.openTab('Duty');

    await pressControl('Response times');

    expect(await screen.findByLabelText('Median to acknowledge: 2 min')).toBeOnTheScreen();
  });
});

test('a responder is told that the response report is for managers', async () => {
  await openScreen((await createBerlinTeam()).ben, 'ResponseReport');

  expect(await screen.findByText('For managers only')).toBeOnTheScreen();
});

describe('the calendar feed', () => {
  test('opens as a subscription in the calendar app', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openScreen((await createBerlinTeam()).ben, 'CalendarFeed');

    await pressControls('Create link', 'Add to calendar');

    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^webcal:\/\/.+\/calendars\/\w+\/shifts\.ics$/));
  });

  test('is turned off after a confirmation', async () => {
    await openScreen((await createBerlinTeam()).ben, 'CalendarFeed');

    await pressControls('Create link', 'Turn off the feed', 'Turn off');

    expect(await screen.findByLabelText('Create link')).toBeOnTheScreen();
  });
});
