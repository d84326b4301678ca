import fc from 'fast-check';
import { dateRangeSchema, getRangePeriod } from '@/domain/date-range';
import { getSessionMinutes } from '@/domain/duty-session';
import { calculateDailyHours, sumMinutes, sumMinutesByUnit } from '@/domain/hours';
import type { Period } from '@/domain/period';
import { DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { addCalendarDays } from '@/domain/zone';
import { getZone } from '@/functions/src/services/duty/time-zone';

const REFERENCE_TIME = new Date('2027-06-01');
const berlin = getZone('Europe/Berlin', REFERENCE_TIME);

/** Takes UTC times in 2027, such as "03-22T08:00:00". */
const createPeriod = (start: string, end: string): Period => ({
  start: new Date(`2027-${start}Z`),
  end: new Date(`2027-${end}Z`),
});

function calculateBerlinDays(from: string, to: string, sessions: Period[], shifts: Period[] = []) {
  return calculateDailyHours(berlin, { from: `2027-${from}`, to: `2027-${to}` }, { sessions, shifts });
}

describe('daily hours', () => {
  test('lose no minute when a session with odd seconds crosses midnight', () => {
    const days = calculateBerlinDays('01-11', '01-12', [createPeriod('01-11T22:58:20', '01-11T23:01:40')]);

    expect(days.map(({ sessionMinutes }) => sessionMinutes)).toEqual([2, 1]);
  });

  test('round each session down to whole minutes', () => {
    const sessions = [
      createPeriod('01-11T09:00:50', '01-11T09:01:40'),
      createPeriod('01-11T10:00:00', '01-11T10:02:59'),
    ];

    expect(sumMinutes(calculateBerlinDays('01-11', '01-11', sessions)).sessionMinutes).toBe(2);
  });

  test.each([
    ['03-28', 23 * 60],
    ['10-31', 25 * 60],
  ])('give the clock change on %s its real length', (date, expectedMinutes) => {
    const [day] = calculateBerlinDays(date, date, [createPeriod('01-01T00:00:00', '12-31T00:00:00')]);

    expect(day?.sessionMinutes).toBe(expectedMinutes);
  });

  test('count time in both a session and a shift once in the union', () => {
    const sessions = [createPeriod('01-11T09:00:00', '01-11T12:00:00')];
    const shifts = [createPeriod('01-11T11:00:00', '01-11T13:00:00')];

    expect(calculateBerlinDays('01-11', '01-11', sessions, shifts)).toEqual([
      { date: '2027-01-11', sessionMinutes: 180, scheduledMinutes: 120, unionMinutes: 240 },
    ]);
  });

  test('count overlapping shifts once', () => {
    const shifts = [createPeriod('01-11T08:00:00', '01-11T12:00:00'), createPeriod('01-11T10:00:00', '01-11T13:00:00')];

    expect(sumMinutes(calculateBerlinDays('01-11', '01-11', [], shifts)).scheduledMinutes).toBe(300);
  });

  test('group into weeks from Monday, clipped to the range', () => {
    const weeks = sumMinutesByUnit(calculateBerlinDays('01-01', '01-12', []), 'week');

    expect(weeks.map(({ from, to }) => `${from} ${to}`)).toEqual([
      '2027-01-01 2027-01-03',
      '2027-01-04 2027-01-10',
      '2027-01-11 2027-01-12',
    ]);
  });
});

describe('in any time zone', () => {
  const PROPERTY_OPTIONS = { seed: 20270331, numRuns: 150 };
  // Among them: quarter-hour offsets, a half-hour clock change, and clock changes at midnight.
  const zones = [
    'UTC',
    'Europe/Berlin',
    'America/New_York',
    'America/Santiago',
    'America/Havana',
    'Africa/Cairo',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ].map((timeZone) => getZone(timeZone, REFERENCE_TIME));
  const durationMs = fc.integer({ min: 0, max: 3 * DAY_MS });
  const intervals = fc.array(fc.record({ gapMs: durationMs, lengthMs: durationMs }), { maxLength: 10 });

  function layOutPeriods(rangeStart: Date, items: { gapMs: number; lengthMs: number }[]): Period[] {
    let endMs = rangeStart.getTime();
    return items.map(({ gapMs, lengthMs }) => {
      const startMs = endMs + gapMs;
      endMs = startMs + lengthMs;
      return { start: new Date(startMs), end: new Date(endMs) };
    });
  }

  /** A range of 62 days, with sessions and shifts of arbitrary milliseconds that lie inside it. */
  const timesheets = fc
    .tuple(fc.constantFrom(...zones), fc.integer({ min: 0, max: 365 }), intervals, intervals)
    .map(([zone, dayIndex, sessionIntervals, shiftIntervals]) => {
      const from = addCalendarDays('2027-01-01', dayIndex);
      const range = { from, to: addCalendarDays(from, 61) };
      const { start } = getRangePeriod(zone, range);
      const periods = {
        sessions: layOutPeriods(start, sessionIntervals),
        shifts: layOutPeriods(start, shiftIntervals),
      };
      return { zone, range, periods, days: calculateDailyHours(zone, range, periods) };
    });

  test("daily, weekly and monthly totals all equal the sum of the sessions' own minutes", () => {
    const property = fc.property(timesheets, ({ periods, days }) => {
      const total = sumMinutes(days);
      const expectedMinutes = periods.sessions.reduce((sum, { start, end }) => sum + getSessionMinutes(start, end), 0);

      expect(total.sessionMinutes).toBe(expectedMinutes);
      expect(sumMinutes(sumMinutesByUnit(days, 'week'))).toEqual(total);
      expect(sumMinutes(sumMinutesByUnit(days, 'month'))).toEqual(total);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a week or month has the same totals when it is requested alone', () => {
    const property = fc.property(timesheets, ({ zone, periods, days }) => {
      for (const group of [...sumMinutesByUnit(days, 'week'), ...sumMinutesByUnit(days, 'month')]) {
        expect(group).toMatchObject(sumMinutes(calculateDailyHours(zone, group, periods)));
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("a day's union is a whole number between the larger part and the sum of both", () => {
    const property = fc.property(timesheets, ({ days }) =>
      days.every(
        ({ sessionMinutes, scheduledMinutes, unionMinutes }) =>
          Number.isInteger(unionMinutes) &&
          unionMinutes >= Math.max(sessionMinutes, scheduledMinutes) &&
          unionMinutes <= sessionMinutes + scheduledMinutes,
      ),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a minute is counted on the date that Intl gives it', () => {
    const minuteIndex = fc.integer({ min: 0, max: 365 * 24 * 60 });
    const property = fc.property(fc.constantFrom(...zones), minuteIndex, (zone, index) => {
      const start = new Date(Date.parse('2027-01-01') + index * MINUTE_MS);
      const date = start.toLocaleDateString('sv-SE', { timeZone: zone.timeZone });
      const sessions = [{ start, end: new Date(start.getTime() + MINUTE_MS) }];

      expect(calculateDailyHours(zone, { from: date, to: date }, { sessions, shifts: [] })).toMatchObject([
        { sessionMinutes: 1 },
      ]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a date range', () => {
  test('may cover a leap year', () => {
    expect(dateRangeSchema.safeParse({ from: '2028-01-01', to: '2028-12-31' }).success).toBe(true);
  });

  test.each([
    ['2027-03-02', '2027-03-01', 'to', 'The last day must not be before the first'],
    ['2027-01-01', '2028-01-02', 'to', 'A report covers at most 366 days'],
    ['2027-02-30', '2027-03-01', 'from', 'Use a date such as 2027-03-22'],
    ['0000-01-01', '2027-03-01', 'from', 'Choose a date in the years 2000 to 2999'],
  ])('from %s to %s has one error, at %s', (from, to, field, message) => {
    expect(dateRangeSchema.safeParse({ from, to }).error?.issues).toMatchObject([{ path: [field], message }]);
  });
});
