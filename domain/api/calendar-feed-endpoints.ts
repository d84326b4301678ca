import { z } from 'zod';
import { defineEndpoint } from './endpoint';

const feedEndpoint = { path: '/me/calendar-feed', access: 'member', requiresSignIn: true } as const;

export const getCalendarFeedEndpoint = defineEndpoint({
  ...feedEndpoint,
  method: 'GET',
  summary: "Get the URL of the caller's calendar feed, or null if it is off",
  status: 200,
  response: z.object({ url: z.string().nullable() }),
});

export const createCalendarFeedEndpoint = defineEndpoint({
  ...feedEndpoint,
  method: 'POST',
  summary: "Give the caller's calendar feed a new URL, which revokes the previous one",
  returnsSecret: true,
  status: 201,
  response: z.object({ url: z.string() }),
});

export const revokeCalendarFeedEndpoint = defineEndpoint({
  ...feedEndpoint,
  method: 'DELETE',
  summary: "Revoke the caller's calendar feed",
  status: 204,
});

export const downloadCalendarEndpoint = defineEndpoint({
  method: 'GET',
  path: '/calendars/{token}/shifts.ics',
  summary: "Get a member's shifts in iCalendar format",
  access: 'public',
  status: 200,
  responseContentType: 'text/calendar',
});
