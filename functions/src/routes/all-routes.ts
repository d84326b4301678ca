import type { Route } from '../http/route';
import { accountRoutes } from './account-routes';
import { alertRoutes } from './alert-routes';
import { alertQueryRoutes } from './alert-query-routes';
import { deviceRoutes } from './device-routes';
import { dutyRoutes } from './duty-routes';
import { gatewayRoutes } from './gateway-routes';
import { healthRoutes } from './health-routes';
import { mailRoutes } from './mail-routes';
import { mediaRoutes } from './media-routes';
import { createOpenApiRoute } from './openapi-route';
import { policyRoutes } from './policy-routes';
import { presetRoutes } from './preset-routes';
import { reportRoutes } from './report-routes';
import { sourceRoutes } from './source-routes';
import { teamRoutes } from './team-routes';
import { webhookRoutes } from './webhook-routes';

const featureRoutes: Route[] = [
  ...webhookRoutes,
  ...alertRoutes,
  ...alertQueryRoutes,
  ...presetRoutes,
  ...mediaRoutes,
  ...policyRoutes,
  ...dutyRoutes,
  ...reportRoutes,
  ...sourceRoutes,
  ...teamRoutes,
  ...accountRoutes,
  ...deviceRoutes,
  ...gatewayRoutes,
  ...healthRoutes,
];

/** The routes of the `api` function. */
export const apiRoutes: Route[] = [...featureRoutes, createOpenApiRoute(featureRoutes, mailRoutes)];

/** The routes of the `mail` function, which has the memory for a 25 MB message. */
export const mailFunctionRoutes: Route[] = mailRoutes;
