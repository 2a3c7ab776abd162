import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertRecentAuthentication } from '../../http/authentication.js';
import { createFieldError } from '../../http/errors.js';
import type { OwnedResourceKey } from '../../http/ownership.js';
import { enqueueUserMail } from '../../jobs/send-mail.js';
import { assertTransitionAllowed, getNextStatus } from '../../utils/lifecycle.js';
import type { SessionUser } from '../accounts/sessions.js';
import type { BrandCatalog } from '../brands/catalog.js';
import { assertSerialAbsent } from '../serials/schemas.js';
import { WATCH_TRANSITIONS } from './lifecycle.js';
import { buildWatchMail } from './mail.js';
import { changeOwnWatch, getOwnWatch, lockOwnWatch } from './ownership.js';
import {
  deleteWatch,
  insertWatch,
  isSerialClaimed,
  updateWatch,
  type WatchFields,
  type WatchRow,
} from './queries.js';
import type { Watch, WatchBody, WatchStatus } from './schemas.js';

function resolveWatchFields(brandCatalog: BrandCatalog, body: WatchBody): WatchFields {
  const { model, serial, referenceNo = null, year = null } = body;
  const brand = brandCatalog.resolveBrand(body.brand);
  assertSerialAbsent(serial, { brand: brand.name, model, referenceNo });
  return { brandKey: brand.key, brand: brand.name, model, serial, referenceNo, year };
}

export async function createWatch(
  dependencies: Dependencies,
  ownerId: string,
  body: WatchBody,
): Promise<Watch> {
  const id = await insertWatch(
    dependencies.pool,
    ownerId,
    resolveWatchFields(dependencies.brandCatalog, body),
  );
  return getOwnWatch(dependencies, { id, ownerId });
}

export function editWatch(
  dependencies: Dependencies,
  key: OwnedResourceKey,
  changes: Partial<WatchBody>,
): Promise<Watch> {
  return changeOwnWatch(dependencies, key, async (transaction, watch) => {
    assertTransitionAllowed(WATCH_TRANSITIONS.edit, watch.status);
    const fields = resolveWatchFields(dependencies.brandCatalog, { ...watch, ...changes });
    await updateWatch(transaction, { ...watch, ...fields });
  });
}

async function advanceRegistration(
  transaction: Transaction,
  watch: WatchRow,
  status: WatchStatus,
): Promise<void> {
  const isDisputed = status === 'pending_review' && (await isSerialClaimed(transaction, watch));
  await updateWatch(transaction, { ...watch, status, isDisputed, rejectReason: null });
}

export function submitWatch(dependencies: Dependencies, key: OwnedResourceKey): Promise<Watch> {
  return changeOwnWatch(dependencies, key, async (transaction, watch) => {
    const status = getNextStatus(WATCH_TRANSITIONS.submit, watch.status);
    if (watch.proofs.length === 0)
      throw createFieldError('proofs', 'Add at least one proof photo.');
    await advanceRegistration(transaction, watch, status);
  });
}

export function applyRegistrationPayment(transaction: Transaction, watch: WatchRow): Promise<void> {
  return advanceRegistration(
    transaction,
    watch,
    getNextStatus(WATCH_TRANSITIONS.pay, watch.status),
  );
}

export function deleteOwnWatch(
  { pool }: Dependencies,
  user: SessionUser,
  watchId: string,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const watch = await lockOwnWatch(transaction, { id: watchId, ownerId: user.id });
    assertTransitionAllowed(WATCH_TRANSITIONS.delete, watch.status);
    if (watch.certificate) {
      assertRecentAuthentication(user);
      await enqueueUserMail(transaction, user.id, buildWatchMail('deleted', watch));
    }
    await deleteWatch(transaction, watch.id);
  });
}
