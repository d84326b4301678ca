import { z } from 'zod';
import { teamsCollection } from '@/domain/collections';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { parseInput } from '../../http/api-error';
import { scheduleRotationRegeneration } from '../duty/rotation-tasks';
import { timeZoneSchema } from '../duty/time-zone';

const timeZoneChangeSchema = z.object({ timeZone: timeZoneSchema.optional() });

/** Rotations keep their local handoff times in a new time zone. Single shifts keep their instants. */
export async function updateTeam(
  transaction: Transaction,
  teamId: string,
  changes: Partial<Pick<Team, 'name' | 'timeZone'>>,
): Promise<Team> {
  const team = await transaction.getRequired(teamsCollection, teamId);
  const name = changes.name ?? team.name;
  const timeZone = parseInput(timeZoneChangeSchema, changes).timeZone ?? team.timeZone;
  transaction.update(teamsCollection, teamId, { name, timeZone });
  if (timeZone !== team.timeZone) await scheduleRotationRegeneration(transaction, teamId);
  return { ...team, name, timeZone };
}
