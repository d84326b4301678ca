import { randomInt } from 'node:crypto';
import { type Alert, createInitialAlertState } from '@/domain/alert';
import { getAlertsCollection, teamsCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { Severity } from '@/domain/severity';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { startRound } from '../notifications/start-round';
import { getTargets } from '../notifications/targets';
import { publishAlertEvent } from '../outbound-webhooks/publish-alert-event';
import { type Actor, addAuditEntry, toMemberActor } from './audit';
import { startEscalation } from './escalation';
import { selectAudience } from './recipients';
import { suppressAlert } from './suppression';

export type NewAlert = Pick<Alert, 'teamId' | 'title' | 'text' | 'severity' | 'category' | 'audience' | 'origin'> &
  Partial<Pick<Alert, 'id' | 'lat' | 'lon' | 'params' | 'sourceId' | 'dedupKey' | 'testUserId' | 'suppressedUntil'>>;

function storeAlert(transaction: Transaction, team: Team, newAlert: NewAlert, actor: Actor): Alert {
  const alert: Alert = {
    lat: null,
    lon: null,
    params: [],
    sourceId: null,
    dedupKey: null,
    testUserId: null,
    suppressedUntil: null,
    ...newAlert,
    ...createInitialAlertState(transaction.now),
    id: newAlert.id ?? generateId(),
    sourceName: actor.name,
    createdBy: actor.userId,
    escalationLevels: team.escalationPolicy.levels,
    replyCode: String(randomInt(100_000, 1_000_000)),
  };
  transaction.create(getAlertsCollection(team.id), alert);
  addAuditEntry(transaction, alert, { action: 'created' }, actor);
  return alert;
}

/** Stores the alert with its audit entries and pending deliveries. They are sent after the commit. */
export async function createAlert(transaction: Transaction, newAlert: NewAlert, actor: Actor): Promise<Alert> {
  const { suppressedUntil } = newAlert;
  const [team, audience] = await Promise.all([
    transaction.getRequired(teamsCollection, newAlert.teamId),
    suppressedUntil ? undefined : selectAudience(transaction, newAlert),
  ]);
  const storedAlert = storeAlert(transaction, team, newAlert, actor);
  const alert = suppressedUntil
    ? suppressAlert(transaction, storedAlert, suppressedUntil)
    : await startEscalation(transaction, team, storedAlert, audience);
  publishAlertEvent(transaction, team, alert, 'created');
  return alert;
}

/** Rings the phones of `member` through the real pipeline, and nobody else's. */
export async function createTestAlert(transaction: Transaction, member: Member, severity: Severity): Promise<Alert> {
  const team = await transaction.getRequired(teamsCollection, member.teamId);
  const newAlert: NewAlert = {
    teamId: team.id,
    title: `Test alert for ${member.displayName}`,
    text: 'If this phone rang, it is ready for alerts. Nobody else was notified.',
    severity,
    category: 'Test',
    audience: 'on_duty',
    origin: 'app',
    testUserId: member.id,
  };
  const alert = storeAlert(transaction, team, newAlert, toMemberActor(member));
  return startRound(transaction, team, alert, {
    reason: 'created',
    sequence: '1',
    targets: getTargets([member], ['push']),
  });
}
