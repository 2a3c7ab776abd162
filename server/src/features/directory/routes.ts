import type { Route } from '../../http/route.js';

export const directoryRoutes: Route[] = [];
