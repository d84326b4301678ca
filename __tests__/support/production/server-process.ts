import type { SpawnOptions } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { startProcessGroup } from '@/dev/stack/process-group';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

interface ServerProcessOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  isReady: (output: string) => boolean | Promise<boolean>;
}

/** Starts `command` from PATH and waits until it is ready. A failure includes the process's output. */
export async function startServerProcess(command: string, args: string[], options: ServerProcessOptions) {
  const { isReady, ...spawnOptions } = options;
  const server = startProcessGroup(command, args, { ...spawnOptions, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  let exitReason: string | null = null;
  for (const stream of [server.child.stdout, server.child.stderr]) {
    stream?.on('data', (chunk) => (output += String(chunk)));
  }
  server.exited.then(
    (exitCode) => (exitReason = `exited with code ${exitCode}`),
    () => (exitReason = 'is not on PATH (see docs/deployment.md)'),
  );

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady(output))) {
    if (exitReason) throw new Error(`${command} ${String(exitReason)}\n${output}`);
    if (Date.now() > deadlineMs) {
      await server.stop();
      throw new Error(`${command} was not ready within ${START_TIMEOUT_MS} ms\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { stop: () => server.stop(), getOutput: () => output };
}
