import type { Alert } from '@/domain/alert';
import type { ReplyResult } from '@/domain/api/gateway-endpoints';
import { getAlertsCollection, getDeliveriesCollection, membersCollection } from '@/domain/collections';
import type { Delivery } from '@/domain/delivery';
import type { Member } from '@/domain/member';
import { parseMessageReference } from '../../adapters/message-reference';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../http/api-error';
import { acknowledgeAlert, closeAlert } from '../alerts/alert-status';
import { toMemberActor } from '../alerts/audit';
import { parseKeyPress, parseSenderNumber, parseTextReply, type ReplyAction } from './parse-reply';

const NO_COMMAND: ReplyResult = { outcome: 'no_command', message: 'Nothing was changed. The alert stays as it was.' };
const NO_MATCHING_ALERT: ReplyResult = { outcome: 'no_matching_alert', message: 'No such alert was sent to you.' };

/** Reply codes and phone numbers rarely repeat. The limit keeps a reply's cost independent of history. */
const MAX_CANDIDATE_COUNT = 20;

interface Recipient {
  member: Member;
  alert: Alert;
}

/** A reply can arrive before the send's result is stored, and a gateway that timed out may still have sent. */
function isPossiblyReceived({ status, failure }: Delivery): boolean {
  return status === 'sent' || status === 'pending' || failure === 'gateway_timeout';
}

async function isNotifiedRecipient(reader: Reader, { member, alert }: Recipient, channel: 'sms' | 'voice') {
  if (!member.isActive) return false;
  const deliveries = await reader.query(getDeliveriesCollection(alert.teamId, alert.id), (query) =>
    query.where('userId', '==', member.id).where('channel', '==', channel),
  );
  return deliveries.some(isPossiblyReceived);
}

/** When alerts share `replyCode`, the newest that was texted to the sender is meant. */
async function findTextRecipient(reader: Reader, phone: string, replyCode: string): Promise<Recipient | null> {
  const members = await reader.query(membersCollection, (query) =>
    query.where('phone', '==', phone).where('isActive', '==', true).limit(MAX_CANDIDATE_COUNT),
  );
  const recipients: Recipient[] = [];
  for (const member of members) {
    const alerts = await reader.query(getAlertsCollection(member.teamId), (query) =>
      query.where('replyCode', '==', replyCode).limit(MAX_CANDIDATE_COUNT),
    );
    for (const alert of alerts) {
      if (await isNotifiedRecipient(reader, { member, alert }, 'sms')) recipients.push({ member, alert });
    }
  }
  return recipients.sort((a, b) => b.alert.createdAt.getTime() - a.alert.createdAt.getTime())[0] ?? null;
}

async function findCallRecipient(reader: Reader, reference: string): Promise<Recipient | null> {
  const ids = parseMessageReference(reference);
  if (!ids) return null;
  const member = await reader.get(membersCollection, ids.userId);
  const alert = member && (await reader.get(getAlertsCollection(member.teamId), ids.alertId));
  return member && alert && (await isNotifiedRecipient(reader, { member, alert }, 'voice')) ? { member, alert } : null;
}

async function applyAction(
  transaction: Transaction,
  { member, alert }: Recipient,
  action: ReplyAction,
): Promise<ReplyResult> {
  try {
    if (action === 'close') {
      await closeAlert(transaction, alert, toMemberActor(member));
      return { outcome: 'closed', message: 'You closed the alert.' };
    }
    await acknowledgeAlert(transaction, alert, toMemberActor(member));
    return { outcome: 'acknowledged', message: 'You acknowledged the alert.' };
  } catch (error) {
    if (error instanceof ApiError && error.status === 409)
      return { outcome: 'already_handled', message: error.message };
    throw error;
  }
}

export async function applyTextReply(transaction: Transaction, sender: string, text: string): Promise<ReplyResult> {
  const command = parseTextReply(text);
  if (!command) return NO_COMMAND;
  const recipient = await findTextRecipient(transaction, parseSenderNumber(sender), command.replyCode);
  return recipient ? applyAction(transaction, recipient, command.action) : NO_MATCHING_ALERT;
}

/** A call that ends without a key press, as one to voicemail does, changes nothing. */
export async function applyKeyPress(transaction: Transaction, reference: string, digits: string): Promise<ReplyResult> {
  const action = parseKeyPress(digits);
  if (!action) return NO_COMMAND;
  const recipient = await findCallRecipient(transaction, reference);
  return recipient ? applyAction(transaction, recipient, action) : NO_MATCHING_ALERT;
}
