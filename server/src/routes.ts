import type { Route } from './http/route.js';
import { contactRoutes } from './modules/contacts/contact-routes.js';
import { geocodingRoutes } from './modules/geocoding/geocoding-routes.js';
import { authRoutes } from './modules/auth/auth-routes.js';
import { photoRoutes } from './modules/photos/photo-routes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...photoRoutes,
  ...geocodingRoutes,
  ...contactRoutes,
];
