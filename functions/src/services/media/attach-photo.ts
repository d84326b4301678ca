import type { Alert } from '@/domain/alert';
import type { Member } from '@/domain/member';
import type { Transaction } from '../../db/transaction';
import { ApiError, createFieldError } from '../../http/api-error';
import { getTeamAlert, updateAlert } from '../alerts/alert-documents';
import { getAttachedMediaCollection } from './attached-media';
import { getMediaCollection } from './media-collection';

const MAX_ATTACHMENT_COUNT = 5;

/** Accepts an alert in any status, since a slow upload can finish after the alert was handled. */
export async function attachPhoto(
  transaction: Transaction,
  { member, alertId, mediaId }: { member: Member; alertId: string; mediaId: string },
): Promise<Alert> {
  const [alert, media] = await Promise.all([
    getTeamAlert(transaction, member.teamId, alertId),
    transaction.get(getMediaCollection(member.teamId), mediaId),
  ]);
  if (alert.createdBy !== member.id) {
    throw new ApiError(403, 'creator_required', 'Only the member who raised this alert can attach a photo');
  }
  if (media?.kind !== 'image') throw createFieldError('mediaId', 'This is not an uploaded photo');
  if (alert.attachments.some(({ id }) => id === mediaId)) return alert;
  if (alert.attachments.length >= MAX_ATTACHMENT_COUNT) {
    throw new ApiError(409, 'too_many_attachments', `An alert can have at most ${MAX_ATTACHMENT_COUNT} photos`);
  }

  const attachments = [...alert.attachments, { ...media, alertId }];
  transaction.set(getAttachedMediaCollection(member.teamId), { id: mediaId });
  return updateAlert(transaction, alert, { attachments });
}
