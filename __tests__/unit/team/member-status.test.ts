import type { Member } from '@/domain/member';
import { createShift, type ShiftTier } from '@/domain/shift';
import { describeOffDuty, describeOnDuty } from '@/lib/team/member-status';

const toTime = (time: string) => new Date(`2027-03-${time}:00+09:00`);
const BEN: Pick<Member, 'id' | 'role' | 'onDutySince'> = {
  id: 'ben',
  role: 'responder',
  onDutySince: toTime('22T01:40'),
};

/** It is Monday 03:00 in Tokyo, and still Sunday in UTC. */
function createSchedule(...periods: [start: string, end: string, tier?: ShiftTier][]) {
  return {
    now: toTime('22T03:00'),
    zone: { timeZone: 'Asia/Tokyo', initialOffsetMinutes: 540, transitions: [] },
    shifts: periods.map(([start, end, tier = 'primary']) =>
      createShift({ id: start, teamId: 'team', userId: 'ben', start: toTime(start), end: toTime(end), tier }),
    ),
  };
}

test('on duty by the switch shows its start', () => {
  expect(describeOnDuty(BEN, createSchedule())).toBe('since 01:40');
});

test('on duty by consecutive shifts shows the end of the last', () => {
  expect(describeOnDuty(BEN, createSchedule(['21T22:00', '22T06:00'], ['22T06:00', '22T14:00']))).toBe('until 14:00');
});

test.each([
  ['22T14:00', 'primary', 'Next shift today 14:00'],
  ['23T01:00', 'primary', 'Next shift tomorrow 01:00'],
  ['25T08:00', 'primary', 'Next shift Thu 08:00'],
  ['30T08:00', 'primary', 'Next shift Tue 30 Mar 08:00'],
  ['22T14:00', 'backup', 'Backup from today 14:00'],
  ['22T01:00', 'backup', 'Backup until Wed 31 Mar 08:00'],
] as const)('off duty with a shift from %s (%s) reads "%s" in team time', (start, tier, expectedText) => {
  expect(describeOffDuty(BEN, createSchedule([start, '31T08:00', tier]))).toBe(expectedText);
});

test("a manager's line starts with the role", () => {
  expect(describeOffDuty({ ...BEN, role: 'manager' }, createSchedule(['22T14:00', '22T22:00']))).toBe(
    'Manager · today 14:00',
  );
});
