import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pasteText, pressButton } from '@/__tests__/support/accounts/screen-steps';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { recordRenderedTexts } from '@/__tests__/support/app/rendered-texts';
import { createShiftEndpoint } from '@/domain/api/shift-endpoints';
import { getTeamEndpoint, removeMemberEndpoint } from '@/domain/api/team-endpoints';

const renderedTexts = recordRenderedTexts();

/** Ana (the manager) is on duty since 03:00 UTC on Monday 22 March. Ben and Mara are off duty. */
async function createTeam() {
  await server.setClock('2027-03-22T03:00:00Z');
  const { teamId, members } = await server.createTeam();
  const [ana, ben, mara] = members;
  if (!ben || !mara) throw new Error(`expected memberCount=3, got ${members.length}`);
  const addBensShift = () =>
    server.call(ana, createShiftEndpoint, {
      body: { userId: ben.userId, start: '2027-03-22T06:00:00Z', end: '2027-03-22T14:00:00Z' },
    });
  return { teamId, ana, ben, mara, addBensShift };
}

let team: Awaited<ReturnType<typeof createTeam>>;

beforeEach(async () => {
  team = await createTeam();
  renderedTexts.clear();
});

async function openTeamTab(member = team.ana) {
  const app = await launchApp({ member });
  await app.navigate('Tabs', { screen: 'Team' });
  await screen.findByText('1 of 3 on duty');
  return app;
}

async function openBen(member = team.ana) {
  await openTeamTab(member);
  await pressButton(/^Ben Okafor, /);
  await screen.findByText('Upcoming shifts');
}

const chooseOption = async (name: string) => userEvent.press(await screen.findByRole('radio', { name }));

describe('the Team tab', () => {
  test('shows who is on duty, who is next and who cannot be reached', async () => {
    await team.addBensShift();
    await server.updateDocument(`users/${team.mara.userId}`, { isReachable: false });

    await openTeamTab();

    expect(await screen.findByText('On duty since 03:00')).toBeOnTheScreen();
    expect(await screen.findByText('Next shift today 06:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Mara Lindqvist, .*Notifications are off/ })).toBeOnTheScreen();
  });

  test.each([
    ['Call', 'tel'],
    ['Text', 'sms'],
  ])('%s opens the %s: URL with one touch', async (action, scheme) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openTeamTab();

    await pressButton(`${action} Ben Okafor`);

    expect(openUrl).toHaveBeenLastCalledWith(`${scheme}:${team.ben.phone}`);
  });

  test('search narrows the list', async () => {
    await openTeamTab();

    await pasteText('Search the team', 'lindq');

    expect(screen.getByText('Mara Lindqvist')).toBeOnTheScreen();
    expect(screen.queryByText('Ben Okafor')).toBeNull();
  });

  test('members can be called after a launch without a connection', async () => {
    const app = await openTeamTab();
    await app.setAirplaneMode(true);

    await app.restart();
    await app.navigate('Tabs', { screen: 'Team' });

    expect(await screen.findByRole('button', { name: 'Call Ben Okafor' })).toBeOnTheScreen();
  });

  test.each([20, 200])('renders 10 of %i further members', async (memberCount) => {
    const ben = await server.getDocument(`users/${team.ben.userId}`);
    await server.setDocuments(
      Array.from({ length: memberCount }, (_, index) => {
        const data = { ...ben, id: `${team.teamId}-${index}`, displayName: `Welder ${index}`, createdAt: new Date(0) };
        return { path: `users/${data.id}`, data };
      }),
    );

    await (await launchApp({ member: team.ana })).navigate('Tabs', { screen: 'Team' });

    await screen.findByText('Welder 0');
    expect(new Set(renderedTexts.listMatches(/^Welder \d+$/)).size).toBe(10);
  });

  test('a responder is not offered Add', async () => {
    await openTeamTab(team.mara);

    expect(screen.queryByRole('button', { name: 'Add member' })).toBeNull();
  });
});

describe('adding a member', () => {
  async function submitMember(email: string) {
    await openTeamTab();
    await pressButton('Add member');
    await pasteText('Name', 'Lena Vogt');
    await pasteText('Email address', email);
    await pressButton('Send invitation');
  }

  test('returns to the list, which shows the new member', async () => {
    await submitMember('lena@plant.example');

    expect(await screen.findByRole('button', { name: /^Lena Vogt, / })).toBeOnTheScreen();
  });

  test('keeps the form and explains an address that is taken', async () => {
    await submitMember(team.ben.email);

    expect(await screen.findByText('This address already has an account')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lena Vogt');
  });
});

describe('the member screen', () => {
  test('lists upcoming shifts', async () => {
    await team.addBensShift();

    await openBen();

    expect(await screen.findByText('Mon 22 Mar 06:00 – 14:00')).toBeOnTheScreen();
  });

  test('offers a responder no management', async () => {
    await openBen(team.mara);

    expect(screen.queryByText('Manage')).toBeNull();
  });

  test('a manager promotes a member', async () => {
    await openBen();

    await pressButton('Role');
    await chooseOption('Manager');

    await waitFor(async () =>
      expect(await server.getDocument(`users/${team.ben.userId}`)).toMatchObject({ role: 'manager' }),
    );
  });

  test('the last manager is told why their role is locked', async () => {
    await openTeamTab();

    await pressButton(/^Ana Keller, /);

    expect(await screen.findByText('Make someone else a manager first')).toBeOnTheScreen();
  });

  test('a manager removes a member after confirming', async () => {
    await openBen();

    await pressButton('Remove from team');
    await pressButton('Remove');

    expect(await screen.findByText('Ben Okafor is no longer in the team')).toBeOnTheScreen();
  });
});

test("removal signs the member's open app out", async () => {
  await openTeamTab(team.ben);

  await server.call(team.ana, removeMemberEndpoint, { params: { userId: team.ben.userId } });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('a manager renames the team and finds a time zone by its city', async () => {
  const app = await launchApp({ member: team.ana });
  await app.navigate('TeamSettings');

  await pasteText('Team name', 'Night crew');
  await pressButton('Time zone');
  await pasteText('Search by city or zone', 'são paulo');
  await chooseOption('Sao Paulo, America');
  await pressButton('Save');

  await screen.findByText('Team settings saved');
  expect(await server.call(team.ana, getTeamEndpoint)).toMatchObject({
    name: 'Night crew',
    timeZone: 'America/Sao_Paulo',
  });
});
