import path from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { DEV_PROJECT_ID, type DevEnvironment } from '@/dev/server/create-dev-context';
import type { Lifecycle } from './lifecycle';
import { LOOPBACK_ADDRESS } from './ports';
import { signalProcessGroup, startProcessGroup } from './process-group';
import type { StackSettings } from './stack-settings';
import { StartupError } from './startup-error';

/** Each concurrent request starts a Node process. Four serve requests, and two hold the overlapping scheduler runs. */
const MAX_WORKER_COUNT = 6;
const READY_LINE = /All emulators ready/;
const LOAD_FAILURE_LINE = /Failed to load function definition/;
/** The CLI prefixes the functions' own output with ">", and its warnings and errors with these symbols. */
const NOTEWORTHY_LINE = /^(>|[⚠⬢] +(auth|firestore|functions)|Error)/;

function getPersistenceArguments({ dataDirectory }: StackSettings): string[] {
  return dataDirectory ? ['--import', path.join(dataDirectory, 'emulators'), '--export-on-exit'] : [];
}

/** The CLI starts Firestore in a process group of its own, which would outlive a CLI that crashes or is killed. */
async function getFirestorePid({ ports }: StackSettings): Promise<number> {
  const response = await fetch(`http://${LOOPBACK_ADDRESS}:${ports.hub}/emulators`);
  return z.object({ firestore: z.object({ pid: z.int().positive() }) }).parse(await response.json()).firestore.pid;
}

/** Starts the Auth, Firestore and Functions emulators on `projectDirectory`, and resolves once they are ready. */
export async function startEmulators(
  lifecycle: Lifecycle,
  settings: StackSettings,
  projectDirectory: string,
  devEnvironment: DevEnvironment,
): Promise<void> {
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID];
  const emulators = startProcessGroup('firebase', [...args, ...getPersistenceArguments(settings)], {
    cwd: projectDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...devEnvironment,
      // The CLI finds its hub through a file in TMPDIR that is named after the project, which all runs share.
      TMPDIR: projectDirectory,
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_WORKER_COUNT),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      NO_COLOR: '1',
      // Skips the CLI's registry look-up of the newest firebase-functions.
      npm_config_offline: 'true',
    },
  });
  let firestorePid: number | undefined;
  lifecycle.defer(() => signalProcessGroup(firestorePid, 'SIGKILL'));
  lifecycle.supervise('The Firebase CLI', emulators);

  const startupLines: string[] = [];
  let isReady = false;
  for (const input of [emulators.child.stdout, emulators.child.stderr].filter((stream) => stream !== null)) {
    createInterface({ input }).on('line', (line) => {
      if (!isReady) startupLines.push(line);
      else if (!lifecycle.signal.aborted && NOTEWORTHY_LINE.test(line)) console.log(line);
      isReady ||= READY_LINE.test(line);
    });
  }

  try {
    await lifecycle.waitUntil('the emulators', () => isReady);
    firestorePid = await getFirestorePid(settings);
    if (startupLines.some((line) => LOAD_FAILURE_LINE.test(line))) {
      throw new StartupError('The Functions emulator could not load dev/functions/index.ts.');
    }
  } catch (error) {
    const isInterrupted = lifecycle.signal.aborted && emulators.child.exitCode === null;
    if (!isInterrupted) console.error(startupLines.join('\n'));
    throw error;
  }
}
