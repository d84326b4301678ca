import { createScheduleTeam, type ScheduleTeam } from '@/__tests__/support/duty/schedule-driver';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { deleteShiftEndpoint } from '@/domain/api/shift-endpoints';

const server = setUpTestServer();
let team: ScheduleTeam;

beforeEach(async () => {
  team = await createScheduleTeam(server);
});

describe('a gap', () => {
  const takeGapNotices = () => team.takeNotices(/Gap/);

  test('three days ahead is reported to the managers once', async () => {
    await team.addShift(team.ben, '03-22 00:00', '03-25 06:00');
    await team.addShift(team.mara, '03-25 14:00', '04-20 00:00');

    await team.advanceTo('03-23 00:00');
    expect(takeGapNotices()).toEqual(['Ana: Gap in the schedule: Nobody covers Thu 25 Mar 06:00 – 14:00.']);

    await team.advanceTo('03-28 00:00');
    expect(takeGapNotices()).toEqual([]);
  });

  test('in the past is not reported', async () => {
    await team.addShift(team.ben, '03-18 00:00', '03-19 00:00');
    await team.addShift(team.mara, '03-20 00:00', '04-20 00:00');

    await team.advanceTo('03-24 00:00');

    expect(takeGapNotices()).toEqual([]);
  });

  test('that the manager fills within minutes is not reported', async () => {
    await team.addShift(team.ben, '03-22 00:00', '03-23 00:00');
    await team.advanceTo('03-22 00:05');
    await team.addShift(team.mara, '03-23 00:00', '04-20 00:00');

    await team.advanceTo('03-24 00:00');

    expect(takeGapNotices()).toEqual([]);
  });

  test('is not reported to a team without primary shifts', async () => {
    await team.addShift(team.ben, '03-22 00:00', '03-23 00:00', 'backup');

    await team.advanceTo('03-24 00:00');

    expect(takeGapNotices()).toEqual([]);
  });

  test('at the end of the schedule is reported', async () => {
    await team.addShift(team.ben, '03-22 00:00', '03-30 08:00');

    await team.advanceTo('03-28 00:00');

    expect(takeGapNotices()).toEqual(['Ana: Gap in the schedule: Nobody is scheduled from Tue 30 Mar 08:00.']);
  });

  test('on every day of a nights-only team causes one notice in a week', async () => {
    await team.addRotation({ dailyHours: [{ start: '22:00', end: '06:00' }] });

    await team.advanceTo('03-29 00:00');

    expect(takeGapNotices()).toEqual([
      'Ana: Gap in the schedule: Nobody covers Tue 23 Mar 06:00 – 22:00, and 12 later gaps.',
    ]);
  });
});

describe('a shift reminder', () => {
  const takeReminders = () => team.takeNotices(/starts at/);

  test("is sent an hour ahead, in the team's time zone", async () => {
    team = await createScheduleTeam(server, { timeZone: 'Europe/Berlin' });
    await team.addShift(team.ben, '03-22 07:00', '03-22 15:00');

    await team.advanceTo('03-22 05:59');
    expect(takeReminders()).toEqual([]);

    await team.advanceTo('03-22 06:00');
    expect(takeReminders()).toEqual(['Ben: Your shift starts at 08:00: Mon 22 Mar 08:00 – 16:00, Berlin time']);
  });

  test('is sent for each shift of a rotation', async () => {
    await team.addRotation({ intervalDays: 1 });

    await team.advanceTo('03-24 12:00');

    expect(takeReminders().map((reminder) => reminder.split(':')[0])).toEqual(['Ana', 'Ben', 'Mara']);
  });

  test('is not repeated when the schedule changes', async () => {
    await team.addShift(team.ben, '03-22 00:30', '03-22 08:00');
    await server.runDueTasks();

    await team.addShift(team.mara, '03-23 08:00', '03-23 16:00');
    await team.advanceTo('03-22 01:00');

    expect(takeReminders()).toHaveLength(1);
  });

  test('is not sent for a deleted shift', async () => {
    const { id: shiftId } = await team.addShift(team.ben, '03-22 08:00', '03-22 16:00');
    await server.runDueTasks();
    await server.call(team.ana, deleteShiftEndpoint, { params: { shiftId } });

    await team.advanceTo('03-22 09:00');

    expect(takeReminders()).toEqual([]);
  });

  test('is not sent to a member whose previous shift runs until then', async () => {
    await team.addShift(team.ben, '03-21 22:00', '03-22 06:00');
    await team.addShift(team.ben, '03-22 06:00', '03-22 14:00');

    await team.advanceTo('03-22 07:00');

    expect(takeReminders()).toEqual([]);
  });
});
