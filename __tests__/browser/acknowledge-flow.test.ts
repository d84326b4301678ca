import { setTimeout as sleep } from 'node:timers/promises';
import type { Browser } from 'playwright-core';
import { callApi, createTeam, getSends, getStatus, postWebhook } from '@/__tests__/dev-stack/stack-client';
import { launchChromium, openPhonePage } from '@/dev/preview/chromium';
import { acquireMetro, type Metro } from '@/dev/preview/metro';
import { startPageServer } from '@/dev/preview/page-server';

/** Metro's first build, without a cache, on two busy cores. */
const BUILD_TIMEOUT_MS = 480_000;
const FLOW_TIMEOUT_MS = 180_000;
const STEP_TIMEOUT_MS = 60_000;

let metro: Metro | undefined;
let pageServer: Awaited<ReturnType<typeof startPageServer>>;
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
  metro = await acquireMetro();
  pageServer = await startPageServer(metro, await getStatus());
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await metro?.stop();
  await browser?.close();
  pageServer?.stop();
});

async function waitForSignInCode(teamId: string): Promise<string> {
  const deadlineMs = Date.now() + STEP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const mail = (await getSends({ teamId })).find(({ channel }) => channel === 'mail');
    const code = JSON.stringify(mail?.payload ?? '').match(/\b\d{6}\b/)?.[0];
    if (code) return code;
    await sleep(200);
  }
  throw new Error(`no mail with a sign-in code was sent: teamId=${teamId}`);
}

test(
  'a member signs in with the emailed code, sees a webhook alert and acknowledges it',
  async () => {
    const team = await createTeam({ memberCount: 1, onDutyCount: 1 });
    const [member] = team.members;
    const page = await openPhonePage(browser, 'regular');
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await page.goto(pageServer.url);
    await page.getByRole('textbox', { name: 'Email address' }).fill(member?.email ?? '');
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByRole('textbox', { name: 'Code' }).fill(await waitForSignInCode(team.teamId));
    await page.getByText('No alerts').waitFor();

    const alertId = await postWebhook(team, { title: 'Boiler 2 flame failure', severity: 'critical' });
    await page.getByText('Boiler 2 flame failure').waitFor();
    const acknowledgement = page.waitForResponse((response) => response.url().endsWith('/acknowledge'));
    await page.getByRole('button', { name: /^Acknowledge\b/ }).click();
    await acknowledgement;

    expect(await callApi(team, 'GET', `/alerts/${alertId}`)).toMatchObject({
      status: 'acknowledged',
      ackBy: member?.userId,
    });
    expect(pageErrors).toEqual([]);
  },
  FLOW_TIMEOUT_MS,
);
