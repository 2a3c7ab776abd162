import type { Page } from '@/app/api/operations';
import type {
  Author,
  Brand,
  Business,
  CheckResult,
  Comment,
  Image,
  LedgerEntry,
  Listing,
  Payment,
  ReportReview,
  Story,
  Thread,
  User,
  Watch,
  WatchReview,
} from '@/app/api/schema';

export const API_URL = 'https://lugmark.test';
export const SERIAL = 'AB1234CD';
export const MASKED_SERIAL = 'AB••••CD';
export const CERTIFICATE_CODE = 'K7MQ4XH9TD';
export const CERTIFICATE_URL = `${API_URL}/c/${CERTIFICATE_CODE}`;
const TIMESTAMP = '2026-06-01T00:00:00.000Z';
export const CERTIFICATE = { code: CERTIFICATE_CODE, issuedAt: TIMESTAMP, url: CERTIFICATE_URL };

const PUBLIC_WATCH = { brand: 'Omega', model: 'Seamaster', serialMasked: MASKED_SERIAL };
const THEFT_REPORT = {
  id: 'theft-1',
  stolenOn: '2026-05-30',
  region: 'London, UK',
  reportedAt: TIMESTAMP,
};

function defineFactory<Value>(defaults: Value): (overrides?: Partial<Value>) => Value {
  return (overrides) => ({ ...defaults, ...overrides });
}

export function buildPage<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null, totalCount: items.length };
}

export const buildUser = defineFactory<User>({
  id: 'user-1',
  email: 'alex@example.com',
  displayName: 'Alex Morgan',
  role: 'member',
  pushOptIn: false,
  createdAt: TIMESTAMP,
  suspension: null,
});

export const buildBrand = defineFactory<Brand>({
  key: 'omega',
  name: 'Omega',
  aliases: [],
  popularityRank: null,
});

export const buildImage = defineFactory<Image>({
  id: 'image-1',
  kind: 'receipt',
  url: '/images/image-1',
  thumbnailUrl: '/images/image-1/thumbnail',
  width: 800,
  height: 600,
});

export const buildNoRecordResult = defineFactory<CheckResult>({
  result: 'no_record',
  checkedAt: TIMESTAMP,
  query: { brand: 'Omega', serialMasked: MASKED_SERIAL, code: null },
  watch: null,
  certificate: null,
  theftReport: null,
  stolenSubject: null,
  isSerialMatch: null,
  hasSimilarStolenSerial: false,
  isBrandUnlisted: false,
  brandSuggestions: [],
});

export const buildRegisteredResult = defineFactory(
  buildNoRecordResult({ result: 'registered', watch: PUBLIC_WATCH }),
);

export const buildStolenResult = defineFactory(
  buildRegisteredResult({ result: 'stolen', theftReport: THEFT_REPORT, stolenSubject: 'serial' }),
);

export const buildCertificateResult = defineFactory(
  buildRegisteredResult({
    query: { brand: 'Omega', serialMasked: null, code: CERTIFICATE_CODE },
    certificate: { code: CERTIFICATE_CODE, issuedAt: TIMESTAMP, revoked: false },
  }),
);

export const buildLedgerEntry = defineFactory<LedgerEntry>({ ...PUBLIC_WATCH, ...THEFT_REPORT });

const REGISTRATION = {
  ...PUBLIC_WATCH,
  id: 'watch-1',
  referenceNo: '210.30.42',
  year: 2021,
  isDisputed: false,
  proofs: [buildImage()],
};

export const buildDraftWatch = defineFactory<Watch>({
  ...REGISTRATION,
  serial: SERIAL,
  status: 'draft',
  rejectReason: null,
  hasFailedPayment: false,
  createdAt: TIMESTAMP,
  certificate: null,
  theftReport: null,
});

export const buildVerifiedWatch = defineFactory(
  buildDraftWatch({ status: 'verified', certificate: CERTIFICATE }),
);

export const buildStolenWatch = defineFactory(
  buildVerifiedWatch({ status: 'stolen', theftReport: { ...THEFT_REPORT, policeRef: 'CAD-4471' } }),
);

export const buildPayment = defineFactory<Payment>({
  id: 'payment-1',
  purpose: 'watch_registration',
  targetId: 'watch-1',
  status: 'succeeded',
  providerRef: 'transaction-1',
});

const BUSINESS_PROFILE = {
  id: 'business-1',
  userId: 'user-2',
  name: 'Harbour Watches',
  city: 'Bristol',
  description: 'Vintage divers since 1984.',
  website: 'https://harbour.example',
  brands: ['Omega'],
  logo: buildImage({ kind: 'logo' }),
  followerCount: 12,
};

export const buildListing = defineFactory<Listing>({
  ...BUSINESS_PROFILE,
  websiteLabel: 'harbour.example',
  verifiedAt: TIMESTAMP,
  isFollowed: false,
});

export const buildBusiness = defineFactory<Business>({
  ...BUSINESS_PROFILE,
  regNumber: '08812345',
  documents: [buildImage({ kind: 'identity' })],
  status: 'verified',
  rejectReason: null,
  hasFailedPayment: false,
  listingPaidUntil: '2027-06-01',
  submittedAt: TIMESTAMP,
});

export const buildAuthor = defineFactory<Author>({
  id: 'user-3',
  displayName: 'Sam Reid',
  business: null,
});

export const buildThread = defineFactory<Thread>({
  id: 'thread-1',
  author: buildAuthor(),
  category: 'authentication',
  title: 'Is this dial original?',
  body: 'The lume looks too even.',
  commentCount: 1,
  createdAt: TIMESTAMP,
});

export const buildComment = defineFactory<Comment>({
  id: 'comment-1',
  threadId: 'thread-1',
  author: buildAuthor(),
  body: 'It is a service dial.',
  createdAt: TIMESTAMP,
});

export const buildStory = defineFactory<Story>({
  id: 'story-1',
  businessId: 'business-1',
  author: buildAuthor({ business: { id: 'business-1', city: 'Bristol', logo: null } }),
  text: 'New stock this week.',
  image: buildImage({ kind: 'story' }),
  isFollowed: false,
  createdAt: TIMESTAMP,
});

export const buildWatchReview = defineFactory<WatchReview>({
  ...REGISTRATION,
  status: 'pending_review',
  submittedAt: TIMESTAMP,
  isOwn: false,
  isBrandUnlisted: false,
  brandSuggestions: [],
  activeRegistration: null,
  openTheftReportId: null,
  hasSimilarStolenSerial: false,
});

export const buildReportReview = defineFactory<ReportReview>({
  targetType: 'story',
  targetId: 'story-1',
  isHidden: false,
  reportCount: 1,
  firstReportedAt: TIMESTAMP,
  author: buildAuthor(),
  hasVerifiedBusiness: false,
  posts: [{ ...buildStory(), type: 'story', threadTitle: null }],
  reports: [{ id: 'report-1', reason: 'spam', note: null, createdAt: TIMESTAMP }],
});
