import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { teamsCollection } from '@/domain/collections';
import { DAY_MS } from '@/domain/primitives';
import { getRotationsCollection, type Rotation } from '@/domain/rotation';
import type { Transaction } from '../../db/transaction';
import { cancelTask, defineTaskType, implementTask, scheduleTask } from '../../tasks/task';
import { applyRotation } from './rotation-documents';
import { beginScheduleChange } from './schedule-revision';

const HORIZON_MS = 366 * DAY_MS;
const EXTENSION_INTERVAL_HOURS = 24;

const payloadSchema = z.object({ teamId: z.string(), rotationId: z.string() });
const extensionTaskType = defineTaskType('rotationExtension', payloadSchema);
const regenerationTaskType = defineTaskType('rotationRegeneration', payloadSchema);

export function getHorizon(now: Date): Date {
  return new Date(now.getTime() + HORIZON_MS);
}

export function scheduleExtension(transaction: Transaction, { id: rotationId, teamId }: Rotation): void {
  const dueAt = addHours(transaction.now, EXTENSION_INTERVAL_HOURS);
  scheduleTask(transaction, extensionTaskType, { key: rotationId, dueAt, payload: { teamId, rotationId } });
}

export function cancelExtension(transaction: Transaction, rotationId: string): void {
  cancelTask(transaction, extensionTaskType, rotationId);
}

/**
 * Keeps each rotation's wall times after a change of the team's time zone. Each rotation gets its own task, because
 * the shifts of several, with their index entries, can exceed Firestore's limit of 10 MiB per commit.
 */
export async function scheduleRotationRegeneration(transaction: Transaction, teamId: string): Promise<void> {
  await beginScheduleChange(transaction, teamId);
  for (const { id: rotationId } of await transaction.query(getRotationsCollection(teamId))) {
    const payload = { teamId, rotationId };
    scheduleTask(transaction, regenerationTaskType, { key: rotationId, dueAt: transaction.now, payload });
  }
}

/** `rotation` is null if it has been deleted. */
async function beginRotationChange(transaction: Transaction, { teamId, rotationId }: z.infer<typeof payloadSchema>) {
  await beginScheduleChange(transaction, teamId);
  const [rotation, { timeZone }] = await Promise.all([
    transaction.get(getRotationsCollection(teamId), rotationId),
    transaction.getRequired(teamsCollection, teamId),
  ]);
  return { rotation, timeZone };
}

export const rotationExtensionTaskHandler = implementTask(extensionTaskType, async ({ transaction, payload }) => {
  const { rotation, timeZone } = await beginRotationChange(transaction, payload);
  if (!rotation) return;
  const extendedRotation = { ...rotation, generatedUntil: getHorizon(transaction.now) };
  await applyRotation(transaction, extendedRotation, timeZone, rotation.generatedUntil);
  scheduleExtension(transaction, rotation);
});

export const rotationRegenerationTaskHandler = implementTask(regenerationTaskType, async ({ transaction, payload }) => {
  const { rotation, timeZone } = await beginRotationChange(transaction, payload);
  if (rotation) await applyRotation(transaction, rotation, timeZone, transaction.now);
});
