import type { Route } from '../http/route';

export const dutyRoutes: Route[] = [];
