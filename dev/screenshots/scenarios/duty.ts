import { addHours } from 'date-fns';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { setDutyEndpoint } from '@/domain/api/duty-endpoints';
import { createRotationEndpoint } from '@/domain/api/rotation-endpoints';
import { createShiftEndpoint } from '@/domain/api/shift-endpoints';
import { requestSwapEndpoint } from '@/domain/api/swap-endpoints';
import { membersCollection } from '@/domain/collections';
import { runTransaction } from '@/functions/src/db/run-transaction';

const press = ({ page }: ScenarioContext, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

function showDuty(run?: (context: ScenarioContext) => Promise<unknown>): Scenario['run'] {
  return async (context) => {
    await context.openTab('Duty');
    await run?.(context);
  };
}

const pressSwitch = showDuty(({ page }) => page.getByRole('switch', { name: 'Duty', exact: true }).click());

function showShiftAction(action: string, run?: (context: ScenarioContext) => Promise<unknown>): Scenario['run'] {
  return showDuty(async (context) => {
    await press(context, 'Next week');
    await press(context, /^You, /);
    await press(context, action);
    await run?.(context);
  });
}

async function requestCover({ server, demo }: ScenarioContext) {
  const { ana, tomas } = demo.members;
  const start = addHours(server.clock.now(), 50);
  const body = { userId: tomas.id, start: start.toISOString(), end: addHours(start, 8).toISOString() };
  const shift = await server.call(await server.signIn({ userId: ana.id }), createShiftEndpoint, { body });
  await server.call(await server.signIn({ userId: tomas.id }), requestSwapEndpoint, {
    body: { shiftId: shift.id, note: 'Dentist in the morning, and it cannot be moved.' },
  });
}

async function addLongNames({ server, member }: ScenarioContext) {
  const displayName = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff';
  await runTransaction(server.context, (transaction) =>
    transaction.update(membersCollection, member.id, { displayName }),
  );
  const name = 'Boiler house, cold store and loading dock on-call weeks';
  await server.call(await server.signIn(member), createRotationEndpoint, {
    body: { name, userIds: [member.id], startDate: '2026-01-05', handoffTime: '08:00', intervalDays: 7 },
  });
}

const goOnDuty = async ({ server, member }: ScenarioContext) =>
  server.call(await server.signIn(member), setDutyEndpoint, { body: { onDuty: true } });

export const scenarios: Scenario[] = [
  { name: 'tab', run: showDuty() },
  { name: 'tab-end', run: showDuty(({ scrollToEnd }) => scrollToEnd()) },
  { name: 'tab-empty', team: 'empty', run: showDuty() },
  { name: 'tab-long-text', team: 'empty', prepare: addLongNames, run: showDuty() },
  { name: 'tab-offline', role: 'responder', run: showDuty(({ goOffline }) => goOffline()) },
  { name: 'tab-loading', prepare: ({ stallApi }) => stallApi('/schedule/time-zone'), run: showDuty() },
  { name: 'tab-error', prepare: ({ failApi }) => failApi('/schedule/time-zone'), run: showDuty() },
  { name: 'cover-wanted', team: 'fresh-demo', prepare: requestCover, run: showDuty() },
  { name: 'go-off', run: pressSwitch },
  { name: 'go-off-last', team: 'empty', prepare: goOnDuty, run: pressSwitch },
  { name: 'phone-not-ready', team: 'empty', notifications: 'denied', run: pressSwitch },
  { name: 'shift-actions', run: showDuty((context) => press(context, /^You, /)) },
  {
    name: 'shift-new-invalid',
    run: showDuty(async (context) => {
      await press(context, 'Add shift');
      await press(context, 'Save shift');
    }),
  },
  { name: 'shift-edit', run: showShiftAction('Edit or delete') },
  { name: 'shift-missing', run: ({ navigate }) => navigate('ShiftEditor', { shiftId: 'deleted' }) },
  { name: 'override', run: showShiftAction('Give to someone else') },
  { name: 'cover-request', run: showShiftAction('Ask for cover', ({ page }) => page.getByLabel('Part of it').click()) },
  { name: 'rotations', run: ({ navigate }) => navigate('Rotations') },
  { name: 'rotations-empty', team: 'empty', run: ({ navigate }) => navigate('Rotations') },
  { name: 'rotation-new', run: ({ navigate }) => navigate('NewRotation') },
  { name: 'rotation-responder', role: 'responder', run: ({ navigate }) => navigate('NewRotation') },
  {
    name: 'rotation-three-shifts',
    run: async ({ navigate, page }) => {
      await navigate('NewRotation');
      await page.getByLabel('Three shifts').click();
      await page.getByLabel('Days per turn', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'rotation-preview',
    run: async (context) => {
      await context.navigate('Rotations');
      await press(context, /^Plant shift, /);
      await context.scrollToEnd();
    },
  },
];
