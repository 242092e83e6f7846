import { authRoutes } from './auth/auth.routes.js';
import { passwordRoutes } from './auth/passwords.routes.js';
import { bootstrapRoutes } from './bootstrap/bootstrap.routes.js';
import { exportRoutes } from './exports/exports.routes.js';
import { healthRoutes } from './health/health.routes.js';
import type { Route } from './http/defineRoute.js';
import { moduleRoutes } from './modules/modules.routes.js';
import { notificationRoutes } from './notifications/notifications.routes.js';
import { overviewRoutes } from './overview/overview.routes.js';
import { pageRoutes } from './pages/pages.routes.js';
import { photoRoutes } from './photos/photos.routes.js';
import { reportRoutes } from './reports/reports.routes.js';
import { siteRoutes } from './sites/sites.routes.js';
import { userRoutes } from './users/users.routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...reportRoutes,
  ...photoRoutes,
  ...authRoutes,
  ...passwordRoutes,
  ...bootstrapRoutes,
  ...notificationRoutes,
  ...overviewRoutes,
  ...exportRoutes,
  ...moduleRoutes,
  ...siteRoutes,
  ...userRoutes,
  ...pageRoutes,
];
