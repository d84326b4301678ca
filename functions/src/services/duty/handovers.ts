import { getAlertsCollection } from '@/domain/collections';
import { getHandoversCollection, HANDOVER_ALERT_STATUSES, MAX_HANDOVER_ALERT_COUNT } from '@/domain/handover';
import type { Member } from '@/domain/member';
import { links } from '@/domain/push-notification';
import { truncateText } from '@/domain/text';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { listOnDutyMembers } from '../alerts/recipients';
import { schedulePushNotice } from '../notifications/notices';

const MAX_PUSH_NOTE_LENGTH = 200;

/** Stores `note` with the alerts that are not closed, and sends it to the other members on duty. */
export async function createHandover(transaction: Transaction, author: Member, note: string): Promise<void> {
  const { teamId } = author;
  const [alerts, onDutyMembers] = await Promise.all([
    transaction.query(getAlertsCollection(teamId), (query) =>
      query.where('status', 'in', HANDOVER_ALERT_STATUSES).orderBy('createdAt', 'desc').limit(MAX_HANDOVER_ALERT_COUNT),
    ),
    listOnDutyMembers(transaction, teamId),
  ]);
  transaction.create(getHandoversCollection(teamId), {
    id: generateId(),
    teamId,
    userId: author.id,
    note,
    alerts: alerts
      .filter(({ testUserId }) => testUserId === null)
      .map(({ id, title, severity }) => ({ id, title, severity })),
    createdAt: transaction.now,
  });
  schedulePushNotice(
    transaction,
    onDutyMembers.filter(({ id }) => id !== author.id),
    { title: `Handover from ${author.displayName}`, body: truncateText(note, MAX_PUSH_NOTE_LENGTH), link: links.duty },
  );
}
