import type { SeedBusiness } from '../types.js';
import { BRITISH_BUSINESSES } from './british.js';
import { INTERNATIONAL_BUSINESSES } from './international.js';
import { SWISS_BUSINESSES } from './swiss.js';
import { UNLISTED_BUSINESSES } from './unlisted.js';

export const BUSINESSES: SeedBusiness[] = [
  ...BRITISH_BUSINESSES,
  ...SWISS_BUSINESSES,
  ...INTERNATIONAL_BUSINESSES,
  ...UNLISTED_BUSINESSES,
];
