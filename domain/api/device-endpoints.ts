import { z } from 'zod';
import { devicePlatformSchema } from '../device';
import { defineEndpoint } from './endpoint';

export const registerDeviceEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/devices/{deviceId}',
  summary: "Register this phone as the caller's",
  access: 'member',
  requiresSignIn: true,
  status: 204,
  body: z.object({
    name: z.string().trim().min(1).max(200),
    platform: devicePlatformSchema,
    /** Null while notifications are denied. */
    pushToken: z.string().min(1).max(1024).nullable(),
    allowsCriticalAlerts: z.boolean().default(false),
    /** Changes nothing unless the device is registered to the caller, so that an update cannot undo a revocation. */
    isUpdate: z.boolean().default(false),
  }),
});

export const removeDeviceEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/devices/{deviceId}',
  summary: "Stop notifications to one of the caller's phones",
  access: 'member',
  status: 204,
});
