import {
  createShiftEndpoint,
  deleteShiftEndpoint,
  listShiftsEndpoint,
  updateShiftEndpoint,
} from '@/domain/api/shift-endpoints';
import { getShiftsCollection } from '@/domain/collections';
import { listPage } from '../db/list-page';
import { implementRoute } from '../http/route';
import { beginScheduleChange } from '../services/duty/schedule-revision';
import { createOverlapQuery, getTeamShift } from '../services/duty/shift-documents';
import { addShift, deleteShift, updateShift } from '../services/duty/shifts';

export const shiftRoutes = [
  implementRoute(listShiftsEndpoint, ({ context, caller, query }) =>
    listPage(
      context.db,
      getShiftsCollection(caller.teamId),
      query,
      createOverlapQuery({ start: query.from, end: query.to }),
    ),
  ),

  implementRoute(createShiftEndpoint, ({ transaction, caller, body }) => addShift(transaction, caller.teamId, body)),

  implementRoute(updateShiftEndpoint, async ({ transaction, caller, params, body }) => {
    await beginScheduleChange(transaction, caller.teamId);
    return updateShift(transaction, await getTeamShift(transaction, caller.teamId, params.shiftId), body);
  }),

  implementRoute(deleteShiftEndpoint, async ({ transaction, caller, params }) => {
    await beginScheduleChange(transaction, caller.teamId);
    return deleteShift(transaction, await getTeamShift(transaction, caller.teamId, params.shiftId));
  }),
];
