import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY } from '@/dev/stack/paths';
import { findFreePorts, isPortInUse, LOOPBACK_ADDRESS } from '@/dev/stack/ports';
import { startProcessGroup } from '@/dev/stack/process-group';
import { StartupError } from '@/dev/stack/startup-error';

/** Holds the port of the Metro that `shareMetro` keeps running. */
const PORT_FILE = path.join(ROOT_DIRECTORY, '.cache', 'preview-metro-port');
/** Production mode has no Fast Refresh and no error overlay, either of which would change a page during a run. */
const BUNDLE_PATH = '/app/index.bundle?platform=web&dev=false&minify=false&lazy=false';

export interface Metro {
  url: string;
  stop(): Promise<void>;
}

const getMetroUrl = (port: number) => `http://${LOOPBACK_ADDRESS}:${port}`;

async function startMetro(): Promise<Metro> {
  const port = (await findFreePorts()).console;
  const args = ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), 'start', 'dev'];
  const expo = startProcessGroup(process.execPath, [...args, '--host', 'localhost', '--port', String(port)], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_CONSOLE_URL: '',
    },
  });
  while (!(await isPortInUse(port))) {
    if (expo.child.exitCode !== null) throw new StartupError(`Expo exited with code ${expo.child.exitCode}.`);
    await sleep(200);
  }
  return { url: getMetroUrl(port), stop: expo.stop };
}

/** Starts a Metro that later runs reuse, so that they rebuild only the changed modules. */
export async function shareMetro(): Promise<Metro> {
  const metro = await startMetro();
  await mkdir(path.dirname(PORT_FILE), { recursive: true });
  await writeFile(PORT_FILE, new URL(metro.url).port);
  return { url: metro.url, stop: () => rm(PORT_FILE, { force: true }).then(metro.stop) };
}

/** Returns the shared Metro if one runs, and otherwise starts one. */
export async function acquireMetro(): Promise<Metro> {
  const port = Number(await readFile(PORT_FILE, 'utf8').catch(() => 0));
  return port && (await isPortInUse(port)) ? { url: getMetroUrl(port), stop: async () => undefined } : startMetro();
}

export async function fetchBundle(metro: Metro): Promise<string> {
  const response = await fetch(metro.url + BUNDLE_PATH);
  const text = await response.text();
  if (!response.ok) throw new StartupError(`Metro could not build the preview: ${text.slice(0, 1500)}`);
  return text;
}
