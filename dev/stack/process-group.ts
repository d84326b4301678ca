import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const STOP_TIMEOUT_MS = 30_000;

export interface ProcessGroup {
  child: ChildProcess;
  /** Resolves with the exit code of `child`, or with 1 if a signal ended it. */
  exited: Promise<number>;
  /** Sends SIGTERM to the group, waits for `child`, then kills whatever remains. */
  stop(): Promise<void>;
}

export function signalProcessGroup(leaderPid: number | undefined, signal: NodeJS.Signals): void {
  try {
    if (leaderPid !== undefined) process.kill(-leaderPid, signal);
  } catch {
    // The group has no process left.
  }
}

/** Starts `command` in its own process group, so that the launcher decides the order in which processes stop. */
export function startProcessGroup(command: string, args: string[], options: SpawnOptions): ProcessGroup {
  const child = spawn(command, args, { ...options, detached: true });
  const exited = new Promise<number>((resolve, reject) => {
    child.once('exit', (exitCode) => resolve(exitCode ?? 1)).once('error', reject);
  });

  async function stop(): Promise<void> {
    signalProcessGroup(child.pid, 'SIGTERM');
    await Promise.race([exited, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
    signalProcessGroup(child.pid, 'SIGKILL');
  }

  return { child, exited, stop };
}
