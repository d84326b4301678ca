import path from 'node:path';
import type { Browser } from 'playwright-core';
import { sendVoicemail } from '@/__tests__/support/inbound/send-voicemail';
import { getFirestoreHost } from '@/__tests__/support/test-project';
import { TestServer } from '@/__tests__/support/test-server';
import { launchChromium, openPhonePage } from '@/dev/preview/chromium';
import { acquireMetro, type Metro } from '@/dev/preview/metro';
import { startPageServer } from '@/dev/preview/page-server';
import { ROOT_DIRECTORY } from '@/dev/stack/paths';

/** Metro's first build, without a cache, on two busy cores. */
const BUILD_TIMEOUT_MS = 480_000;
const FLOW_TIMEOUT_MS = 180_000;
const STEP_TIMEOUT_MS = 60_000;
/** 18 seconds long. */
const MP3_PATH = path.join(ROOT_DIRECTORY, 'dev/seed/burner-alarm.mp3');

const server = new TestServer();
let metro: Metro | undefined;
let pageServer: Awaited<ReturnType<typeof startPageServer>>;
let browser: Browser;

beforeAll(async () => {
  await server.start();
  browser = await launchChromium();
  metro = await acquireMetro();
  pageServer = await startPageServer(metro, {
    apiUrl: server.apiUrl,
    projectId: server.projectId,
    firestoreHost: getFirestoreHost(),
    authHost: process.env.FIREBASE_AUTH_EMULATOR_HOST ?? '',
  });
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await metro?.stop();
  await browser?.close();
  pageServer?.stop();
  await server.stop();
});

test(
  'check 8: Chromium decodes the mp3 of an email, and the seek bar moves',
  async () => {
    const team = await server.createTeam();
    await sendVoicemail(server.context, team.inboundEmail, 'Voicemail', MP3_PATH);
    const page = await openPhonePage(browser, 'regular');
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    await page.goto(pageServer.url);
    await page.waitForFunction(() => 'devControls' in globalThis);
    await page.evaluate((userId) => devControls.signInAs(userId), team.members[0].userId);
    await page.getByLabel(/^Voicemail,/).click();
    await page.getByText('0:00 / 0:18').waitFor();

    await page.getByRole('button', { name: 'Play audio' }).click();

    await page.getByText(/^0:(0[2-9]|1\d) \/ 0:18$/).waitFor();
    expect(await page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime)).toBeGreaterThan(2);
  },
  FLOW_TIMEOUT_MS,
);
