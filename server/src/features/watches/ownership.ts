import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { requireOwnResource, type OwnedResourceKey } from '../../http/ownership.js';
import { getCertificateUrl } from '../certificates/code.js';
import { maskSerial } from '../serials/serial.js';
import { findWatch, lockWatch, type WatchRow } from './queries.js';
import type { Watch } from './schemas.js';

/** The only function that puts a full serial into a response. `row` must belong to the caller. */
export function toOwnWatch(row: WatchRow, publicUrl: string): Watch {
  return {
    id: row.id,
    brand: row.brand,
    model: row.model,
    serial: row.serial,
    serialMasked: maskSerial(row.serial),
    referenceNo: row.referenceNo,
    year: row.year,
    status: row.status,
    isDisputed: row.isDisputed,
    rejectReason: row.rejectReason,
    hasFailedPayment: row.hasFailedPayment,
    createdAt: row.createdAt,
    proofs: row.proofs,
    certificate: row.certificate && {
      ...row.certificate,
      url: getCertificateUrl(publicUrl, row.certificate.code),
    },
    theftReport: row.theftReport,
  };
}

export async function getOwnWatch(
  { pool, config }: Dependencies,
  { id, ownerId }: OwnedResourceKey,
): Promise<Watch> {
  return toOwnWatch(requireOwnResource(await findWatch(pool, id), ownerId), config.PUBLIC_URL);
}

export async function lockOwnWatch(
  transaction: Transaction,
  { id, ownerId }: OwnedResourceKey,
): Promise<WatchRow> {
  return requireOwnResource(await lockWatch(transaction, id), ownerId);
}

/** Runs `callback` with the watch locked, and returns the watch after the commit. */
export async function changeOwnWatch(
  dependencies: Dependencies,
  key: OwnedResourceKey,
  callback: (transaction: Transaction, watch: WatchRow) => Promise<void>,
): Promise<Watch> {
  await withTransaction(dependencies.pool, async (transaction) =>
    callback(transaction, await lockOwnWatch(transaction, key)),
  );
  return getOwnWatch(dependencies, key);
}
