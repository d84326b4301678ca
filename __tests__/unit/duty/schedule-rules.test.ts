import { mergePeriods, subtractPeriods } from '@/domain/period';
import { HOUR_MS } from '@/domain/primitives';
import { rotationInputSchema } from '@/domain/rotation';
import { createShift, findGaps, reassignShift, type Shift } from '@/domain/shift';
import { getDutyStatus } from '@/lib/duty/duty-status';

const getTime = (hour: number) => new Date(Date.parse('2027-03-22') + hour * HOUR_MS);
const createPeriod = (startHour: number, endHour: number) => ({ start: getTime(startHour), end: getTime(endHour) });
const createTestShift = (userId: string, startHour: number, endHour: number, fields: Partial<Shift> = {}) =>
  createShift({ id: 'shift', teamId: 'team', userId, ...createPeriod(startHour, endHour), ...fields });

describe('periods', () => {
  test('that touch or overlap are merged', () => {
    const periods = [createPeriod(8, 9), createPeriod(1, 4), createPeriod(2, 3), createPeriod(4, 6)];

    expect(mergePeriods(periods)).toEqual([createPeriod(1, 6), createPeriod(8, 9)]);
  });

  test('leave the uncovered parts when subtracted', () => {
    const remainders = subtractPeriods(createPeriod(2, 10), [createPeriod(0, 3), createPeriod(5, 6)]);

    expect(remainders).toEqual([createPeriod(3, 5), createPeriod(6, 10)]);
  });
});

describe('a gap', () => {
  const day = createPeriod(0, 24);

  test('is not filled by a backup shift', () => {
    const shifts = [createTestShift('Ana', 0, 12), createTestShift('Ben', 12, 24, { tier: 'backup' })];

    expect(findGaps(shifts, day, getTime(0))).toEqual([createPeriod(12, 24)]);
  });

  test('counts only from now on', () => {
    expect(findGaps([createTestShift('Ana', 12, 24)], day, getTime(9))).toEqual([createPeriod(9, 12)]);
  });

  test('is the whole range when a rotation has no shift left in it', () => {
    expect(findGaps([], day, getTime(0), { hasRotation: true })).toEqual([day]);
  });

  test('does not exist without a schedule', () => {
    expect(findGaps([], day, getTime(0))).toEqual([]);
  });
});

describe('a covered shift that is reassigned', () => {
  const coveredShift = createTestShift('Ben', 8, 16, { originalUserId: 'Ana' });

  test('still names its first member', () => {
    expect(reassignShift(coveredShift, coveredShift, 'Mara', () => 'new')).toMatchObject([
      { userId: 'Mara', originalUserId: 'Ana' },
    ]);
  });

  test('is no longer a cover when it returns to that member', () => {
    expect(reassignShift(coveredShift, coveredShift, 'Ana', () => 'new')).toMatchObject([
      { userId: 'Ana', originalUserId: null },
    ]);
  });
});

describe('a rotation', () => {
  const fields = { name: 'Plant', userIds: ['a', 'b'], startDate: '2027-03-22', handoffTime: '06:00', intervalDays: 7 };
  const night = { start: '22:00', end: '06:00' };

  test.each([
    ['dailyHours', { dailyHours: [night, { start: '05:00', end: '14:00' }] }],
    ['userIds', { userIds: ['a'], dailyHours: [night, { start: '06:00', end: '14:00' }] }],
    ['weekdays', { weekdays: [] }],
    ['startDate', { startDate: '2027-02-30' }],
    ['startDate', { startDate: '9999-12-31' }],
    ['handoffTime', { handoffTime: '24:00' }],
    ['intervalDays', { intervalDays: 0 }],
  ])('is refused at %s for %j', (expectedField, invalidFields) => {
    const { error } = rotationInputSchema.safeParse({ ...fields, ...invalidFields });

    expect(error?.issues.map(({ path }) => path.join('.'))).toEqual([expectedField]);
  });
});

describe('the duty status', () => {
  const getStatus = (shifts: Shift[], onDutySince: Date | null = null) =>
    getDutyStatus({
      member: { id: 'Ana', onDutySince },
      shifts,
      loadedUntil: getTime(100),
      zone: { timeZone: 'UTC', initialOffsetMinutes: 0, transitions: [] },
      now: getTime(10),
      getShiftName: () => 'Early shift',
      getFirstName: (userId) => userId,
    });

  test("joins a member's consecutive shifts, and names who is next", () => {
    const shifts = [createTestShift('Ana', 8, 12), createTestShift('Ana', 12, 16), createTestShift('Ben', 16, 24)];

    expect(getStatus(shifts)).toEqual({
      description: 'Early shift until 16:00 · Ben is next',
      progress: 0.25,
      elapsedMs: 2 * HOUR_MS,
    });
  });

  test("names the current shift's own end when the member's shifts continue beyond what is loaded", () => {
    const shifts = [createTestShift('Ana', 8, 16), createTestShift('Ana', 16, 120)];

    expect(getStatus(shifts).description).toBe('Early shift until 16:00');
  });

  test('names the session and the next shift outside a shift', () => {
    expect(getStatus([createTestShift('Ana', 54, 62)], getTime(9)).description).toBe(
      'Since 09:00 · Next shift Wed 06:00',
    );
  });

  test('counts no time on duty during a backup shift', () => {
    const shifts = [createTestShift('Ana', 8, 16, { tier: 'backup' })];

    expect(getStatus(shifts)).toEqual({ description: 'Backup until 16:00', progress: null, elapsedMs: null });
  });
});
