import { listRangeDates } from '@/domain/date-range';
import { createRangeBars } from '@/lib/reports/range-bars';
import { resolveRange } from '@/lib/reports/range-presets';
import { formatDateRange, formatMedian, formatShare } from '@/lib/reports/report-text';

test.each([
  ['last7Days', '2026-12-31', '2027-01-06'],
  ['last30Days', '2026-12-08', '2027-01-06'],
  ['thisWeek', '2027-01-04', '2027-01-06'],
  ['thisMonth', '2027-01-01', '2027-01-06'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-01-06'],
] as const)('on 6 January the preset %s runs from %s to %s', (preset, from, to) => {
  expect(resolveRange(preset, '2027-01-06')).toEqual({ from, to });
});

test.each([
  ['2027-01-11', '2027-01-11', '11 Jan 2027'],
  ['2027-01-05', '2027-01-11', '5 – 11 Jan 2027'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formats the range from %s to %s as %s', (from, to, expectedText) => {
  expect(formatDateRange({ from, to })).toBe(expectedText);
});

test('does not round a small share to zero', () => {
  expect([0, 0.001, 0.254].map(formatShare)).toEqual(['0%', '< 1%', '25%']);
});

test.each([
  ['2027-01-31', 'day', 31],
  ['2027-03-31', 'week', 14],
  ['2027-12-31', 'month', 12],
])('charts 1 January to %s with one bar per %s', (to, expectedUnit, expectedBarCount) => {
  const days = listRangeDates({ from: '2027-01-01', to }).map((date) => ({ date, value: 1 }));

  const { unit, bars } = createRangeBars(days, to, String);

  const barTotal = bars.reduce((sum, { value }) => sum + value, 0);
  expect([unit, bars.length, barTotal]).toEqual([expectedUnit, expectedBarCount, days.length]);
});

test.each([
  [null, 'None yet'],
  [48_000, '48 s'],
  [78_000, '1 min 18 s'],
  [120_000, '2 min'],
  [1_950_000, '32 min'],
])('formats a median of %s ms as %s', (durationMs, expectedText) => {
  expect(formatMedian(durationMs)).toBe(expectedText);
});
