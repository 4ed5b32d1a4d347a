import type { Route } from './http/route.js';
import { accountRoutes } from './modules/account/account-routes.js';
import { analysisRoutes } from './modules/analysis/analysis-routes.js';
import { authRoutes } from './modules/auth/auth-routes.js';
import { contactRoutes } from './modules/contacts/contact-routes.js';
import { geocodingRoutes } from './modules/geocoding/geocoding-routes.js';
import { healthRoutes } from './modules/health/health-routes.js';
import { photoRoutes } from './modules/photos/photo-routes.js';
import { nearbyRoutes } from './modules/reports/nearby/nearby-routes.js';
import { reportRoutes } from './modules/reports/report-routes.js';
import { serviceTypeRoutes } from './modules/service-types/service-type-routes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...accountRoutes,
  ...photoRoutes,
  ...serviceTypeRoutes,
  ...reportRoutes,
  ...nearbyRoutes,
  ...analysisRoutes,
  ...geocodingRoutes,
  ...contactRoutes,
  ...healthRoutes,
];
