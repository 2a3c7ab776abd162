import { maskSerial } from '../serials/serial.js';
import type { LedgerEntry } from './schemas.js';

/** The columns of `theft_reports` that make a `LedgerRow`. */
export const LEDGER_COLUMNS =
  'id, brand, model, serial, stolen_on AS "stolenOn", region, reported_at AS "reportedAt"';

export interface LedgerRow extends Omit<LedgerEntry, 'serialMasked'> {
  serial: string;
}

/** The public form of a theft report, for the ledger, its events and alerts. */
export function toLedgerEntry({
  id,
  brand,
  model,
  serial,
  stolenOn,
  region,
  reportedAt,
}: LedgerRow): LedgerEntry {
  return { id, brand, model, serialMasked: maskSerial(serial), stolenOn, region, reportedAt };
}
