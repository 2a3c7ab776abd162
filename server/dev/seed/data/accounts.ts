/** The test logins that dev/README.md lists. */
export const TEST_LOGINS = [
  // Has no watches, business, posts or follows.
  { key: 'member', displayName: 'Noor Haddad' },
  // Has a watch in every status.
  { key: 'owner', displayName: 'Elena Marsh' },
  // Runs the verified business Hartwell Vintage.
  { key: 'dealer', displayName: 'Tom Hartwell', role: 'business' },
  // Has a business under review.
  { key: 'applicant', displayName: 'Inês Carvalho' },
  { key: 'moderator', displayName: 'Sam Okafor', role: 'moderator' },
] as const;

export const FORUM_HANDLES = [
  'tropic_dial',
  'calibre321',
  'flatlink',
  'ghost_bezel',
  'hairspring',
  'pie_pan',
  'lug_to_lug',
  'sector_sue',
  'beat_error',
  'no_date_nina',
  'quickflip_deals',
  'escrow_express',
] as const;

/** The local part of the account's e-mail address. */
export type AccountKey = (typeof TEST_LOGINS)[number]['key'] | (typeof FORUM_HANDLES)[number];

export const BLOCKS: { blocker: AccountKey; blocked: AccountKey }[] = [
  { blocker: 'owner', blocked: 'quickflip_deals' },
];
