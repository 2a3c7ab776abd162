import { addMonths } from 'date-fns/addMonths';
import { subDays } from 'date-fns/subDays';
import { executeStatement, type Database } from '../../src/db/query.js';
import { getBrandKey } from '../../src/features/brands/key.js';
import { normalizeSearchText } from '../../src/utils/search-text.js';
import { insertRow } from './insert-row.js';
import { createPayment } from './payments.js';
import { createUser, type FactoryUser } from './users.js';

interface BusinessOptions {
  owner?: FactoryUser;
  name?: string;
  regNumber?: string;
  city?: string;
  description?: string;
  website?: string;
  brands?: string[];
  status?: string;
  rejectReason?: string;
  /** YYYY-MM-DD. */
  listingPaidUntil?: string;
  createdAt?: Date;
}

export interface FactoryBusiness {
  id: string;
  owner: FactoryUser;
  name: string;
}

function getDefaultPaidUntil(status: string): string | null {
  if (status === 'verified') return addMonths(new Date(), 6).toISOString().slice(0, 10);
  if (status === 'lapsed') return subDays(new Date(), 30).toISOString().slice(0, 10);
  return null;
}

/** The default is a verified business with an unexpired listing. */
export async function createBusiness(
  database: Database,
  options: BusinessOptions = {},
): Promise<FactoryBusiness> {
  const {
    name = 'Hartwell Vintage',
    city = 'London',
    brands = [],
    status = 'verified',
    createdAt = new Date(),
  } = options;
  const isPaid = !['applied', 'pending_payment'].includes(status);
  const isApproved = ['verified', 'lapsed'].includes(status);
  const owner =
    options.owner ?? (await createUser(database, { role: isApproved ? 'business' : 'member' }));
  const id = await insertRow(database, 'businesses', {
    user_id: owner.id,
    name,
    search_name: normalizeSearchText(name),
    reg_number: options.regNumber ?? '08841276',
    city,
    city_key: normalizeSearchText(city),
    description: options.description,
    website: options.website,
    status,
    reject_reason: options.rejectReason,
    listing_paid_until: options.listingPaidUntil ?? getDefaultPaidUntil(status),
    created_at: createdAt,
    review_requested_at: isPaid ? createdAt : null,
    verified_at: isApproved ? createdAt : null,
  });
  for (const [index, brand] of brands.entries()) {
    await executeStatement(
      database,
      'INSERT INTO business_brands (business_id, brand_key, brand, sort_index) VALUES ($1, $2, $3, $4)',
      [id, getBrandKey(brand), brand, index],
    );
  }
  if (isPaid) await createPayment(database, { userId: owner.id, purpose: 'listing', targetId: id });
  return { id, owner, name };
}
