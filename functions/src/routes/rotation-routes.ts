import {
  createRotationEndpoint,
  deleteRotationEndpoint,
  listRotationsEndpoint,
  previewRotationEndpoint,
  updateRotationEndpoint,
} from '@/domain/api/rotation-endpoints';
import { teamsCollection } from '@/domain/collections';
import { getRotationsCollection } from '@/domain/rotation';
import { listPage } from '../db/list-page';
import { implementRoute } from '../http/route';
import {
  createRotation,
  deleteRotation,
  getTeamRotation,
  previewRotation,
  updateRotation,
} from '../services/duty/rotations';
import { beginScheduleChange } from '../services/duty/schedule-revision';

export const rotationRoutes = [
  implementRoute(listRotationsEndpoint, ({ context, caller, query }) =>
    listPage(context.db, getRotationsCollection(caller.teamId), query, (rotations) => rotations.orderBy('name')),
  ),

  implementRoute(createRotationEndpoint, async ({ transaction, caller, body }) => {
    await beginScheduleChange(transaction, caller.teamId);
    return createRotation(transaction, await transaction.getRequired(teamsCollection, caller.teamId), body);
  }),

  implementRoute(previewRotationEndpoint, async ({ transaction, caller, body }) => ({
    items: await previewRotation(transaction, await transaction.getRequired(teamsCollection, caller.teamId), body),
  })),

  implementRoute(updateRotationEndpoint, async ({ transaction, caller, params, body }) => {
    await beginScheduleChange(transaction, caller.teamId);
    const [team, rotation] = await Promise.all([
      transaction.getRequired(teamsCollection, caller.teamId),
      getTeamRotation(transaction, caller.teamId, params.rotationId),
    ]);
    return updateRotation(transaction, team, rotation, body);
  }),

  implementRoute(deleteRotationEndpoint, async ({ transaction, caller, params }) => {
    await beginScheduleChange(transaction, caller.teamId);
    return deleteRotation(transaction, await getTeamRotation(transaction, caller.teamId, params.rotationId));
  }),
];
