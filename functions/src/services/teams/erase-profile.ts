import { z } from 'zod';
import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { HOUR_MS, idSchema, MINUTE_MS } from '@/domain/primitives';
import type { Transaction } from '../../db/transaction';
import { describeError } from '../../describe-error';
import { implementRetriedTask } from '../../tasks/retried-task';
import { defineTaskType, scheduleTask } from '../../tasks/task';
import { getAttachedMediaCollection } from '../media/attached-media';
import { getMediaCollection, getMediaObjectKey } from '../media/media-collection';
import { listActiveMembers } from './members';

const ERASED_MEMBER_NAME = 'Former member';
const RETRY_DELAYS_MS = [MINUTE_MS, 10 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS, 24 * HOUR_MS];

const erasureTaskType = defineTaskType(
  'erasure',
  z.object({ teamId: z.string(), userId: z.string(), photoId: z.string().nullable() }),
);

function getPhotoId({ photoUrl }: Member): string | undefined {
  return idSchema.safeParse(photoUrl?.split('/').at(-1)).data;
}

/** A member writes their own `photoUrl`, so it can name a file that a teammate or an alert also uses. */
async function findUnsharedPhotoId(transaction: Transaction, member: Member): Promise<string | null> {
  const photoId = getPhotoId(member);
  if (!photoId) return null;
  const [media, attachment, members] = await Promise.all([
    transaction.get(getMediaCollection(member.teamId), photoId),
    transaction.get(getAttachedMediaCollection(member.teamId), photoId),
    listActiveMembers(transaction, member.teamId),
  ]);
  const isShared =
    attachment !== null || members.some((other) => other.id !== member.id && getPhotoId(other) === photoId);
  return media?.kind === 'image' && !isShared ? photoId : null;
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
