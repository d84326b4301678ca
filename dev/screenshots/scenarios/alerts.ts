import type { Page } from 'playwright-core';
import { createQueuedAlertAction } from '@/__tests__/support/queued-alert';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import type { Alert } from '@/domain/alert';
import { getAlertsCollection } from '@/domain/collections';
import { HOUR_MS } from '@/domain/primitives';

type DemoAlertName = keyof ScenarioContext['demo']['alertIds'];

const LONG_ALERT: Partial<Alert> = {
  title: 'Hydraulikaggregat Presse 7: Öltemperatur seit mehr als zwanzig Minuten oberhalb des zulässigen Grenzwerts',
  text: `See https://grafana.example.com/d/hydraulics/press-7?from=now-6h&to=now for the trend. ${'The cooler fan runs, but the return line stays hot. '.repeat(12)}`,
  sourceName: 'Condition monitoring, hall 3, presses and hydraulics',
  params: Array.from({ length: 14 }, (_, index) => ({
    key: `labels.sensor_${index}`,
    value: 'press-7/return-line '.repeat(1 + (index % 3)),
  })),
};

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();
const findRow = (page: Page, title: string) => page.getByLabel(new RegExp(`^${title}`));

function updateAlert({ server, demo }: ScenarioContext, name: DemoAlertName, fields: Partial<Alert>) {
  return server.context.db.firestore
    .collection(getAlertsCollection(demo.teamId).path)
    .doc(demo.alertIds[name])
    .update(fields);
}

function markWarnings(context: ScenarioContext) {
  return Promise.all([
    updateAlert(context, 'boiler', { isUndeliverable: true }),
    updateAlert(context, 'coldStore', { suppressedUntil: new Date(Date.now() + HOUR_MS), nextEscalationAt: null }),
  ]);
}

/** Opening an open alert records a view, so those scenarios use their own team. */
function createDetailScenario(
  name: string,
  alertName: DemoAlertName,
  { run, ...options }: Partial<Scenario> = {},
): Scenario {
  return {
    name: `detail-${name}`,
    team: alertName === 'boiler' || alertName === 'coldStore' ? 'fresh-demo' : 'demo',
    ...options,
    async run(context) {
      await context.navigate('AlertDetail', { alertId: context.demo.alertIds[alertName] });
      await run?.(context);
    },
  };
}

async function queueAlert({ page, member, failApi }: ScenarioContext) {
  await failApi('/alerts');
  const item = { key: `user/${member.id}/outbox`, value: JSON.stringify([createQueuedAlertAction()]) };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
}

async function searchAlerts(page: Page, text: string) {
  await pressButton(page, 'Search and filter');
  await page.getByRole('searchbox').fill(text);
}

export const scenarios: Scenario[] = [
  { name: 'list' },
  { name: 'list-empty', team: 'empty', role: 'responder' },
  { name: 'list-loading', prepare: ({ stallFirestore }) => stallFirestore('alerts') },
  {
    name: 'list-error',
    prepare: ({ stallFirestore }) => stallFirestore('alerts'),
    run: ({ failFirestore }) => failFirestore(),
  },
  { name: 'list-search', run: ({ page }) => searchAlerts(page, 'line') },
  { name: 'list-no-match', run: ({ page }) => searchAlerts(page, 'turbine') },
  { name: 'list-queued-alert', prepare: queueAlert },
  { name: 'list-scrolled', run: ({ scrollToEnd }) => scrollToEnd() },
  { name: 'list-warnings', team: 'fresh-demo', prepare: markWarnings },
  { name: 'list-long-text', team: 'fresh-demo', prepare: (context) => updateAlert(context, 'boiler', LONG_ALERT) },
  {
    name: 'list-selection',
    async run({ page }) {
      await findRow(page, 'Cold store above').first().click({ delay: 700 });
      await findRow(page, 'Historian disk').first().click();
    },
  },
  {
    name: 'list-swipe',
    async run({ page }) {
      await findRow(page, 'Cold store above').first().hover();
      await page.mouse.down();
      const box = await findRow(page, 'Cold store above').first().boundingBox();
      if (box) await page.mouse.move(box.x + box.width - 20, box.y + box.height / 2, { steps: 10 });
    },
  },
  {
    name: 'list-offline',
    async run({ page, goOffline }) {
      await goOffline();
      await pressButton(page, 'Acknowledge Boiler 2 flame failure');
    },
  },

  createDetailScenario('open', 'boiler'),
  createDetailScenario('acknowledged', 'historian'),
  createDetailScenario('closed', 'filter'),
  createDetailScenario('activity', 'historian', { run: ({ scrollToEnd }) => scrollToEnd() }),
  createDetailScenario('undeliverable', 'boiler', { prepare: markWarnings }),
  createDetailScenario('maintenance', 'coldStore', { prepare: markWarnings }),
  createDetailScenario('exhausted', 'coldStore', {
    prepare: (context) => updateAlert(context, 'coldStore', { isEscalationExhausted: true, nextEscalationAt: null }),
  }),
  createDetailScenario('long-text', 'coldStore', {
    prepare: (context) => updateAlert(context, 'coldStore', LONG_ALERT),
  }),
  createDetailScenario('menu', 'historian', { run: ({ page }) => pressButton(page, 'More actions') }),
  createDetailScenario('close', 'historian', { run: ({ page }) => pressButton(page, 'Close') }),
  createDetailScenario('assign', 'historian', {
    async run({ page }) {
      await pressButton(page, 'More actions');
      await pressButton(page, 'Reassign');
    },
  }),
  createDetailScenario('note', 'historian', {
    async run({ page }) {
      await pressButton(page, 'Annotate');
      await pressButton(page, 'Add note');
    },
  }),
  createDetailScenario('queued-acknowledgement', 'coldStore', {
    async run({ page, goOffline }) {
      await goOffline();
      await pressButton(page, 'Acknowledge');
    },
  }),
  { name: 'detail-queued-alert', prepare: queueAlert, run: ({ page }) => findRow(page, 'Need help').click() },
  { name: 'detail-not-found', run: ({ navigate }) => navigate('AlertDetail', { alertId: 'unknown' }) },
  {
    name: 'detail-loading',
    async run({ navigate, stallFirestore }) {
      await stallFirestore('unknown');
      await navigate('AlertDetail', { alertId: 'unknown' });
    },
  },
  {
    name: 'detail-error',
    async run({ navigate, goOffline }) {
      await goOffline();
      await navigate('AlertDetail', { alertId: 'unknown' });
    },
  },
];
