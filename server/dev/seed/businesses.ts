import { addMonths } from 'date-fns/addMonths';
import { createBusiness, type FactoryBusiness } from '../factories/businesses.js';
import { createUser } from '../factories/users.js';
import { buildEmail } from './accounts.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { BUSINESSES } from './data/businesses/index.js';
import type { SeedBusiness } from './data/types.js';
import { formatUtcDate, getPastDate } from './dates.js';
import { drawCompanyExtract, drawIdentityCard } from './drawings/application-documents.js';
import { drawLogo } from './drawings/logo.js';
import { storeImages, type SeedImage } from './images.js';
import { insertReports } from './reports.js';

const LISTING_MONTHS = 12;

/** Keyed by business name. */
export type SeedBusinesses = Map<string, FactoryBusiness>;

function buildRegNumber(index: number): string {
  return String(10_482_716 + index * 73_819);
}

async function insertBusiness(
  { transaction, accounts }: SeedContext,
  entry: SeedBusiness,
  index: number,
): Promise<FactoryBusiness> {
  // The default age is between 30 and 300 days, so the listing has not expired.
  const { status = 'verified', age = { days: 300 - ((index * 37) % 270) } } = entry;
  const isApproved = status === 'verified' || status === 'lapsed';
  const createdAt = getPastDate(age);
  const owner = entry.account
    ? getRequiredValue(accounts, entry.account)
    : await createUser(transaction, {
        email: buildEmail(`business-${index}`),
        displayName: entry.ownerName ?? entry.name,
        role: isApproved ? 'business' : 'member',
      });
  return createBusiness(transaction, {
    ...entry,
    owner,
    createdAt,
    regNumber: buildRegNumber(index),
    listingPaidUntil: isApproved ? formatUtcDate(addMonths(createdAt, LISTING_MONTHS)) : undefined,
  });
}

function drawBusinessImages(
  { id, owner }: FactoryBusiness,
  { name, city, logo, hasDocuments }: SeedBusiness,
  regNumber: string,
): SeedImage[] {
  const ids = { ownerId: owner.id, businessId: id };
  const images: SeedImage[] = [];
  if (logo) images.push({ ...ids, kind: 'logo', svg: drawLogo(logo) });
  if (hasDocuments) {
    const company = { name, city, regNumber, directorName: owner.displayName };
    images.push(
      { ...ids, kind: 'identity', svg: drawIdentityCard(owner.displayName) },
      { ...ids, kind: 'business', svg: drawCompanyExtract(company) },
    );
  }
  return images;
}

export async function seedBusinesses(context: SeedContext): Promise<SeedBusinesses> {
  const businesses: SeedBusinesses = new Map();
  const images: SeedImage[] = [];
  for (const [index, entry] of BUSINESSES.entries()) {
    const business = await insertBusiness(context, entry, index);
    const ownerId = business.owner.id;
    await insertReports(
      context,
      { type: 'account', id: ownerId, authorId: ownerId },
      entry.reports,
    );
    images.push(...drawBusinessImages(business, entry, buildRegNumber(index)));
    businesses.set(entry.name, business);
  }
  await storeImages(context, images);
  return businesses;
}
