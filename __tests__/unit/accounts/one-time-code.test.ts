import { extractCode } from '@/domain/one-time-code';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { getRequestDelayMs } from '@/functions/src/services/accounts/code-limits';

describe('extractCode', () => {
  test.each([
    '012345',
    ' 012345\n',
    '012 345',
    '012-345',
    '0 1 2 3 4 5',
    '\u202a012\u00a0345\u202c',
    '０１２３４５',
    '012345 is your Rousewell sign-in code. It works once, for 10 minutes.',
  ])('finds the code in %j', (text) => {
    expect(extractCode(text)).toBe('012345');
  });

  test.each(['', '01234', '0123456', 'no code'])('finds no code in %j', (text) => {
    expect(extractCode(text)).toBeNull();
  });
});

describe('getRequestDelayMs', () => {
  const now = new Date('2027-03-22T12:00:00Z');
  const getDelayAfter = (agesMs: number[]) =>
    getRequestDelayMs(
      agesMs.map((ageMs) => new Date(now.getTime() - ageMs)),
      now,
    );

  test('allows the first request at once', () => {
    expect(getDelayAfter([])).toBe(0);
  });

  test('keeps 30 seconds between requests', () => {
    expect(getDelayAfter([10 * SECOND_MS])).toBe(20 * SECOND_MS);
  });

  test('delays the sixth request of an hour until the first is an hour old', () => {
    expect(getDelayAfter([20, 4, 3, 2, 1].map((minutes) => minutes * MINUTE_MS))).toBe(40 * MINUTE_MS);
  });

  test('delays the eleventh request of a day until the first is a day old', () => {
    expect(getDelayAfter([10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map((hours) => hours * HOUR_MS))).toBe(DAY_MS - 10 * HOUR_MS);
  });
});
