import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { MINUTE_MS } from '@/domain/primitives';
import { getWeekStartDate, getZoneInstant } from '@/domain/zone';
import { formatZoneName, formatZonePeriod, formatZoneTime } from '@/domain/zone-format';
import { getZone, timeZoneSchema } from '@/functions/src/services/duty/time-zone';

const NOW = new Date('2027-03-12T17:00Z');

test('a shift after a change of clocks is shown with the offset of its own day', () => {
  expect(formatZoneTime(getZone('America/New_York', NOW), new Date('2027-03-15T13:00Z'))).toBe('09:00');
});

test("the phone's offset table resolves wall times around a change of clocks as Temporal does", () => {
  const timeZones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'America/Havana',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
  );

  fc.assert(
    fc.property(timeZones, fc.nat(19), fc.integer({ min: -12, max: 12 }), (timeZone, index, quarterHourCount) => {
      const zone = getZone(timeZone, NOW);
      const { epochMs = 0, offsetMinutes = 0 } = zone.transitions[index % zone.transitions.length] ?? {};
      const wallTime = new Date(epochMs + (offsetMinutes + quarterHourCount * 15) * MINUTE_MS)
        .toISOString()
        .slice(0, 16);
      const expectedMs = Temporal.PlainDateTime.from(wallTime).toZonedDateTime(timeZone).epochMilliseconds;

      expect(getZoneInstant(zone, wallTime.slice(0, 10), wallTime.slice(11)).getTime()).toBe(expectedMs);
    }),
    { seed: 20271031, numRuns: 200 },
  );
});

test.each([
  ['2027-03-13T05:00Z', 'Fri 12 Mar 22:00 – 06:00'],
  ['2027-03-15T07:00Z', 'Fri 12 Mar 22:00 – Mon 15 Mar 08:00'],
])('a period that ends at %s reads "%s"', (end, expectedText) => {
  const period = { start: new Date('2027-03-12T21:00Z'), end: new Date(end) };

  expect(formatZonePeriod(getZone('Europe/Berlin', NOW), period)).toBe(expectedText);
});

test('a zone is named after its city', () => {
  expect(formatZoneName('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStartDate('2027-03-14')).toBe('2027-03-08');
});

test('a time zone is accepted in any letter case', () => {
  expect(timeZoneSchema.parse(' europe/berlin ')).toBe('Europe/Berlin');
});

test.each(['Europe/Atlantis', '+01:00', '', '2027-03-12T00:00Z'])('"%s" is not a time zone', (name) => {
  expect(timeZoneSchema.safeParse(name).error?.issues[0]?.message).toBe('Use a time zone such as Europe/Berlin');
});
