import { getTimeEndpoint } from '@/domain/api/health-endpoints';
import { SECOND_MS } from '@/domain/primitives';
import { getServerNow, useClockStore } from '@/lib/stores/clock-store';
import type { ApiClient } from './api-client';

const TOLERANCE_MS = SECOND_MS / 2;

/**
 * The server read its clock at some point during the request. The offset changes only if the current one contradicts
 * that, so a slow response (a cold start, a weak signal) cannot change a correct offset.
 */
export async function syncServerClock(api: ApiClient): Promise<void> {
  const earliestMs = getServerNow().getTime() - TOLERANCE_MS;
  const { now } = await api.call(getTimeEndpoint, {});
  const latestMs = getServerNow().getTime() + TOLERANCE_MS;
  if (now.getTime() < earliestMs || now.getTime() > latestMs) {
    useClockStore.setState({ offsetMs: now.getTime() - Date.now() });
  }
}
