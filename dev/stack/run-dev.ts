import { once } from 'node:events';
import { parseArgs } from 'node:util';
import type { DevData } from '@/dev/seed/seed-dev-data';
import { startExpo } from './expo';
import { runWithLifecycle } from './lifecycle';
import { DEV_DATA_DIRECTORY } from './paths';
import { checkPortsAreFree, DEFAULT_PORTS, EXPO_PORT, findLanAddress, LOOPBACK_ADDRESS } from './ports';
import { checkPrerequisites } from './prerequisites';
import { getConsoleUrl, type StackSettings } from './stack-settings';
import { startStack } from './start-stack';
import { StartupError } from './startup-error';

function parseOptions() {
  try {
    return parseArgs({ options: { app: { type: 'boolean' }, lan: { type: 'boolean' } } }).values;
  } catch {
    throw new StartupError('Usage: npm run dev [-- --lan], or npm run dev:server [-- --lan]');
  }
}

function formatInstructions(settings: StackSettings, { webhookUrl, logins }: DevData, hasApp: boolean): string {
  const phoneHint =
    settings.publicAddress === LOOPBACK_ADDRESS
      ? 'npm run dev -- --lan'
      : `exp://${settings.publicAddress}:${EXPO_PORT} in Expo Go`;
  const appHint = hasApp ? `http://localhost:${EXPO_PORT} (on a phone: ${phoneHint})` : 'npm run dev';
  return `
Rousewell is ready.

  Open the app    ${appHint}
  Sign in as      ${logins[0]?.email}
  Read the code   ${getConsoleUrl(settings)} (the dev console, with more logins and every send)
  Send an alert

    curl ${webhookUrl} \\
      -H 'Content-Type: application/json' \\
      -d '{"title": "Pump 4 stopped", "severity": "critical"}'

Ctrl-C stops everything and saves the data. \`npm run dev:reset\` deletes it.
`;
}

void runWithLifecycle(async (lifecycle) => {
  const { app: hasApp = false, lan: isLan } = parseOptions();
  checkPrerequisites();
  await checkPortsAreFree(hasApp ? { ...DEFAULT_PORTS, expo: EXPO_PORT } : DEFAULT_PORTS);
  const settings: StackSettings = {
    ports: DEFAULT_PORTS,
    publicAddress: isLan ? findLanAddress() : LOOPBACK_ADDRESS,
    dataDirectory: DEV_DATA_DIRECTORY,
    isInteractive: true,
  };

  console.log('Starting the emulators. This takes about half a minute.');
  const { devData } = await startStack(lifecycle, settings);
  if (hasApp) await startExpo(lifecycle, settings);
  console.log(formatInstructions(settings, devData, hasApp));

  if (!lifecycle.signal.aborted) await once(lifecycle.signal, 'abort');
  console.log('Saving the data and stopping.');
});
