import {
  correctSessionEndpoint,
  exportHoursEndpoint,
  getMemberHoursEndpoint,
  getResponseReportEndpoint,
  getTeamHoursEndpoint,
} from '@/domain/api/report-endpoints';
import { implementRawRoute, implementRoute } from '../http/route';
import { correctSession } from '../services/reports/correct-session';
import { getMemberHours, getReportedMember } from '../services/reports/member-hours';
import { createReportScope } from '../services/reports/report-scope';
import { getResponseReport } from '../services/reports/response-report';
import { exportTeamHours, getTeamHours } from '../services/reports/team-hours';
import { calendarFeedRoutes } from './calendar-feed-routes';

export const reportRoutes = [
  ...calendarFeedRoutes,

  implementRoute(getMemberHoursEndpoint, async ({ context, caller, params, query }) => {
    const member = await getReportedMember(context.db, caller, params.userId);
    return getMemberHours(await createReportScope(context, caller.teamId, query), member);
  }),

  implementRoute(getTeamHoursEndpoint, async ({ context, caller, query }) =>
    getTeamHours(await createReportScope(context, caller.teamId, query)),
  ),

  implementRawRoute(exportHoursEndpoint, async ({ context, caller, query, response }) => {
    const csv = await exportTeamHours(await createReportScope(context, caller.teamId, query));
    response.type(exportHoursEndpoint.responseContentType).send(csv);
  }),

  implementRoute(correctSessionEndpoint, ({ transaction, caller, params, body }) =>
    correctSession(transaction, caller, params.sessionId, body),
  ),

  implementRoute(getResponseReportEndpoint, async ({ context, caller, query }) =>
    getResponseReport(await createReportScope(context, caller.teamId, query)),
  ),
];
