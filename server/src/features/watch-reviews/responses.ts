import type { BrandCatalog } from '../brands/catalog.js';
import { maskSerial } from '../serials/serial.js';
import type { RegistrationRow, WatchReviewRow } from './queries.js';
import type { Registration, WatchReview } from './schemas.js';

/** Moderators receive neither the full serial nor the owner. */
function toRegistration(row: RegistrationRow, moderatorId: string): Registration {
  return {
    id: row.id,
    brand: row.brand,
    model: row.model,
    serialMasked: maskSerial(row.serial),
    referenceNo: row.referenceNo,
    year: row.year,
    status: row.status,
    isDisputed: row.isDisputed,
    proofs: row.proofs,
    submittedAt: row.submittedAt,
    isOwn: row.ownerId === moderatorId,
  };
}

export function toWatchReview(
  row: WatchReviewRow,
  moderatorId: string,
  brandCatalog: BrandCatalog,
): WatchReview {
  const brand = brandCatalog.resolveBrand(row.registration.brand);
  return {
    ...toRegistration(row.registration, moderatorId),
    isBrandUnlisted: !brand.isListed,
    brandSuggestions: brand.isListed ? [] : brandCatalog.suggestBrands(brand.key),
    activeRegistration:
      row.activeRegistration && toRegistration(row.activeRegistration, moderatorId),
    openTheftReportId: row.openTheftReportId,
    hasSimilarStolenSerial: row.hasSimilarStolenSerial,
  };
}
