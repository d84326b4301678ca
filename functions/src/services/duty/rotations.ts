import { z } from 'zod';
import { DAY_MS } from '@/domain/primitives';
import { getRotationsCollection, type Rotation, type RotationFields, type RotationInput } from '@/domain/rotation';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { ApiError, createFieldError, createNotFoundError, parseInput } from '../../http/api-error';
import { generateId } from '../../identifiers';
import { type PlannedShift, planShifts } from './plan-shifts';
import { applyRotation, listRotationShifts } from './rotation-documents';
import { endRotationShifts } from './rotation-shifts';
import { cancelExtension, getHorizon, scheduleExtension } from './rotation-tasks';
import { assertActiveMembers } from './schedule-members';
import { replaceShifts } from './shift-documents';
import { timeZoneSchema } from './time-zone';

const MAX_ROTATION_COUNT = 20;
const PREVIEW_MS = 62 * DAY_MS;
const PREVIEW_SHIFT_COUNT = 6;

type TeamZone = Pick<Team, 'id' | 'timeZone'>;

async function validateRotationInput(
  transaction: Transaction,
  team: TeamZone,
  input: RotationInput,
): Promise<RotationFields> {
  const { timeZone = team.timeZone, ...fields } = input;
  if (
    timeZone !== team.timeZone &&
    parseInput(z.object({ timeZone: timeZoneSchema }), input).timeZone !== team.timeZone
  ) {
    throw createFieldError('timeZone', `Rotations use the team's time zone, ${team.timeZone}`);
  }
  await assertActiveMembers(transaction, team.id, 'userIds', fields.userIds);
  return fields;
}

export async function getTeamRotation(transaction: Transaction, teamId: string, rotationId: string): Promise<Rotation> {
  const rotation = await transaction.get(getRotationsCollection(teamId), rotationId);
  if (!rotation) throw createNotFoundError('rotation');
  return rotation;
}

export async function createRotation(
  transaction: Transaction,
  team: TeamZone,
  input: RotationInput,
): Promise<Rotation> {
  const fields = await validateRotationInput(transaction, team, input);
  if ((await transaction.count(getRotationsCollection(team.id))) >= MAX_ROTATION_COUNT) {
    throw new ApiError(409, 'too_many_rotations', `A team has at most ${MAX_ROTATION_COUNT} rotations`);
  }
  const generatedUntil = getHorizon(transaction.now);
  const rotation = { ...fields, id: generateId(), teamId: team.id, generatedUntil, excludedPeriods: [] };
  await applyRotation(transaction, rotation, team.timeZone, transaction.now);
  scheduleExtension(transaction, rotation);
  return rotation;
}

export async function updateRotation(
  transaction: Transaction,
  team: TeamZone,
  rotation: Rotation,
  input: RotationInput,
): Promise<Rotation> {
  const updatedRotation = { ...rotation, ...(await validateRotationInput(transaction, team, input)) };
  await applyRotation(transaction, updatedRotation, team.timeZone, transaction.now);
  return updatedRotation;
}

/** Leaves the rotation's shifts to the caller. */
export function deleteRotationDocument(transaction: Transaction, { id, teamId }: Rotation): void {
  transaction.delete(getRotationsCollection(teamId), id);
  cancelExtension(transaction, id);
}

export async function deleteRotation(transaction: Transaction, rotation: Rotation): Promise<void> {
  const shifts = await listRotationShifts(transaction, rotation, transaction.now);
  deleteRotationDocument(transaction, rotation);
  replaceShifts(transaction, rotation.teamId, shifts, endRotationShifts(shifts, transaction.now));
}

export async function previewRotation(
  transaction: Transaction,
  team: TeamZone,
  input: RotationInput,
): Promise<PlannedShift[]> {
  const fields = await validateRotationInput(transaction, team, input);
  const startMs = Math.max(transaction.now.getTime(), Date.parse(fields.startDate) - DAY_MS);
  const range = { start: new Date(startMs), end: new Date(startMs + PREVIEW_MS) };
  return planShifts(fields, team.timeZone, range).slice(0, PREVIEW_SHIFT_COUNT);
}
