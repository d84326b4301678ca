import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
} from 'expo-location';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { withTimeout } from '@/lib/api/with-timeout';

/** An older position may no longer be where the member is. */
export const MAX_POSITION_AGE_MS = 30 * SECOND_MS;
const MAX_LAST_KNOWN_ERROR_METERS = 100;
/** expo-location has no timeout, and a much later position is no longer where the alert was raised. */
const POSITION_TIMEOUT_MS = 2 * MINUTE_MS;

export interface Position {
  lat: number;
  lon: number;
}

export type DeviceLocation =
  | { status: 'located'; position: Position }
  /** `denied` can be asked again. `blocked` can be changed only in the system's settings. */
  | { status: 'undetermined' | 'denied' | 'blocked' | 'unavailable'; position: null };

async function getPosition(): Promise<Position> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS, requiredAccuracy: MAX_LAST_KNOWN_ERROR_METERS })) ??
    // Android's settings dialog would cover the templates.
    (await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Shows no prompt and never rejects. */
export async function locateDevice(): Promise<DeviceLocation> {
  try {
    const { status, canAskAgain } = await getForegroundPermissionsAsync();
    if (status === 'undetermined') return { status: 'undetermined', position: null };
    if (status === 'denied') return { status: canAskAgain ? 'denied' : 'blocked', position: null };
    return { status: 'located', position: await withTimeout(getPosition, POSITION_TIMEOUT_MS) };
  } catch {
    return { status: 'unavailable', position: null };
  }
}
