import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { getShiftsCollection, teamsCollection } from '@/domain/collections';
import { DAY_MS } from '@/domain/primitives';
import { getRotationsCollection, type Rotation, type RotationFields, type RotationInput } from '@/domain/rotation';
import type { Shift } from '@/domain/shift';
import type { Team } from '@/domain/team';
import type { Transaction } from '../../db/transaction';
import { ApiError, createFieldError, createNotFoundError, parseInput } from '../../http/api-error';
import { generateId } from '../../identifiers';
import { cancelTask, defineTaskType, implementTask, scheduleTask } from '../../tasks/task';
import { type PlannedShift, planShifts } from './plan-shifts';
import { createRotationShift, endRotationShifts, replanRotationShifts } from './rotation-shifts';
import { assertActiveMembers } from './schedule-members';
import { replaceShifts } from './shift-documents';
import { timeZoneSchema } from './time-zone';

const HORIZON_MS = 366 * DAY_MS;
const EXTENSION_INTERVAL_HOURS = 24;
const MAX_ROTATION_COUNT = 20;
const PREVIEW_MS = 62 * DAY_MS;
const PREVIEW_SHIFT_COUNT = 6;

type TeamZone = Pick<Team, 'id' | 'timeZone'>;

const extensionTaskType = defineTaskType('rotationExtension', z.object({ teamId: z.string(), rotationId: z.string() }));

function getHorizon(now: Date): Date {
  return new Date(now.getTime() + HORIZON_MS);
}

function scheduleExtension(transaction: Transaction, { id: rotationId, teamId }: Rotation): void {
  const dueAt = addHours(transaction.now, EXTENSION_INTERVAL_HOURS);
  scheduleTask(transaction, extensionTaskType, { key: rotationId, dueAt, payload: { teamId, rotationId } });
}

function listRemainingShifts(transaction: Transaction, { id, teamId }: Rotation): Promise<Shift[]> {
  return transaction.query(getShiftsCollection(teamId), (query) =>
    query.where('rotationId', '==', id).where('end', '>', transaction.now),
  );
}

async function checkInput(transaction: Transaction, team: TeamZone, input: RotationInput): Promise<RotationFields> {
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

/** Stores `rotation`, and makes its shifts follow it from now on. */
async function applyRotation(transaction: Transaction, team: TeamZone, rotation: Rotation): Promise<void> {
  const shifts = await listRemainingShifts(transaction, rotation);
  transaction.set(getRotationsCollection(team.id), rotation);
  replaceShifts(transaction, team.id, shifts, replanRotationShifts(rotation, team.timeZone, shifts, transaction.now));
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
  const fields = await checkInput(transaction, team, input);
  if ((await transaction.count(getRotationsCollection(team.id))) >= MAX_ROTATION_COUNT) {
    throw new ApiError(409, 'too_many_rotations', `A team has at most ${MAX_ROTATION_COUNT} rotations`);
  }
  const generatedUntil = getHorizon(transaction.now);
  const rotation = { ...fields, id: generateId(), teamId: team.id, generatedUntil, excludedPeriods: [] };
  await applyRotation(transaction, team, rotation);
  scheduleExtension(transaction, rotation);
  return rotation;
}

export async function updateRotation(
  transaction: Transaction,
  team: TeamZone,
  rotation: Rotation,
  input: RotationInput,
): Promise<Rotation> {
  const updatedRotation = { ...rotation, ...(await checkInput(transaction, team, input)) };
  await applyRotation(transaction, team, updatedRotation);
  return updatedRotation;
}

/** Keeps each rotation's wall times after a change of the team's time zone. `team.timeZone` is the new zone. */
export async function regenerateRotations(transaction: Transaction, team: TeamZone): Promise<void> {
  const rotations = await transaction.query(getRotationsCollection(team.id));
  await Promise.all(rotations.map((rotation) => applyRotation(transaction, team, rotation)));
}

/** Leaves the rotation's shifts to the caller. */
export function deleteRotationDocument(transaction: Transaction, { id, teamId }: Rotation): void {
  transaction.delete(getRotationsCollection(teamId), id);
  cancelTask(transaction, extensionTaskType, id);
}

export async function deleteRotation(transaction: Transaction, rotation: Rotation): Promise<void> {
  const shifts = await listRemainingShifts(transaction, rotation);
  deleteRotationDocument(transaction, rotation);
  replaceShifts(transaction, rotation.teamId, shifts, endRotationShifts(shifts, transaction.now));
}

export async function previewRotation(
  transaction: Transaction,
  team: TeamZone,
  input: RotationInput,
): Promise<PlannedShift[]> {
  const fields = await checkInput(transaction, team, input);
  const startMs = Math.max(transaction.now.getTime(), Date.parse(fields.startDate) - DAY_MS);
  const range = { start: new Date(startMs), end: new Date(startMs + PREVIEW_MS) };
  return planShifts(fields, team.timeZone, range).slice(0, PREVIEW_SHIFT_COUNT);
}

export const rotationExtensionTaskHandler = implementTask(extensionTaskType, async ({ transaction, payload }) => {
  const collection = getRotationsCollection(payload.teamId);
  const rotation = await transaction.get(collection, payload.rotationId);
  if (!rotation) return;
  const team = await transaction.getRequired(teamsCollection, payload.teamId);
  const range = { start: rotation.generatedUntil, end: getHorizon(transaction.now) };
  const newShifts = planShifts(rotation, team.timeZone, range)
    .filter(({ start }) => start >= range.start)
    .map((plannedShift) => createRotationShift(rotation, plannedShift));
  transaction.update(collection, rotation.id, { generatedUntil: range.end });
  if (newShifts.length > 0) replaceShifts(transaction, team.id, [], newShifts);
  scheduleExtension(transaction, rotation);
});
