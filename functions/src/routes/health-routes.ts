import { getHealthEndpoint, getTimeEndpoint } from '@/domain/api/health-endpoints';
import { implementRawRoute, implementRoute } from '../http/route';
import { getHealth } from '../services/health/get-health';

export const healthRoutes = [
  implementRawRoute(getHealthEndpoint, async ({ context, response }) => {
    const health = await getHealth(context);
    response.status(health.status === 'failing' ? 503 : 200).json(health);
  }),

  implementRoute(getTimeEndpoint, ({ transaction }) => ({ now: transaction.now })),
];
