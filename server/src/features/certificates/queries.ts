import { executeStatement, type Database } from '../../db/query.js';
import { generateCertificateCode } from './code.js';

export function issueCertificate(database: Database, watchId: string): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO certificates (watch_id, code, brand_key, brand, serial)
     SELECT id, $2, brand_key, brand, serial FROM watches WHERE id = $1`,
    [watchId, generateCertificateCode()],
  );
}

export function revokeCertificate(database: Database, watchId: string): Promise<void> {
  return executeStatement(database, 'UPDATE certificates SET revoked = true WHERE watch_id = $1', [
    watchId,
  ]);
}
