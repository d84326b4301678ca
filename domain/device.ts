import { z } from 'zod';
import { dateTimeSchema } from './primitives';

export const devicePlatformSchema = z.enum(['ios', 'android']);

/** One phone. Its id is generated once per installation, so a new owner replaces the previous one. */
export const deviceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  teamId: z.string(),
  name: z.string(),
  platform: devicePlatformSchema,
  /** Null while notifications are denied, or after the push gateway reported the token as unregistered. */
  pushToken: z.string().nullable(),
  /** iOS only: the app holds the critical-alert entitlement and the user granted it. */
  allowsCriticalAlerts: z.boolean(),
  registeredAt: dateTimeSchema,
});
export type Device = z.infer<typeof deviceSchema>;

/** Tells a member's devices apart in data that the team reads. The whole id would let a teammate take the device over. */
export function getDeviceTag(device: Pick<Device, 'id'> | null): string | null {
  return device && device.id.slice(-8);
}
