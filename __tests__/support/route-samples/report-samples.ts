import {
  createCalendarFeedEndpoint,
  downloadCalendarEndpoint,
  getCalendarFeedEndpoint,
  revokeCalendarFeedEndpoint,
} from '@/domain/api/calendar-feed-endpoints';
import {
  correctSessionEndpoint,
  exportHoursEndpoint,
  getMemberHoursEndpoint,
  getResponseReportEndpoint,
  getTeamHoursEndpoint,
} from '@/domain/api/report-endpoints';
import { getDutySessionsCollection, getSessionMinutes } from '@/domain/duty-session';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { generateId, generateSecret } from '@/functions/src/identifiers';
import { arrangeAlert } from './alert-samples';
import { arrangeShift } from './duty-samples';
import { addDaysFromNow, defineSample, type SampleFixture } from './route-sample';

async function arrangeFeedToken({ server, caller }: SampleFixture): Promise<string> {
  const { url } = await server.call(caller, createCalendarFeedEndpoint);
  return url.split('/').at(-2) ?? '';
}

function createLastMonthRange(fixture: SampleFixture) {
  return { from: addDaysFromNow(fixture, -30).slice(0, 10), to: addDaysFromNow(fixture, 0).slice(0, 10) };
}

/** Stores a past duty session of the caller. */
async function arrangeSession(fixture: SampleFixture) {
  const { id: userId, teamId } = fixture.caller;
  const [start, end] = [new Date(addDaysFromNow(fixture, -3)), new Date(addDaysFromNow(fixture, -2))];
  const minutes = getSessionMinutes(start, end);
  const session = { id: generateId(), teamId, userId, start, end, minutes, correction: null };
  await runTransaction(fixture.server.context, (transaction) =>
    transaction.create(getDutySessionsCollection(teamId), session),
  );
  return { sessionId: session.id };
}

export const reportSamples = [
  defineSample(getMemberHoursEndpoint, async (fixture) => {
    await arrangeSession(fixture);
    return { params: { userId: fixture.caller.id }, query: createLastMonthRange(fixture) };
  }),
  ...[getTeamHoursEndpoint, exportHoursEndpoint].map((endpoint) =>
    defineSample(endpoint, async (fixture) => {
      await arrangeSession(fixture);
      return { query: createLastMonthRange(fixture) };
    }),
  ),
  defineSample(correctSessionEndpoint, async (fixture) => ({
    params: await arrangeSession(fixture),
    body: { start: addDaysFromNow(fixture, -4), end: addDaysFromNow(fixture, -3), reason: 'Entered a day late' },
  })),
  defineSample(getResponseReportEndpoint, async (fixture) => {
    await arrangeAlert(fixture);
    return { query: createLastMonthRange(fixture) };
  }),

  ...[getCalendarFeedEndpoint, createCalendarFeedEndpoint, revokeCalendarFeedEndpoint].map((endpoint) =>
    defineSample(endpoint, async (fixture) => {
      await arrangeFeedToken(fixture);
      return {};
    }),
  ),
  defineSample(downloadCalendarEndpoint, async (fixture) => {
    await arrangeShift(fixture);
    const token = await arrangeFeedToken(fixture);
    return { params: { token }, withoutSecret: { params: { token: generateSecret() } } };
  }),
];
