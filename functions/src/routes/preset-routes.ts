import type { Route } from '../http/route';

export const presetRoutes: Route[] = [];
