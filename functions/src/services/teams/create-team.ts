import { DEFAULT_CATEGORIES, DEFAULT_TEMPLATES } from '@/domain/alert-presets';
import { teamsCollection } from '@/domain/collections';
import { DEFAULT_ESCALATION_POLICY } from '@/domain/escalation-policy';
import type { Member } from '@/domain/member';
import { SCHEMA_VERSION, type Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { createSource, type CreatedSource } from '../sources/create-source';
import { addMember } from './add-member';

export interface NewTeam extends Pick<Team, 'name' | 'plan' | 'timeZone'> {
  manager: Pick<Member, 'email' | 'displayName'>;
}

export interface CreatedTeam {
  team: Team;
  manager: Member;
  webhookSource: CreatedSource;
  mailSource: CreatedSource;
}

/** Creates a team with its first manager, one webhook source and one mail source. */
export async function createTeam(transaction: Transaction, { manager, ...fields }: NewTeam): Promise<CreatedTeam> {
  const team: Team = {
    ...fields,
    id: generateId(),
    schemaVersion: SCHEMA_VERSION,
    escalationPolicy: DEFAULT_ESCALATION_POLICY,
    categories: DEFAULT_CATEGORIES,
    templates: DEFAULT_TEMPLATES,
    hasOutboundWebhooks: false,
    createdAt: transaction.now,
  };
  transaction.create(teamsCollection, team);
  return {
    team,
    manager: await addMember(transaction, { ...manager, teamId: team.id, role: 'manager' }),
    webhookSource: createSource(transaction, { teamId: team.id, name: 'Webhook', kind: 'webhook' }),
    mailSource: createSource(transaction, { teamId: team.id, name: 'Email', kind: 'email' }),
  };
}
