// Usage: npm run screenshots -- [filter...] [--light] [--dark] [--narrow]
//        npm run screenshots -- --metro    keeps a Metro running, which makes later runs fast
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { getFirestoreHost } from '@/__tests__/support/test-project';
import { TestServer } from '@/__tests__/support/test-server';
import { launchChromium, openPhonePage } from '@/dev/preview/chromium';
import { acquireMetro, shareMetro } from '@/dev/preview/metro';
import { startPageServer } from '@/dev/preview/page-server';
import { type Lifecycle, runWithLifecycle } from '@/dev/stack/lifecycle';
import { findFreePorts, LOOPBACK_ADDRESS } from '@/dev/stack/ports';
import { checkPrerequisites } from '@/dev/stack/prerequisites';
import { StartupError } from '@/dev/stack/startup-error';
import { captureScenario } from './capture-scenario';
import { loadScenarios } from './load-scenarios';
import { createPageControls } from './page-controls';
import { seedScenarioData } from './scenario-data';

const flag = { type: 'boolean' } as const;
const { values: flags, positionals: filters } = parseArgs({
  options: { light: flag, dark: flag, narrow: flag, metro: flag },
  allowPositionals: true,
});

/** Uses the emulators that the environment names, and otherwise starts its own on free ports. */
async function startTestServer(lifecycle: Lifecycle): Promise<TestServer> {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    checkPrerequisites();
    const { startStack } = await import('@/dev/stack/start-stack');
    const ports = await findFreePorts();
    await startStack(lifecycle, { ports, publicAddress: LOOPBACK_ADDRESS, dataDirectory: null, isInteractive: false });
  }
  const server = await new TestServer().start();
  lifecycle.defer(() => server.stop());
  return server;
}

async function keepMetroRunning(lifecycle: Lifecycle): Promise<void> {
  const metro = await shareMetro();
  lifecycle.defer(metro.stop);
  console.log('Metro is running for `npm run screenshots`. Stop it with Ctrl+C.');
  await once(lifecycle.signal, 'abort');
}

async function takeScreenshots(lifecycle: Lifecycle): Promise<void> {
  const scenarios = await loadScenarios(filters);
  if (scenarios.length === 0) throw new StartupError(`No scenario matches: ${filters.join(', ')}`);

  const browser = await launchChromium();
  lifecycle.defer(() => browser.close());
  const metro = await acquireMetro();
  lifecycle.defer(metro.stop);
  const server = await startTestServer(lifecycle);
  const pageServer = await startPageServer(metro, {
    apiUrl: server.apiUrl,
    projectId: server.projectId,
    firestoreHost: getFirestoreHost(),
    authHost: process.env.FIREBASE_AUTH_EMULATOR_HOST ?? '',
  });
  lifecycle.defer(pageServer.stop);
  // Media URLs must be on the page's origin too.
  server.context.config.apiUrl = `${pageServer.url}/v1`;
  const prepareData = await seedScenarioData(server);

  const options = {
    pageUrl: pageServer.url,
    colorSchemes: (['light', 'dark'] as const).filter((scheme) => flags[scheme] || !(flags.light || flags.dark)),
    suffix: flags.narrow ? '.narrow' : '',
  };
  for (const scenario of scenarios) {
    lifecycle.signal.throwIfAborted();
    const page = await openPhonePage(browser, flags.narrow ? 'narrow' : 'regular');
    const data = await prepareData(scenario);
    const context = { ...createPageControls(page, server.apiUrl), ...data, server };
    const problems = await captureScenario(scenario, context, options);
    await page.close();
    console.log(problems.length === 0 ? 'ok    ' : 'FAILED', [scenario.name, ...problems].join('\n  '));
    if (problems.length > 0) process.exitCode = 1;
  }
}

void runWithLifecycle(flags.metro ? keepMetroRunning : takeScreenshots);
