import type { Duration } from 'date-fns';
import type { BusinessStatus } from '../../../src/features/businesses/schemas.js';
import type { ReportBody } from '../../../src/features/reports/schemas.js';
import type { WatchStatus } from '../../../src/features/watches/schemas.js';
import type { LogoDesign } from '../drawings/logo.js';
import type { WatchDesign } from '../drawings/palette.js';
import type { ProofKind } from '../drawings/proofs.js';
import type { AccountKey } from './accounts.js';

// Every `age` is the duration between the row's creation and the seed run.

interface Ownership {
  /** The owner. If undefined, a user is created for this entry. */
  account?: AccountKey;
  /** The display name of the created user. */
  ownerName?: string;
}

export interface SeedTheft {
  age: Duration;
  region: string;
  policeRef?: string;
}

export interface SeedWatch extends Ownership {
  status: WatchStatus;
  brand: string;
  model: string;
  serial: string;
  age: Duration;
  /** The duration since the review was requested. Defaults to `age`. */
  submissionAge?: Duration;
  code?: string;
  referenceNo?: string;
  year?: number;
  isDisputed?: boolean;
  hasFailedPayment?: boolean;
  rejectReason?: string;
  theft?: SeedTheft;
  proofs?: ProofKind[];
  /** The brand printed on the proofs. Defaults to `brand`. */
  proofBrand?: string;
  /** The row that is deleted after the watch is inserted. */
  deletion?: 'watch' | 'account';
}

export interface SeedReport extends Pick<ReportBody, 'reason'> {
  reporter: AccountKey;
  age: Duration;
  note?: string;
}

export interface SeedBusiness extends Ownership {
  name: string;
  city: string;
  description: string;
  /** Catalog names. */
  brands: string[];
  website?: string;
  /** Defaults to `verified`. */
  status?: BusinessStatus;
  age?: Duration;
  rejectReason?: string;
  /** Includes `followers`. */
  followerCount?: number;
  followers?: AccountKey[];
  logo?: LogoDesign;
  hasDocuments?: boolean;
  /** Open reports on the owner's account. */
  reports?: SeedReport[];
}

export interface SeedStory {
  businessName: string;
  age: Duration;
  text: string;
  image?: WatchDesign;
  reports?: SeedReport[];
}

type SeedComment = [author: AccountKey, body: string, reports?: SeedReport[]];

export interface SeedThread {
  author: AccountKey;
  age: Duration;
  title: string;
  body: string;
  /** Oldest first. */
  comments: SeedComment[];
  reports?: SeedReport[];
}
