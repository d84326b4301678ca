import { v7 as generateOrderedId } from 'uuid';
import type { Alert } from '@/domain/alert';
import { type AuditEntry, SYSTEM_ACTOR_ID } from '@/domain/audit-entry';
import { getAuditCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { Source } from '@/domain/source';
import type { Transaction } from '../../db/transaction';

export interface Actor {
  id: string;
  name: string;
  /** Null unless the actor is a member. */
  userId: string | null;
}

export const SYSTEM_ACTOR: Actor = { id: SYSTEM_ACTOR_ID, name: 'Rousewell', userId: null };

export function toMemberActor({ id, displayName }: Member): Actor {
  return { id, name: displayName, userId: id };
}

export function toSourceActor({ id, name }: Source): Actor {
  return { id, name, userId: null };
}

type AuditDetails = Pick<AuditEntry, 'action'> &
  Partial<Omit<AuditEntry, 'id' | 'alertId' | 'actor' | 'actorName' | 'at'>>;

/** Entries of one commit share their time, and their ids keep them in the order of these calls. */
export function addAuditEntry(
  transaction: Transaction,
  alert: Pick<Alert, 'id' | 'teamId'>,
  details: AuditDetails,
  actor = SYSTEM_ACTOR,
): void {
  transaction.create(getAuditCollection(alert.teamId, alert.id), {
    id: generateOrderedId(),
    alertId: alert.id,
    actor: actor.id,
    actorName: actor.name,
    at: transaction.now,
    channel: 'none',
    userIds: [],
    ...details,
  });
}
