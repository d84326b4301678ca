import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { teamsCollection } from '@/domain/collections';
import type { Zone } from '@/domain/zone';
import type { Transaction } from '../../db/transaction';

const ZONE_RANGE = { years: 5 };
const NANOSECONDS_PER_MINUTE = 60e9;
const TIME_ZONE_MESSAGE = 'Use a time zone such as Europe/Berlin';

/** Accepts an IANA name in any letter case, and returns its usual spelling. A fixed offset is not a name. */
export const timeZoneSchema = z
  .string(TIME_ZONE_MESSAGE)
  .trim()
  .regex(/^[A-Za-z][\w/+-]*$/, TIME_ZONE_MESSAGE)
  .transform((name, context) => {
    try {
      return new Temporal.ZonedDateTime(0n, name).timeZoneId;
    } catch {
      context.addIssue({ code: 'custom', message: TIME_ZONE_MESSAGE });
      return z.NEVER;
    }
  });

/** Returns the offsets of `timeZone` within ZONE_RANGE before and after `now`. */
export function getZone(timeZone: string, now: Date): Zone {
  const zonedNow = Temporal.Instant.fromEpochMilliseconds(now.getTime()).toZonedDateTimeISO(timeZone);
  const rangeStart = zonedNow.subtract(ZONE_RANGE);
  const rangeEndMs = zonedNow.add(ZONE_RANGE).epochMilliseconds;
  const transitions: Zone['transitions'] = [];
  let transition = rangeStart.getTimeZoneTransition('next');
  while (transition && transition.epochMilliseconds < rangeEndMs) {
    const offsetMinutes = transition.offsetNanoseconds / NANOSECONDS_PER_MINUTE;
    transitions.push({ epochMs: transition.epochMilliseconds, offsetMinutes });
    transition = transition.getTimeZoneTransition('next');
  }
  return { timeZone, initialOffsetMinutes: rangeStart.offsetNanoseconds / NANOSECONDS_PER_MINUTE, transitions };
}

export async function getTeamZone(transaction: Transaction, teamId: string): Promise<Zone> {
  const { timeZone } = await transaction.getRequired(teamsCollection, teamId);
  return getZone(timeZone, transaction.now);
}
