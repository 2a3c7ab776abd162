import type { Thread } from '../../../../src/features/forum/schemas.js';
import type { SeedThread } from '../types.js';
import { AUTHENTICATION_THREADS } from './authentication.js';
import { BUYING_SELLING_THREADS } from './buying-selling.js';
import { VALUES_THREADS } from './values.js';

export const THREADS_BY_CATEGORY: Record<Thread['category'], SeedThread[]> = {
  authentication: AUTHENTICATION_THREADS,
  values: VALUES_THREADS,
  buying_selling: BUYING_SELLING_THREADS,
};
