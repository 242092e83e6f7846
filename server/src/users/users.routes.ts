import type { Route } from '../http/defineRoute.js';

export const userRoutes: Route[] = [];
