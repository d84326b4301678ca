import { getZoneEndpoint, setDutyEndpoint } from '@/domain/api/duty-endpoints';
import { implementRoute, type Route } from '../http/route';
import { setDuty } from '../services/duty/duty-sessions';
import { createHandover } from '../services/duty/handovers';
import { getTeamZone } from '../services/duty/time-zone';
import { rotationRoutes } from './rotation-routes';
import { shiftRoutes } from './shift-routes';
import { swapRoutes } from './swap-routes';

export const dutyRoutes: Route[] = [
  implementRoute(setDutyEndpoint, async ({ transaction, caller, body }) => {
    const { onDuty, onDutySince } = await setDuty(transaction, caller.id, body.onDuty);
    if (body.handoverNote !== '') await createHandover(transaction, caller, body.handoverNote);
    return { onDuty, onDutySince };
  }),

  implementRoute(getZoneEndpoint, ({ transaction, caller }) => getTeamZone(transaction, caller.teamId)),

  ...shiftRoutes,
  ...rotationRoutes,
  ...swapRoutes,
];
