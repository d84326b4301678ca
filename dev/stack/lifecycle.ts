import { setTimeout as sleep } from 'node:timers/promises';
import type { ProcessGroup } from './process-group';
import { reportFailure, StartupError } from './startup-error';

const POLL_INTERVAL_MS = 200;
const READY_TIMEOUT_MS = 180_000;

export interface Lifecycle {
  /** Aborted by SIGINT, SIGTERM, SIGHUP or the exit of a supervised process. */
  signal: AbortSignal;
  /** Registers a clean-up step. Steps run in reverse order. */
  defer(cleanUp: () => unknown): void;
  /** Stops `group` during clean-up, and ends the run if it exits earlier. */
  supervise(name: string, group: ProcessGroup): void;
  waitUntil(description: string, isReady: () => boolean | Promise<boolean>): Promise<void>;
}

/** Runs `main`, then every clean-up step, then exits the process. */
export async function runWithLifecycle(main: (lifecycle: Lifecycle) => Promise<void>): Promise<never> {
  const controller = new AbortController();
  const { signal } = controller;
  const cleanUps: (() => unknown)[] = [];
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => controller.abort());

  const lifecycle: Lifecycle = {
    signal,
    defer: (cleanUp) => cleanUps.unshift(cleanUp),
    supervise(name, group) {
      cleanUps.unshift(() => group.stop());
      void group.exited.then((exitCode) => {
        if (!signal.aborted && exitCode !== 0) reportFailure(new StartupError(`${name} exited with code ${exitCode}.`));
        controller.abort();
      });
    },
    async waitUntil(description, isReady) {
      const deadlineMs = Date.now() + READY_TIMEOUT_MS;
      while (!(await isReady())) {
        if (Date.now() > deadlineMs) throw new StartupError(`Timed out waiting for ${description}.`);
        await sleep(POLL_INTERVAL_MS, undefined, { signal });
      }
    },
  };

  try {
    await main(lifecycle);
  } catch (error) {
    if (!signal.aborted) reportFailure(error);
  }
  controller.abort();
  for (const cleanUp of cleanUps) await Promise.resolve().then(cleanUp).catch(reportFailure);
  process.exit();
}
