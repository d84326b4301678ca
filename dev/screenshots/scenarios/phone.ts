import type { Page } from 'playwright-core';
import { registerDeviceEndpoint } from '@/domain/api/device-endpoints';
import type { PushReadiness } from '@/lib/services/push-service';
import type { Scenario, ScenarioContext } from '../scenario';

const press = (page: Page, name: string | RegExp) => page.getByLabel(name, { exact: true }).last().click();

function setReadiness(changes: Partial<PushReadiness>) {
  return ({ page }: ScenarioContext) =>
    page.evaluate((readiness) => devControls.services.push.setReadiness(readiness), changes);
}

async function addOtherPhones({ server, member }: ScenarioContext) {
  const credential = await server.signIn(member);
  const phones = [
    { name: "Ana's iPhone", platform: 'ios', pushToken: `token-${member.id}` },
    { name: 'Workshop spare Galaxy XCover 7 with the cracked screen', platform: 'android', pushToken: null },
  ] as const;
  for (const [index, body] of phones.entries()) {
    await server.call(credential, registerDeviceEndpoint, { params: { deviceId: `other-${index}` }, body });
  }
}

async function sendTestAlert({ navigate, page }: ScenarioContext) {
  await navigate('Readiness');
  await page
    .getByText(/is registered|was removed/)
    .last()
    .waitFor();
  await press(page, 'Send me a test alert');
  await page.getByLabel('Finish test').waitFor();
}

const openReadiness = ({ navigate }: ScenarioContext) => navigate('Readiness');
const openDevices = ({ navigate }: ScenarioContext) => navigate('Devices');

async function removeThisPhone({ navigate, page }: ScenarioContext) {
  await navigate('Devices');
  await page.getByText('This phone', { exact: true }).waitFor();
  await page
    .getByLabel(/^Remove /)
    .first()
    .click();
  await press(page, 'Remove');
  await page.getByText('This phone was removed').last().waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'banner-introduction', team: 'empty', prepare: setReadiness({ permission: 'undetermined' }) },
  { name: 'banner-denied', team: 'empty', notifications: 'denied' },

  { name: 'readiness', run: openReadiness },
  { name: 'readiness-denied', team: 'empty', notifications: 'denied', run: openReadiness },
  {
    name: 'readiness-limited',
    prepare: setReadiness({ criticalAlerts: 'denied', mutedSeverities: ['info', 'major'] }),
    run: openReadiness,
  },
  {
    name: 'readiness-test-arrived',
    team: 'empty',
    run: async (context) => {
      await sendTestAlert(context);
      const pushes = context.server.sends.flatMap((send) => (send.channel === 'push' ? [send.payload] : []));
      await context.page.evaluate((push) => push && devControls.services.push.emit(push), pushes.at(-1));
    },
  },
  {
    name: 'readiness-test-timeout',
    team: 'empty',
    run: async (context) => {
      await sendTestAlert(context);
      await context.page.getByText('The test alert has not arrived').waitFor({ timeout: 20_000 });
    },
  },
  { name: 'readiness-test-failed', team: 'empty', notifications: 'denied', run: sendTestAlert },
  {
    name: 'readiness-loading',
    prepare: ({ page }) =>
      page.evaluate(() => {
        devControls.services.push.getReadiness = () => new Promise(() => undefined);
      }),
    run: openReadiness,
  },
  {
    name: 'readiness-error',
    prepare: ({ page }) =>
      page.evaluate(() => {
        devControls.services.push.getReadiness = () => Promise.reject(new Error('notification settings unavailable'));
      }),
    run: openReadiness,
  },

  { name: 'sounds', run: ({ navigate }) => navigate('Sounds') },
  {
    name: 'sounds-playing',
    run: async ({ navigate, page }) => {
      await navigate('Sounds');
      await press(page, 'Play Siren');
      await page.waitForFunction(() => [...document.querySelectorAll('video')].some((video) => video.currentTime > 0));
    },
  },
  {
    name: 'sounds-offline',
    run: async ({ navigate, goOffline, page }) => {
      await navigate('Sounds');
      await goOffline();
      await press(page, 'Klaxon');
    },
  },

  { name: 'devices', team: 'empty', prepare: addOtherPhones, run: openDevices },
  { name: 'devices-only-this', team: 'empty', run: openDevices },
  {
    name: 'devices-offline',
    team: 'empty',
    prepare: addOtherPhones,
    run: async (context) => {
      await openDevices(context);
      await context.goOffline();
    },
  },
  { name: 'devices-loading', prepare: ({ stallFirestore }) => stallFirestore('devices'), run: openDevices },
  { name: 'devices-revoked', team: 'empty', run: removeThisPhone },
  {
    name: 'devices-remove',
    team: 'empty',
    prepare: addOtherPhones,
    run: async (context) => {
      await openDevices(context);
      await press(context.page, "Remove Ana's iPhone");
    },
  },
];
