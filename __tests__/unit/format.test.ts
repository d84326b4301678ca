import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { formatList } from '@/domain/text';
import { formatDuration, formatTimer } from '@/lib/format/duration';
import { formatAge, formatDateTime, formatDay } from '@/lib/format/time';
import { getInitials } from '@/lib/format/words';

const NOW_MS = new Date(2027, 0, 11, 3, 12).getTime();

test.each([
  [-SECOND_MS, '0 s'],
  [48 * SECOND_MS, '48 s'],
  [MINUTE_MS, '1 min'],
  [2 * HOUR_MS, '2 h'],
  [37 * HOUR_MS + 12 * MINUTE_MS, '37 h 12 min'],
])('formats a duration of %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-SECOND_MS, '0:00'],
  [102 * SECOND_MS, '1:42'],
  [125 * MINUTE_MS, '2:05:00'],
])('formats a timer of %d ms as "%s"', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [18 * SECOND_MS, '18 s ago'],
  [59 * MINUTE_MS, '59 min ago'],
  [23 * HOUR_MS, '23 h ago'],
  [DAY_MS, 'yesterday'],
  [7 * DAY_MS, 'Mon 4 Jan'],
  [30 * DAY_MS, '12 Dec 2026'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});

test('names the day of a time only when it is not today', () => {
  expect(formatDateTime(NOW_MS - MINUTE_MS, NOW_MS)).toBe('03:11');
  expect(formatDateTime(NOW_MS - 4 * HOUR_MS, NOW_MS)).toBe('yesterday 23:12');
});

test('capitalizes a day that stands alone', () => {
  expect(formatDay(NOW_MS + DAY_MS, NOW_MS)).toBe('Tomorrow');
});

test.each([
  [[], ''],
  [['Ana'], 'Ana'],
  [['Ana', 'Ben', 'Mara'], 'Ana, Ben and Mara'],
])('joins %j as "%s"', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});

test.each([
  [' ana  maria keller ', 'AK'],
  ['Ben', 'B'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('abbreviates "%s" to "%s"', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
