import type pg from 'pg';
import { expect } from 'vitest';
import { listIds } from '../../support/api-reads.js';
import { test } from '../../support/fixtures.js';

const BUSINESS_COUNT = 10_000;

/** Names repeat, so that page boundaries fall between businesses of equal name and rank. */
async function insertBusinesses(pool: pg.Pool) {
  await pool.query(
    `WITH samples AS (
       SELECT gen_random_uuid() AS user_id,
         (ARRAY['Vintage', 'Vintages', 'Vintge'])[index % 3 + 1] || ' ' || index % 101 AS name
       FROM generate_series(1, $1) index
     ), owners AS (
       INSERT INTO users (id, email, password_hash, display_name)
       SELECT user_id, user_id || '@lugmark.test', '', name FROM samples
     )
     INSERT INTO businesses (user_id, name, search_name, reg_number, city, city_key, status,
       listing_paid_until, verified_at)
     SELECT user_id, name, lower(name), '08841276', 'London', 'london', 'verified',
       get_utc_date() + 30, now()
     FROM samples`,
    [BUSINESS_COUNT],
  );
  await pool.query('ANALYZE');
}

test.for(['', 'vintage'])(
  'paging through 10,000 businesses with the query %j returns each once',
  async (searchText, { pool, visitor }) => {
    await insertBusinesses(pool);

    const ids = await listIds(visitor, '/directory', { q: searchText, limit: 100 });

    expect(ids).toHaveLength(BUSINESS_COUNT);
    expect(new Set(ids).size).toBe(BUSINESS_COUNT);
  },
);
