import { SECOND_MS } from '@/domain/primitives';
import { withTimeout } from '@/lib/api/with-timeout';
import type { NewAlertFields } from '@/lib/outbox/handlers/create-alert';
import type { Outbox } from '@/lib/outbox/outbox';
import type { LocalFile } from '@/lib/services/media-store';
import type { DeviceLocation } from './device-location';

/** The longest that an alert waits for a position. */
const POSITION_TIMEOUT_MS = SECOND_MS;

export interface NewAlert {
  fields: NewAlertFields;
  photo: LocalFile | null;
}

export interface RaiseAlertDependencies {
  enqueue: Outbox['enqueue'];
  /** Neither this nor `requestLocation` may reject. */
  getLocation(): Promise<DeviceLocation>;
  /** Asks for the permission first. */
  requestLocation(): Promise<DeviceLocation>;
}

/** Resolves to true once the alert is stored in the Outbox. Its photo and a late position follow as their own actions. */
export async function raiseAlert(
  alertId: string,
  { fields, photo }: NewAlert,
  { enqueue, getLocation, requestLocation }: RaiseAlertDependencies,
): Promise<boolean> {
  const pendingLocation = getLocation();
  const location = await withTimeout(async () => (await pendingLocation).position, POSITION_TIMEOUT_MS).catch(
    () => null,
  );
  if (!(await enqueue('createAlert', { alertId, fields, location }))) return false;
  if (photo) await enqueue('attachPhoto', { alertId, photo });

  async function attachLatePosition(): Promise<void> {
    const result = await pendingLocation;
    // The first prompt comes after the alert, so that it never delays the alert.
    const { position } = result.status === 'undetermined' ? await requestLocation() : result;
    if (position) await enqueue('setAlertLocation', { alertId, ...position });
  }

  if (!location) void attachLatePosition();
  return true;
}
