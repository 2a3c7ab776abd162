import { randomInt } from 'node:crypto';
import type { Database } from '../../src/db/query.js';
import { getBrandKey } from '../../src/features/brands/key.js';
import { generateCertificateCode } from '../../src/features/certificates/code.js';
import { normalizeSearchText } from '../../src/utils/search-text.js';
import { insertRow } from './insert-row.js';
import { createPayment } from './payments.js';
import { createUser, type FactoryUser } from './users.js';

const UNPAID_STATUSES = ['draft', 'pending_payment'];

interface WatchOptions {
  owner?: FactoryUser;
  /** A catalog name or an unlisted brand. Aliases are not resolved. */
  brand?: string;
  model?: string;
  /** A normalized serial. */
  serial?: string;
  referenceNo?: string;
  year?: number;
  status?: string;
  isDisputed?: boolean;
  rejectReason?: string;
  createdAt?: Date;
}

interface VerifiedWatchOptions extends WatchOptions {
  code?: string;
}

export interface StolenWatchOptions extends VerifiedWatchOptions {
  stolenOn?: string;
  region?: string;
  policeRef?: string;
  reportedAt?: Date;
}

export interface FactoryWatch {
  id: string;
  owner: FactoryUser;
  brand: string;
  model: string;
  serial: string;
}

export interface FactoryVerifiedWatch extends FactoryWatch {
  code: string;
}

export interface FactoryStolenWatch extends FactoryVerifiedWatch {
  theftReportId: string;
}

/** Creates a watch without a certificate. The default status is `draft`. */
export async function createWatch(
  database: Database,
  options: WatchOptions = {},
): Promise<FactoryWatch> {
  const {
    brand = 'Omega',
    model = 'Seamaster',
    serial = `W${randomInt(1e8, 1e9)}`,
    status = 'draft',
    createdAt = new Date(),
  } = options;
  const owner = options.owner ?? (await createUser(database));
  const isPaid = !UNPAID_STATUSES.includes(status);
  const id = await insertRow(database, 'watches', {
    owner_id: owner.id,
    brand_key: getBrandKey(brand),
    brand,
    model,
    serial,
    reference_no: options.referenceNo,
    year: options.year,
    status,
    is_disputed: options.isDisputed,
    reject_reason: options.rejectReason,
    created_at: createdAt,
    review_requested_at: isPaid ? createdAt : null,
  });
  if (isPaid)
    await createPayment(database, {
      userId: owner.id,
      purpose: 'watch_registration',
      targetId: id,
    });
  return { id, owner, brand, model, serial };
}

export async function createVerifiedWatch(
  database: Database,
  options: VerifiedWatchOptions = {},
): Promise<FactoryVerifiedWatch> {
  const { code = generateCertificateCode() } = options;
  const watch = await createWatch(database, { status: 'verified', ...options });
  await insertRow(database, 'certificates', {
    watch_id: watch.id,
    code,
    brand_key: getBrandKey(watch.brand),
    brand: watch.brand,
    serial: watch.serial,
    issued_at: options.createdAt,
  });
  return { ...watch, code };
}

async function createReportedWatch(
  database: Database,
  options: StolenWatchOptions,
): Promise<FactoryStolenWatch> {
  const { region = 'London, UK', reportedAt = new Date() } = options;
  const watch = await createVerifiedWatch(database, options);
  const theftReportId = await insertRow(database, 'theft_reports', {
    watch_id: watch.id,
    brand_key: getBrandKey(watch.brand),
    brand: watch.brand,
    model: watch.model,
    serial: watch.serial,
    model_key: normalizeSearchText(watch.model),
    search_text: normalizeSearchText(`${watch.brand} ${watch.model}`),
    stolen_on: options.stolenOn ?? reportedAt.toISOString().slice(0, 10),
    region,
    police_ref: options.policeRef,
    reported_at: reportedAt,
    closed_at: options.status === 'recovered' ? new Date() : null,
  });
  return { ...watch, theftReportId };
}

/** Inserts rows only: no ledger event or alert is published. */
export function createStolenWatch(
  database: Database,
  options: StolenWatchOptions = {},
): Promise<FactoryStolenWatch> {
  return createReportedWatch(database, { ...options, status: 'stolen' });
}

export function createRecoveredWatch(
  database: Database,
  options: StolenWatchOptions = {},
): Promise<FactoryStolenWatch> {
  return createReportedWatch(database, { ...options, status: 'recovered' });
}
