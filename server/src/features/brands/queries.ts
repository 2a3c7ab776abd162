import { queryRows, type Database } from '../../db/query.js';
import type { Brand } from './schemas.js';

export function listBrands(database: Database): Promise<Brand[]> {
  return queryRows<Brand>(
    database,
    'SELECT key, name, aliases, popularity_rank AS "popularityRank" FROM brands ORDER BY key',
  );
}
