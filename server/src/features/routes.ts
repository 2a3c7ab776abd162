import type { Route } from '../http/route.js';
import { accountRoutes } from './accounts/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { blockRoutes } from './blocks/routes.js';
import { brandRoutes } from './brands/routes.js';
import { businessReviewRoutes } from './business-reviews/routes.js';
import { businessRoutes } from './businesses/routes.js';
import { checkRoutes } from './check/routes.js';
import { directoryRoutes } from './directory/routes.js';
import { forumRoutes } from './forum/routes.js';
import { healthRoutes } from './health/routes.js';
import { imageRoutes } from './images/routes.js';
import { ledgerRoutes } from './ledger/routes.js';
import { linkRoutes } from './links/routes.js';
import { moderationRoutes } from './moderation/routes.js';
import { paymentRoutes } from './payments/routes.js';
import { reportReviewRoutes } from './report-reviews/routes.js';
import { reportRoutes } from './reports/routes.js';
import { storyRoutes } from './stories/routes.js';
import { theftRoutes } from './thefts/routes.js';
import { watchReviewRoutes } from './watch-reviews/routes.js';
import { watchRoutes } from './watches/routes.js';

/** Express matches routes in order, so the check, which has the most traffic, comes first. */
export const routes: Route[] = [
  ...checkRoutes,
  ...healthRoutes,
  ...ledgerRoutes,
  ...directoryRoutes,
  ...brandRoutes,
  ...imageRoutes,
  ...linkRoutes,
  ...accountRoutes,
  ...alertRoutes,
  ...watchRoutes,
  ...theftRoutes,
  ...businessRoutes,
  ...paymentRoutes,
  ...forumRoutes,
  ...storyRoutes,
  ...reportRoutes,
  ...blockRoutes,
  ...moderationRoutes,
  ...watchReviewRoutes,
  ...businessReviewRoutes,
  ...reportReviewRoutes,
];
