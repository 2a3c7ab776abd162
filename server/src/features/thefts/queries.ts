import { executeStatement, queryOptionalRow, queryRow, type Database } from '../../db/query.js';
import { normalizeSearchText } from '../../utils/search-text.js';
import { LEDGER_COLUMNS, type LedgerRow } from '../ledger/entries.js';
import type { WatchRow } from '../watches/queries.js';
import type { TheftReportBody } from './schemas.js';

export function insertTheftReport(
  database: Database,
  { id, brandKey, brand, model, serial }: WatchRow,
  { stolenOn, region, policeRef }: TheftReportBody,
): Promise<LedgerRow> {
  const modelKey = normalizeSearchText(model);
  const searchText = normalizeSearchText(`${brand} ${model}`);
  return queryRow(
    database,
    `INSERT INTO theft_reports (watch_id, brand_key, brand, model, serial, model_key, search_text,
       stolen_on, region, police_ref)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     RETURNING ${LEDGER_COLUMNS}`,
    [id, brandKey, brand, model, serial, modelKey, searchText, stolenOn, region, policeRef],
  );
}

export function updatePoliceRef(
  database: Database,
  watchId: string,
  policeRef: string | null,
): Promise<void> {
  return executeStatement(
    database,
    'UPDATE theft_reports SET police_ref = $2 WHERE watch_id = $1 AND closed_at IS NULL',
    [watchId, policeRef],
  );
}

/** `watchId` is null once the owner has deleted the account. */
export function findTheftReport(
  database: Database,
  reportId: string,
): Promise<{ watchId: string | null } | null> {
  return queryOptionalRow(
    database,
    'SELECT watch_id AS "watchId" FROM theft_reports WHERE id = $1',
    [reportId],
  );
}

/** Returns null if the report is not open. */
export function markTheftReportClosed(
  database: Database,
  reportId: string,
): Promise<LedgerRow | null> {
  return queryOptionalRow(
    database,
    `UPDATE theft_reports SET closed_at = now() WHERE id = $1 AND closed_at IS NULL
     RETURNING ${LEDGER_COLUMNS}`,
    [reportId],
  );
}
