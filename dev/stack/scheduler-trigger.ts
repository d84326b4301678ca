import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@/domain/primitives';
import { getFunctionUrl, type StackSettings } from './stack-settings';

async function runScheduler(settings: StackSettings, minuteIndex: number, signal: AbortSignal): Promise<void> {
  const functionName = minuteIndex % 2 === 0 ? 'schedulerEven' : 'schedulerOdd';
  try {
    // The emulator serves a scheduled function under its name and the generation of its trigger.
    const response = await fetch(getFunctionUrl(settings, `${functionName}-0`), { method: 'POST', signal });
    if (!response.ok) console.error(`${functionName} failed: status=${response.status} ${await response.text()}`);
  } catch (error) {
    if (!signal.aborted) console.error(`${functionName} is unreachable: ${String(error)}`);
  }
}

/** The emulator fires no schedule. This runs one now, then each on its minutes as in production, until `signal` aborts. */
export async function triggerSchedulers(settings: StackSettings, signal: AbortSignal): Promise<void> {
  let minuteIndex = Math.floor(Date.now() / MINUTE_MS);
  while (!signal.aborted) {
    void runScheduler(settings, minuteIndex, signal);
    // After the machine has slept, the missed minutes are skipped.
    minuteIndex = Math.max(minuteIndex, Math.floor(Date.now() / MINUTE_MS)) + 1;
    await sleep(minuteIndex * MINUTE_MS - Date.now(), undefined, { signal }).catch(() => undefined);
  }
}
