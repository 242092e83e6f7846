import type { Route } from '../http/defineRoute.js';

export const moduleRoutes: Route[] = [];
