import DataLoader from 'dataloader';
import { queryRows, type Database } from '../../db/query.js';

interface OpenReport {
  id: string;
  brand: string;
  model: string;
  stolenOn: string;
  region: string;
  reportedAt: string;
}

export interface SerialRecord {
  openReport: OpenReport | null;
  /** Set when the watch is `verified` or `recovered`. */
  registeredWatch: { brand: string; model: string } | null;
  hasSimilarStolenSerial: boolean;
}

export interface CertificateRecord extends Omit<SerialRecord, 'hasSimilarStolenSerial'> {
  code: string;
  brandKey: string;
  brand: string;
  serial: string;
  issuedAt: string;
  revoked: boolean;
}

interface SerialKey {
  brandKey: string;
  serial: string;
}

export interface CheckLoaders {
  serials: DataLoader<SerialKey, SerialRecord>;
  certificates: DataLoader<string, CertificateRecord | null>;
}

/** Expects a relation `subject` with the columns `brand_key` and `serial`. */
const OPEN_REPORT_JSON = `(
  SELECT json_build_object('id', id, 'brand', brand, 'model', model, 'stolenOn', stolen_on,
    'region', region, 'reportedAt', format_timestamp(reported_at))
  FROM theft_reports
  WHERE brand_key = subject.brand_key AND serial = subject.serial AND closed_at IS NULL
)`;

/** One statement reads the report and the watch, so both come from the same snapshot. */
function listSerialRecords(
  database: Database,
  keys: readonly SerialKey[],
): Promise<SerialRecord[]> {
  return queryRows<SerialRecord>(
    database,
    {
      name: 'list_serial_records',
      text: `SELECT ${OPEN_REPORT_JSON} AS "openReport",
               (SELECT json_build_object('brand', brand, 'model', model) FROM watches
                WHERE brand_key = subject.brand_key AND serial = subject.serial
                  AND NOT is_disputed AND status IN ('verified', 'recovered')) AS "registeredWatch",
               (SELECT count(*) > 0 FROM theft_reports
                WHERE brand_key = subject.brand_key AND closed_at IS NULL
                  AND fold_serial(serial) = fold_serial(subject.serial)) AS "hasSimilarStolenSerial"
             FROM ROWS FROM (json_to_recordset($1) AS ("brandKey" text, serial text))
               WITH ORDINALITY subject (brand_key, serial, ordinal)
             ORDER BY ordinal`,
    },
    [JSON.stringify(keys)],
  );
}

async function listCertificateRecords(
  database: Database,
  codes: readonly string[],
): Promise<(CertificateRecord | null)[]> {
  const records = await queryRows<CertificateRecord>(
    database,
    {
      name: 'list_certificate_records',
      text: `SELECT code, brand_key AS "brandKey", brand, serial, issued_at AS "issuedAt", revoked,
               ${OPEN_REPORT_JSON} AS "openReport",
               (SELECT json_build_object('brand', brand, 'model', model) FROM watches
                WHERE id = subject.watch_id AND NOT subject.revoked
                  AND status IN ('verified', 'recovered')) AS "registeredWatch"
             FROM certificates subject
             WHERE code = ANY (ARRAY(SELECT json_array_elements_text($1)))`,
    },
    [JSON.stringify(codes)],
  );
  return codes.map((code) => records.find((record) => record.code === code) ?? null);
}

/**
 * The checks that arrive in one event loop iteration share one statement. Nothing is cached, and
 * the statement starts after its requests arrived, so a result is never stale.
 *
 * Keys are sent as JSON. The planner sees the length of an array parameter, and would plan the
 * prepared statement again for every small batch, which takes longer than executing it.
 */
export function createCheckLoaders(database: Database): CheckLoaders {
  const options = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };
  return {
    serials: new DataLoader((keys) => listSerialRecords(database, keys), options),
    certificates: new DataLoader((codes) => listCertificateRecords(database, codes), options),
  };
}
