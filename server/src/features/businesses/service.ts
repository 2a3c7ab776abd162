import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createFieldError, requireResource } from '../../http/errors.js';
import type { OwnedResourceKey } from '../../http/ownership.js';
import { assertTransitionAllowed, getNextStatus } from '../../utils/lifecycle.js';
import { BUSINESS_TRANSITIONS } from './lifecycle.js';
import {
  extendListing,
  findBusiness,
  insertBusiness,
  lockBusiness,
  replaceBusinessBrands,
  updateBusiness,
} from './queries.js';
import {
  documentBodySchema,
  type ApplicationBody,
  type Business,
  type BusinessUpdateBody,
} from './schemas.js';

export async function lockOwnBusiness(
  transaction: Transaction,
  { id, ownerId }: OwnedResourceKey,
): Promise<Business> {
  const business = await lockBusiness(transaction, id);
  if (business?.userId !== ownerId) throw new ApiError('not_found');
  return business;
}

export async function createBusiness(
  { pool }: Dependencies,
  userId: string,
  body: ApplicationBody,
): Promise<Business> {
  const row = await insertBusiness(pool, userId, body);
  if (row === null) throw new ApiError('business_exists');
  return requireResource(await findBusiness(pool, row.id));
}

function assertLegalDetailsEditable({ status, listingPaidUntil }: Business): void {
  assertTransitionAllowed(BUSINESS_TRANSITIONS.editApplication, status);
  // A business whose verification was revoked is `rejected`, but keeps its followers.
  if (listingPaidUntil !== null) {
    throw new ApiError('invalid_transition', {
      message: 'The legal name and registration number are fixed once verified.',
    });
  }
}

export function editBusiness(
  { pool, brandCatalog }: Dependencies,
  key: OwnedResourceKey,
  changes: BusinessUpdateBody,
): Promise<Business> {
  return withTransaction(pool, async (transaction) => {
    const business = await lockOwnBusiness(transaction, key);
    const editedBusiness = { ...business, ...changes };
    assertTransitionAllowed(BUSINESS_TRANSITIONS.editProfile, business.status);
    if (editedBusiness.name !== business.name || editedBusiness.regNumber !== business.regNumber) {
      assertLegalDetailsEditable(business);
    }

    await updateBusiness(transaction, editedBusiness);
    if (changes.brands) {
      const brands = changes.brands.map((name) => brandCatalog.resolveBrand(name));
      await replaceBusinessBrands(transaction, business.id, brands);
    }
    return requireResource(await findBusiness(transaction, business.id));
  });
}

export function submitApplication(
  { pool }: Dependencies,
  key: OwnedResourceKey,
): Promise<Business> {
  return withTransaction(pool, async (transaction) => {
    const business = await lockOwnBusiness(transaction, key);
    const status = getNextStatus(BUSINESS_TRANSITIONS.submit, business.status);
    for (const kind of documentBodySchema.shape.kind.options) {
      if (!business.documents.some((document) => document.kind === kind)) {
        throw createFieldError('documents', `Add a photo of the ${kind} document.`);
      }
    }
    await updateBusiness(transaction, { ...business, status, rejectReason: null });
    return requireResource(await findBusiness(transaction, business.id));
  });
}

export async function applyListingPayment(
  transaction: Transaction,
  business: Business,
): Promise<void> {
  const status = getNextStatus(BUSINESS_TRANSITIONS.pay, business.status);
  await updateBusiness(transaction, { ...business, status });
  // The first period starts at approval. A renewal needs no review.
  if (status === 'verified') await extendListing(transaction, business.id);
}
