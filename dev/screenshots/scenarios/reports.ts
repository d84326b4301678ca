import { subHours } from 'date-fns';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { createCalendarFeedEndpoint } from '@/domain/api/calendar-feed-endpoints';
import { membersCollection } from '@/domain/collections';
import { getDutySessionsCollection, getSessionMinutes } from '@/domain/duty-session';
import { runTransaction } from '@/functions/src/db/run-transaction';

type Step = (context: ScenarioContext) => Promise<unknown>;

function showScreen(name: 'Hours' | 'ResponseReport' | 'CalendarFeed', ...steps: Step[]): Step {
  return async (context) => {
    await context.navigate(name);
    for (const step of steps) await step(context);
  };
}

function press(label: string | RegExp): Step {
  return ({ page }) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click();
}

const scrollDown: Step = ({ scrollToEnd }) => scrollToEnd();
const disconnect: Step = ({ goOffline }) => goOffline();
const pressSession = press(/^\w{3} \d+ \w{3} \d\d:\d\d – /);

const createFeed: Step = async ({ server, member }) =>
  server.call(await server.signIn(member), createCalendarFeedEndpoint);

/** A long name, and a year of daily sessions of which the latest has a correction. */
const addYearOfSessions: Step = ({ server, member: { id: userId, teamId } }) =>
  runTransaction(server.context, (transaction) => {
    transaction.update(membersCollection, userId, { displayName: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff' });
    for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
      const end = subHours(transaction.now, 24 * dayIndex + 1);
      const start = subHours(end, 6.2 + (dayIndex % 5));
      const correction = {
        correctedBy: userId,
        correctedAt: transaction.now,
        reason: 'Forgot to go off duty after the boiler inspection, confirmed against the gate log.',
        originalStart: start,
        originalEnd: transaction.now,
      };
      transaction.create(getDutySessionsCollection(teamId), {
        id: `session-${dayIndex}`,
        teamId,
        userId,
        start,
        end,
        minutes: getSessionMinutes(start, end),
        correction: dayIndex === 0 ? correction : null,
      });
    }
  });

const showYear: Step = ({ navigate, member, server }) => {
  const getDate = (ageHours: number) => subHours(server.clock.now(), ageHours).toISOString().slice(0, 10);
  return navigate('Hours', { userId: member.id, rangeChoice: { from: getDate(364 * 24), to: getDate(0) } });
};

const refuseRange: Step = ({ page }) =>
  page.route(/reports\/response/, (route) =>
    route.fulfill({
      status: 422,
      json: {
        error: { code: 'range_too_large', message: 'These days have more than 50,000 alerts. Choose fewer days.' },
      },
    }),
  );

export const scenarios: Scenario[] = [
  { name: 'card', run: ({ openTab, scrollToEnd }) => openTab('Duty').then(scrollToEnd) },
  {
    name: 'card-error',
    prepare: ({ failApi }) => failApi('/hours'),
    run: ({ openTab, scrollToEnd }) => openTab('Duty').then(scrollToEnd),
  },
  { name: 'hours', run: showScreen('Hours') },
  { name: 'hours-end', role: 'responder', run: showScreen('Hours', scrollDown) },
  { name: 'hours-empty', team: 'empty', role: 'responder', run: showScreen('Hours') },
  { name: 'hours-loading', prepare: ({ stallApi }) => stallApi('/hours'), run: showScreen('Hours') },
  { name: 'hours-error', prepare: ({ failApi }) => failApi('/hours'), run: showScreen('Hours') },
  { name: 'hours-offline', run: showScreen('Hours', disconnect) },
  { name: 'hours-year', team: 'empty', prepare: addYearOfSessions, run: showYear },
  { name: 'hours-team', run: showScreen('Hours', press('Everyone')) },
  {
    name: 'hours-team-long-text',
    team: 'empty',
    prepare: addYearOfSessions,
    run: showScreen('Hours', press('Everyone'), scrollDown),
  },
  { name: 'range-presets', run: showScreen('Hours', press('Period')) },
  { name: 'range-custom', run: showScreen('Hours', press('Period'), press('Choose dates')) },
  { name: 'correction-running', run: showScreen('Hours', press(/^From /)) },
  {
    name: 'correction-invalid',
    team: 'empty',
    prepare: addYearOfSessions,
    run: async (context) => {
      await context.navigate('SessionCorrection', { sessionId: 'session-0' });
      await press('Save correction')(context);
    },
  },
  { name: 'correction', run: showScreen('Hours', pressSession) },
  { name: 'response', run: showScreen('ResponseReport') },
  { name: 'response-end', run: showScreen('ResponseReport', scrollDown) },
  { name: 'response-empty', team: 'empty', run: showScreen('ResponseReport') },
  { name: 'response-too-large', prepare: refuseRange, run: showScreen('ResponseReport') },
  { name: 'response-responder', role: 'responder', run: showScreen('ResponseReport') },
  { name: 'feed-off', run: showScreen('CalendarFeed') },
  { name: 'feed-on', team: 'empty', prepare: createFeed, run: showScreen('CalendarFeed') },
  {
    name: 'feed-revoke',
    team: 'empty',
    prepare: createFeed,
    run: showScreen('CalendarFeed', press('Turn off the feed')),
  },
  { name: 'feed-error', prepare: ({ failApi }) => failApi('/calendar-feed'), run: showScreen('CalendarFeed') },
];
