import { z } from 'zod';
import { defineCollection } from './collections';
import { dateSchema } from './date-range';
import { periodSchema } from './period';
import { createNameSchema, dateTimeSchema, idSchema } from './primitives';
import { shiftTierSchema } from './shift';

export const MAX_INTERVAL_DAYS = 30;
export const MAX_DAILY_SHIFT_COUNT = 3;
const MAX_NAME_LENGTH = 60;
const MAX_MEMBER_COUNT = 100;
const MINUTES_PER_DAY = 24 * 60;

const timeOfDaySchema = z
  .string('Use a time such as 08:00')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 08:00');
const intervalMessage = `Enter 1 to ${MAX_INTERVAL_DAYS} days`;
const weekdayMessage = 'Use 1 for Monday to 7 for Sunday';

/** An `end` that is not after `start` is on the next day. */
const dailyShiftSchema = z.object({ start: timeOfDaySchema, end: timeOfDaySchema });
export type DailyShift = z.infer<typeof dailyShiftSchema>;

function countMinutesUntil(from: string, to: string): number {
  const getMinuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return (getMinuteOfDay(to) - getMinuteOfDay(from) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function hasOverlap(dailyHours: readonly DailyShift[]): boolean {
  return dailyHours.some((shift) => {
    const durationMinutes = countMinutesUntil(shift.start, shift.end) || MINUTES_PER_DAY;
    return dailyHours.some((other) => other !== shift && countMinutesUntil(shift.start, other.start) < durationMinutes);
  });
}

const rotationFieldsSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  /** In the order of their turns. */
  userIds: z.array(idSchema).min(1, 'Choose at least one member').max(MAX_MEMBER_COUNT),
  startDate: dateSchema,
  handoffTime: timeOfDaySchema,
  intervalDays: z.int(intervalMessage).min(1, intervalMessage).max(MAX_INTERVAL_DAYS, intervalMessage),
  /** The days on which shifts start. Null means every day. */
  weekdays: z
    .array(z.int(weekdayMessage).min(1, weekdayMessage).max(7, weekdayMessage))
    .min(1, 'Choose at least one day')
    .max(7)
    .nullable()
    .default(null),
  /** The shifts of one day, each for the next member in order. Null means around the clock. */
  dailyHours: z
    .array(dailyShiftSchema)
    .min(1, 'Add at least one shift')
    .max(MAX_DAILY_SHIFT_COUNT, `A day has at most ${MAX_DAILY_SHIFT_COUNT} shifts`)
    .refine((dailyHours) => !hasOverlap(dailyHours), 'These shifts overlap')
    .nullable()
    .default(null),
  tier: shiftTierSchema.default('primary'),
});
export type RotationFields = z.infer<typeof rotationFieldsSchema>;

export const rotationInputSchema = rotationFieldsSchema
  .extend({
    /** Lets a client state the zone that it assumes. It must be the team's. */
    timeZone: z.string().optional(),
  })
  .refine(({ userIds, dailyHours }) => userIds.length === 0 || userIds.length >= (dailyHours?.length ?? 1), {
    path: ['userIds'],
    error: 'Choose at least one member for each shift of the day',
  });
export type RotationInput = z.infer<typeof rotationInputSchema>;

export const rotationSchema = rotationFieldsSchema.extend({
  id: z.string(),
  teamId: z.string(),
  /** Every shift that starts before this time is stored. */
  generatedUntil: dateTimeSchema,
  /** The times of shifts that a manager edited or deleted. The rotation does not fill them again. */
  excludedPeriods: z.array(periodSchema),
});
export type Rotation = z.infer<typeof rotationSchema>;

export const getRotationsCollection = (teamId: string) => defineCollection(`teams/${teamId}/rotations`, rotationSchema);
