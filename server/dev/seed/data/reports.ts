import type { SeedReport } from './types.js';

export const THREAD_REPORTS: SeedReport[] = [
  { reporter: 'flatlink', reason: 'spam', age: { hours: 30 } },
  {
    reporter: 'hairspring',
    reason: 'fraud',
    age: { hours: 21 },
    note: '“No questions asked” is an invitation to sell stolen watches.',
  },
];

/** Three open reports hide their target. */
export const COMMENT_REPORTS: SeedReport[] = [
  {
    reporter: 'calibre321',
    reason: 'fraud',
    age: { minutes: 70 },
    note: 'Wants me to post the watch and pay a fee up front.',
  },
  {
    reporter: 'ghost_bezel',
    reason: 'fraud',
    age: { minutes: 55 },
    note: 'I can’t find this escrow company in any register.',
  },
  { reporter: 'sector_sue', reason: 'spam', age: { minutes: 40 } },
];

export const STORY_REPORTS: SeedReport[] = [
  {
    reporter: 'pie_pan',
    reason: 'other',
    age: { hours: 9 },
    note: 'Nobody can guarantee a return on a watch. This will mislead new buyers.',
  },
];

export const ACCOUNT_REPORTS: SeedReport[] = [
  {
    reporter: 'lug_to_lug',
    reason: 'fraud',
    age: { hours: 16 },
    note: 'They took my deposit six weeks ago and have stopped answering.',
  },
  { reporter: 'no_date_nina', reason: 'spam', age: { hours: 4 } },
];
