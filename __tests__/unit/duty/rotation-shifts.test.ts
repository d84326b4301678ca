import fc from 'fast-check';
import { compareByStart, mergePeriods } from '@/domain/period';
import { DAY_MS, HOUR_MS } from '@/domain/primitives';
import { type Rotation, rotationInputSchema } from '@/domain/rotation';
import { reassignShift, type Shift, truncateShift } from '@/domain/shift';
import { generateId } from '@/functions/src/identifiers';
import { replanRotationShifts } from '@/functions/src/services/duty/rotation-shifts';

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 50 };
const CREATED_AT = new Date('2027-03-10');
const getTime = (hourCount: number) => new Date(CREATED_AT.getTime() + hourCount * HOUR_MS);

const plans = fc.record({
  timeZone: fc.constantFrom('Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe'),
  userIds: fc.shuffledSubarray(['a', 'b', 'c'], { minLength: 1 }),
  handoffTime: fc.constantFrom('00:00', '02:30', '08:00'),
  intervalDays: fc.integer({ min: 1, max: 30 }),
  tier: fc.constantFrom('primary', 'backup'),
});

/** A continuous rotation with a swap, before and after an edit at `editedAt` that may change its time zone too. */
const edits = fc
  .tuple(plans, plans, fc.nat(30 * 24), fc.nat(30 * 24), fc.integer({ min: 1, max: 200 }))
  .map(([oldPlan, newPlan, editHour, swapHour, swapHourCount]) => {
    function applyPlan({ timeZone, ...fields }: typeof oldPlan, shifts: Shift[], time: Date) {
      const rotation: Rotation = {
        ...rotationInputSchema.parse({ ...fields, name: 'On call', startDate: '2027-03-01' }),
        id: 'rotation',
        teamId: 'team',
        generatedUntil: new Date(CREATED_AT.getTime() + 60 * DAY_MS),
        excludedPeriods: [],
      };
      return replanRotationShifts(rotation, timeZone, shifts, time).sort(compareByStart);
    }
    const editedAt = getTime(editHour);
    const swapPeriod = { start: getTime(swapHour), end: getTime(swapHour + swapHourCount) };
    const oldShifts = applyPlan(oldPlan, [], CREATED_AT)
      .flatMap((shift) => reassignShift(shift, swapPeriod, 'cover', generateId))
      .sort(compareByStart);
    return { editedAt, swapPeriod, oldShifts, newShifts: applyPlan(newPlan, oldShifts, editedAt) };
  });

test('an edit leaves no gap or overlap', () => {
  fc.assert(
    fc.property(edits, ({ newShifts }) => {
      const endTimes = newShifts.map(({ end }) => end);

      expect(newShifts.map(({ start }) => start)).toEqual([CREATED_AT, ...endTimes.slice(0, -1)]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an edit keeps the past', () => {
  fc.assert(
    fc.property(edits, ({ editedAt, oldShifts, newShifts }) => {
      const getPast = (shifts: Shift[]) => shifts.flatMap((shift) => truncateShift(shift, editedAt));

      expect(getPast(newShifts)).toEqual(getPast(oldShifts));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an edit keeps a swap', () => {
  fc.assert(
    fc.property(edits, ({ swapPeriod, newShifts }) => {
      expect(mergePeriods(newShifts.filter(({ userId }) => userId === 'cover'))).toEqual([swapPeriod]);
    }),
    PROPERTY_OPTIONS,
  );
});
