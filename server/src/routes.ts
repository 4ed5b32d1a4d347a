import type { Route } from './http/route.js';
import { photoRoutes } from './modules/photos/photo-routes.js';

export const routes: Route[] = [...photoRoutes];
