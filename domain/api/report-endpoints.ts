import { z } from 'zod';
import { dateRangeSchema } from '@/domain/date-range';
import { dutySessionSchema } from '@/domain/duty-session';
import { dayHoursSchema, minuteTotalsSchema, rangeHoursSchema } from '@/domain/hours';
import { isoDateTimeSchema } from '@/domain/primitives';
import { responseReportSchema } from '@/domain/response-report';
import { defineEndpoint } from './endpoint';
import { END_BEFORE_START_ISSUE, hasOrderedBounds } from './shift-endpoints';

const MAX_REASON_LENGTH = 500;
const REASON_MESSAGE = 'Say why you are correcting this session';

const memberHoursSchema = z.object({
  total: minuteTotalsSchema,
  days: z.array(dayHoursSchema),
  weeks: z.array(rangeHoursSchema),
  months: z.array(rangeHoursSchema),
  /** The sessions that overlap the range, unclipped, newest first. */
  sessions: z.array(dutySessionSchema),
});
export type MemberHours = z.infer<typeof memberHoursSchema>;

const teamHoursSchema = z.object({
  total: minuteTotalsSchema,
  /** By name. A removed member is listed only with time in the range. */
  members: z.array(minuteTotalsSchema.extend({ userId: z.string() })),
});
export type TeamHours = z.infer<typeof teamHoursSchema>;

const correctionInputSchema = z
  .object({
    start: isoDateTimeSchema,
    end: isoDateTimeSchema,
    reason: z
      .string(REASON_MESSAGE)
      .trim()
      .min(1, REASON_MESSAGE)
      .max(MAX_REASON_LENGTH, `Use at most ${MAX_REASON_LENGTH} characters`),
  })
  .refine(hasOrderedBounds, END_BEFORE_START_ISSUE);
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

export const getMemberHoursEndpoint = defineEndpoint({
  method: 'GET',
  path: '/members/{userId}/hours',
  summary: "Get a member's duty minutes per day, week and month; another member's need the manager role",
  access: 'member',
  query: dateRangeSchema,
  status: 200,
  response: memberHoursSchema,
});

export const getTeamHoursEndpoint = defineEndpoint({
  method: 'GET',
  path: '/reports/hours',
  summary: "Get every member's duty minutes in a range of dates",
  access: 'manager',
  query: dateRangeSchema,
  status: 200,
  response: teamHoursSchema,
});

export const exportHoursEndpoint = defineEndpoint({
  method: 'GET',
  path: '/reports/hours.csv',
  summary: 'Export duty minutes as CSV, with one row per member and day',
  access: 'manager',
  query: dateRangeSchema,
  status: 200,
  responseContentType: 'text/csv',
});

export const correctSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/duty-sessions/{sessionId}/corrections',
  summary: "Correct a duty session's times; correcting a running session takes its member off duty",
  access: 'manager',
  body: correctionInputSchema,
  status: 200,
  response: dutySessionSchema,
});

export const getResponseReportEndpoint = defineEndpoint({
  method: 'GET',
  path: '/reports/response',
  summary: 'Get response statistics for the alerts created in a range of dates',
  access: 'manager',
  query: dateRangeSchema,
  status: 200,
  response: responseReportSchema,
});
