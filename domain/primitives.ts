import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Safe as one segment of a URL or of a Firestore path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'This is not a valid id');

/** Leaves room for date arithmetic, since Firestore stores only the years 1 to 9999. */
const SUPPORTED_YEAR_PATTERN = /^(19|2)/;

/** An ISO 8601 time with an offset, as the API accepts it. */
export const isoDateTimeSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Use a time such as 2027-03-22T08:00:00Z' })
  .regex(SUPPORTED_YEAR_PATTERN, 'Use a time in the years 1900 to 2999')
  .transform((text) => new Date(text));

const timestampSchema = z
  .custom<{ toDate(): Date }>((value) => typeof value === 'object' && value !== null && 'toDate' in value)
  .transform((timestamp) => timestamp.toDate());

/** A stored or returned time: a Firestore Timestamp, an ISO 8601 string (API, AsyncStorage) or a Date. */
export const dateTimeSchema = z.union([timestampSchema, z.date(), isoDateTimeSchema]);

export function createNameSchema(maxLength: number) {
  return z.string('Enter a name').trim().min(1, 'Enter a name').max(maxLength, `Use at most ${maxLength} characters`);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address such as ana@example.com'));
