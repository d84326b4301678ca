import type { Route } from '../http/route';

export const sourceRoutes: Route[] = [];
