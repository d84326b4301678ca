import { devicesCollection, membersCollection } from '@/domain/collections';
import type { Device } from '@/domain/device';
import type { Member } from '@/domain/member';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
/** Bounds the deliveries per recipient. A further registration replaces the oldest. */
export const MAX_DEVICE_COUNT = 10;

export async function listDevices(reader: Reader, userIds: readonly string[]): Promise<Device[]> {
  const queries = [];
  for (let index = 0; index < userIds.length; index += MAX_FILTER_VALUE_COUNT) {
    const chunk = userIds.slice(index, index + MAX_FILTER_VALUE_COUNT);
    queries.push(reader.query(devicesCollection, (query) => query.where('userId', 'in', chunk)));
  }
  return (await Promise.all(queries)).flat();
}

/** Applies `saved` and `removed`, and brings `isReachable` of every member in `userIds` up to date with them. */
async function changeDevices(
  transaction: Transaction,
  userIds: string[],
  { saved = [], removed = [] }: { saved?: Device[]; removed?: Device[] },
): Promise<void> {
  const uniqueUserIds = [...new Set(userIds)];
  const [members, storedDevices] = await Promise.all([
    transaction.getMany(membersCollection, uniqueUserIds),
    listDevices(transaction, uniqueUserIds),
  ]);
  for (const device of saved) transaction.set(devicesCollection, device);
  for (const device of removed) transaction.delete(devicesCollection, device.id);

  const changedIds = new Set([...saved, ...removed].map(({ id }) => id));
  const devices = [...storedDevices.filter(({ id }) => !changedIds.has(id)), ...saved];
  for (const member of members) {
    const isReachable = devices.some(({ userId, pushToken }) => userId === member.id && pushToken !== null);
    if (isReachable !== member.isReachable) transaction.update(membersCollection, member.id, { isReachable });
  }
}

export type DeviceRegistration = Omit<Device, 'userId' | 'teamId' | 'registeredAt'>;

/** Takes the phone over from its previous owner, and from an earlier installation with the same push token. */
export async function registerDevice(
  transaction: Transaction,
  owner: Member,
  registration: DeviceRegistration,
): Promise<void> {
  const { id, pushToken } = registration;
  const [previousVersions, ownDevices, devicesWithToken] = await Promise.all([
    transaction.getMany(devicesCollection, [id]),
    listDevices(transaction, [owner.id]),
    pushToken === null
      ? []
      : transaction.query(devicesCollection, (query) => query.where('pushToken', '==', pushToken)),
  ]);
  const surplusDevices = ownDevices
    .filter((device) => device.id !== id && (pushToken === null || device.pushToken !== pushToken))
    .sort((first, second) => second.registeredAt.getTime() - first.registeredAt.getTime())
    .slice(MAX_DEVICE_COUNT - 1);
  const previousOwnerIds = [...previousVersions, ...devicesWithToken].map(({ userId }) => userId);
  await changeDevices(transaction, [owner.id, ...previousOwnerIds], {
    saved: [{ ...registration, userId: owner.id, teamId: owner.teamId, registeredAt: transaction.now }],
    removed: [...devicesWithToken.filter((device) => device.id !== id), ...surplusDevices],
  });
}

export function removeDevices(transaction: Transaction, devices: Device[]): Promise<void> {
  return changeDevices(
    transaction,
    devices.map(({ userId }) => userId),
    { removed: devices },
  );
}

/** Clears the tokens that the gateway reported as unregistered. A device that has a newer token keeps it. */
export async function invalidatePushTokens(transaction: Transaction, staleDevices: Device[]): Promise<void> {
  const currentDevices = await transaction.getMany(
    devicesCollection,
    staleDevices.map(({ id }) => id),
  );
  const saved = currentDevices
    .filter((device) => staleDevices.some(({ pushToken }) => pushToken === device.pushToken))
    .map((device) => ({ ...device, pushToken: null }));
  await changeDevices(
    transaction,
    saved.map(({ userId }) => userId),
    { saved },
  );
}
