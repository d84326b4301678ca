import { registerDeviceEndpoint, removeDeviceEndpoint } from '@/domain/api/device-endpoints';
import { devicesCollection } from '@/domain/collections';
import { implementRoute } from '../http/route';
import { registerDevice, removeDevices } from '../services/devices/devices';

export const deviceRoutes = [
  implementRoute(registerDeviceEndpoint, async ({ transaction, caller, params, body: { isUpdate, ...fields } }) => {
    if (isUpdate && (await transaction.get(devicesCollection, params.deviceId))?.userId !== caller.id) return;
    await registerDevice(transaction, caller, { ...fields, id: params.deviceId });
  }),

  // Succeeds for a device that is gone or belongs to another member: either way it no longer rings for the caller.
  implementRoute(removeDeviceEndpoint, async ({ transaction, caller, params }) => {
    const device = await transaction.get(devicesCollection, params.deviceId);
    if (device?.userId === caller.id) await removeDevices(transaction, [device]);
  }),
];
