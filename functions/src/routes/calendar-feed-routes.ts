import {
  createCalendarFeedEndpoint,
  downloadCalendarEndpoint,
  getCalendarFeedEndpoint,
  revokeCalendarFeedEndpoint,
} from '@/domain/api/calendar-feed-endpoints';
import { createNotFoundError } from '../http/api-error';
import { implementRawRoute, implementRoute } from '../http/route';
import {
  createCalendarFeed,
  findFeedMember,
  getCalendarFeedUrl,
  revokeCalendarFeed,
} from '../services/reports/calendar-feeds';
import { renderCalendar } from '../services/reports/render-calendar';

export const calendarFeedRoutes = [
  implementRoute(getCalendarFeedEndpoint, async ({ context, caller }) => ({
    url: await getCalendarFeedUrl(context.db, context.config, caller.id),
  })),

  implementRoute(createCalendarFeedEndpoint, ({ context, transaction, caller }) => ({
    url: createCalendarFeed(transaction, context.config, caller.id),
  })),

  implementRoute(revokeCalendarFeedEndpoint, ({ transaction, caller }) => revokeCalendarFeed(transaction, caller.id)),

  implementRawRoute(downloadCalendarEndpoint, async ({ context, params, response }) => {
    const member = await findFeedMember(context.db, params.token);
    // 404 rather than 401, at which a calendar app would ask for a password.
    if (!member) throw createNotFoundError('calendar');
    response.type(downloadCalendarEndpoint.responseContentType).send(await renderCalendar(context, member));
  }),
];
