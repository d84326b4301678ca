import fc from 'fast-check';
import { getDurationMs } from '@/domain/period';
import { DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { rotationInputSchema } from '@/domain/rotation';
import { planShifts, removeFromTurnOrder } from '@/functions/src/services/duty/plan-shifts';

const THREE_SHIFTS = [
  { start: '06:00', end: '14:00' },
  { start: '14:00', end: '22:00' },
  { start: '22:00', end: '06:00' },
];

const DEFAULT_FIELDS = {
  name: 'On call',
  userIds: ['a', 'b', 'c'],
  startDate: '2027-03-22',
  handoffTime: '08:00',
  intervalDays: 7,
};

function planDays(timeZone: string, fields: object, from: string, dayCount: number) {
  const start = new Date(from);
  const range = { start, end: new Date(start.getTime() + dayCount * DAY_MS) };
  return planShifts(rotationInputSchema.parse({ ...DEFAULT_FIELDS, ...fields }), timeZone, range);
}

const getMinutes = (shifts: ReturnType<typeof planShifts>) => shifts.map((shift) => getDurationMs(shift) / MINUTE_MS);
const describeShifts = (shifts: ReturnType<typeof planShifts>) =>
  shifts.map(
    ({ userId, start, end }) => `${userId} ${start.toISOString().slice(5, 16)} ${end.toISOString().slice(5, 16)}`,
  );

describe('across a change of clocks', () => {
  test.each([
    ['2027-03-23', 10_020],
    ['2027-10-26', 10_140],
  ])('the Berlin week around %s lasts %d minutes', (date, expectedMinutes) => {
    expect(getMinutes(planDays('Europe/Berlin', {}, date, 1))).toEqual([expectedMinutes]);
  });

  test.each([
    ['2027-10-29T12:00Z', '2027-10-29T07:30Z'],
    ['2027-11-01T12:00Z', '2027-11-01T08:30Z'],
  ])('the daily London handoff before %s stays at 08:30 local time', (time, expectedStart) => {
    const [shift] = planDays('Europe/London', { handoffTime: '08:30', intervalDays: 1 }, time, 1);

    expect(shift?.start).toEqual(new Date(expectedStart));
  });

  test.each([
    ['2027-03-27', 420],
    ['2027-10-30', 540],
  ])('the Berlin night from %s lasts %d minutes', (date, expectedMinutes) => {
    const fields = { dailyHours: [{ start: '22:00', end: '06:00' }] };

    expect(getMinutes(planDays('Europe/Berlin', fields, `${date}T12:00Z`, 1))).toEqual([expectedMinutes]);
  });

  test('a handoff time that occurs twice hands off once, at its first instant', () => {
    const shifts = planDays('Europe/Berlin', { handoffTime: '02:30', intervalDays: 1 }, '2027-10-30T12:00Z', 1);

    expect(describeShifts(shifts)).toEqual(['a 10-30T00:30 10-31T00:30', 'b 10-31T00:30 11-01T01:30']);
  });

  test('a handoff time that is skipped moves forward by the skipped hour', () => {
    const shifts = planDays('Europe/Berlin', { handoffTime: '02:30', intervalDays: 1 }, '2027-03-27T12:00Z', 1);

    expect(shifts[1]?.start).toEqual(new Date('2027-03-28T01:30Z'));
  });
});

test('members take turns in order, from the start date', () => {
  expect(describeShifts(planDays('UTC', {}, '2027-03-01', 43))).toEqual([
    'a 03-22T08:00 03-29T08:00',
    'b 03-29T08:00 04-05T08:00',
    'c 04-05T08:00 04-12T08:00',
    'a 04-12T08:00 04-19T08:00',
  ]);
});

test.each([
  ['2027-03-22T06:59Z', ['a', 'b', 'd']],
  ['2027-04-12T05:59Z', ['a', 'b', 'd']],
  ['2027-04-12T06:00Z', ['d', 'a', 'b']],
])('removing c from a Berlin rotation of four at %s gives the order %j', (time, expectedUserIds) => {
  const rotation = rotationInputSchema.parse({ ...DEFAULT_FIELDS, userIds: ['a', 'b', 'c', 'd'] });

  expect(removeFromTurnOrder(rotation, 'Europe/Berlin', 'c', new Date(time))).toEqual(expectedUserIds);
});

test('a weekend is one shift', () => {
  expect(describeShifts(planDays('UTC', { weekdays: [6, 7] }, '2027-03-22', 14))).toEqual([
    'a 03-27T08:00 03-29T08:00',
    'b 04-03T08:00 04-05T08:00',
  ]);
});

test('a night belongs to the weekday on which it starts', () => {
  const fields = { weekdays: [5], dailyHours: [{ start: '22:00', end: '06:00' }] };

  expect(describeShifts(planDays('UTC', fields, '2027-03-22', 7))).toEqual(['a 03-26T22:00 03-27T06:00']);
});

test('in a three-shift plant everyone moves up one shift after a turn', () => {
  const fields = { handoffTime: '06:00', dailyHours: THREE_SHIFTS };

  const shifts = planDays('UTC', fields, '2027-03-28T06:00Z', 2);

  expect(shifts.map(({ userId }) => userId)).toEqual(['a', 'b', 'c', 'b', 'c', 'a']);
});

test('a continuous rotation has no gap or overlap in any time zone', () => {
  const timeZones = fc.oneof(
    fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Africa/Casablanca', 'Pacific/Chatham'),
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  );
  const rotations = fc.record({
    // The hours around 02:00 are the ones that a change of clocks skips or repeats.
    handoffTime: fc.constantFrom('00:00', '00:30', '01:30', '02:00', '02:15', '02:30', '03:00', '08:00', '23:30'),
    intervalDays: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 30 })),
    dailyHours: fc.constantFrom(null, null, null, THREE_SHIFTS),
  });

  fc.assert(
    fc.property(timeZones, rotations, (timeZone, fields) => {
      const shifts = planDays(timeZone, fields, '2027-04-01', 366);
      const startTimesMs = shifts.map(({ start }) => start.getTime());
      const endTimesMs = shifts.map(({ end }) => end.getTime());

      expect(startTimesMs.slice(1)).toEqual(endTimesMs.slice(0, -1));
      expect(startTimesMs[0]).toBeLessThanOrEqual(Date.parse('2027-04-01'));
      expect(endTimesMs.at(-1)).toBeGreaterThanOrEqual(Date.parse('2028-04-01'));
    }),
    { seed: 20270322, numRuns: 100 },
  );
});
