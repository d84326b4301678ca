import { z } from 'zod';
import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { HOUR_MS, idSchema, MINUTE_MS } from '@/domain/primitives';
import type { Transaction } from '../../db/transaction';
import { describeError } from '../../describe-error';
import { implementRetriedTask } from '../../tasks/retried-task';
import { defineTaskType, scheduleTask } from '../../tasks/task';
import { getMediaCollection, getMediaObjectKey } from '../media/media-collection';
import { listActiveMembers } from './members';

const ERASED_MEMBER_NAME = 'Former member';
const RETRY_DELAYS_MS = [MINUTE_MS, 10 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS, 24 * HOUR_MS];

const erasureTaskType = defineTaskType(
  'erasure',
  z.object({ teamId: z.string(), userId: z.string(), photoId: z.string().nullable() }),
);

/** Media ids are content hashes, so two members who chose the same picture share one file. */
async function findUnsharedPhotoId(transaction: Transaction, { id, teamId, photoUrl }: Member): Promise<string | null> {
  const mediaId = idSchema.safeParse(photoUrl?.split('/').at(-1)).data;
  if (!mediaId) return null;
  const [media, members] = await Promise.all([
    transaction.get(getMediaCollection(teamId), mediaId),
    listActiveMembers(transaction, teamId, (query) => query.where('photoUrl', '==', photoUrl)),
  ]);
  return media?.kind === 'image' && members.every((member) => member.id === id) ? mediaId : null;
}

/** Erases name, address, number and photo. The document stays, because hours and history refer to its id. */
export async function eraseProfile(transaction: Transaction, member: Member): Promise<void> {
  const { id: userId, teamId } = member;
  const photoId = await findUnsharedPhotoId(transaction, member);
  if (photoId) transaction.delete(getMediaCollection(teamId), photoId);
  transaction.update(membersCollection, userId, {
    displayName: ERASED_MEMBER_NAME,
    email: '',
    phone: null,
    photoUrl: null,
  });
  scheduleTask(transaction, erasureTaskType, {
    key: userId,
    dueAt: transaction.now,
    payload: { teamId, userId, photoId },
  });
}

/** Deletes what is stored outside Firestore: the photo's bytes and the Firebase Auth user. */
export const erasureTaskHandler = implementRetriedTask(
  erasureTaskType,
  RETRY_DELAYS_MS,
  async ({ context, payload: { teamId, userId, photoId }, isLastAttempt }) => {
    try {
      if (photoId) await context.objectStore.delete(getMediaObjectKey(teamId, photoId));
      // Unlike `deleteUser`, this succeeds for a user that does not exist, so an attempt can be repeated.
      const { errors } = await context.auth.deleteUsers([userId]);
      if (errors[0]) throw errors[0].error;
      return 'done';
    } catch (error) {
      context.logger[isLastAttempt ? 'error' : 'warn']('erasure failed', { userId, photoId, ...describeError(error) });
      return 'retry';
    }
  },
);
