import { createParameters, type BindValue } from '../../db/parameters.js';
import { queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import { buildWordCondition } from '../../db/search.js';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { listFilterOptions } from '../filter-options/queries.js';
import type { FilterOption, FilterOptionQuery } from '../filter-options/schemas.js';
import { LEDGER_COLUMNS, toLedgerEntry, type LedgerRow } from './entries.js';
import type { LedgerEntry } from './schemas.js';

const ORDERED_SCAN_ROW_COUNT = 1_000;
const NEWEST_FIRST = 'ORDER BY reported_at DESC, id DESC';
const SELECT_OPEN_REPORTS = `SELECT ${LEDGER_COLUMNS} FROM theft_reports WHERE closed_at IS NULL`;

/** Matches a report whose brand or model contains `word`, or whose brand is `brandKey`. */
export interface SearchTerm {
  word: string;
  brandKey: string | null;
}

interface LedgerFilter {
  brandKey: string | null;
  modelKey: string | null;
  terms: SearchTerm[];
}

function buildTermCondition({ word, brandKey }: SearchTerm, bindValue: BindValue): string {
  const wordCondition = buildWordCondition('search_text', word, bindValue);
  return brandKey === null
    ? wordCondition
    : `(${wordCondition} OR brand_key = ${bindValue(brandKey)})`;
}

/** `ordered` reads the newest `ORDERED_SCAN_ROW_COUNT` reports. `indexed` sorts all matches. */
function listLedgerRows(
  database: Database,
  { brandKey, modelKey, terms }: LedgerFilter,
  { cursor, limit }: PageQuery,
  scanMethod: 'ordered' | 'indexed',
): Promise<LedgerRow[]> {
  const { values, bindValue } = createParameters();
  const conditions = ['closed_at IS NULL'];
  if (brandKey !== null) conditions.push(`brand_key = ${bindValue(brandKey)}`);
  if (modelKey !== null) conditions.push(`model_key = ${bindValue(modelKey)}`);
  const after = decodeCursor(cursor, timeCursorSchema);
  if (after)
    conditions.push(`(reported_at, id) < (${bindValue(after.time)}, ${bindValue(after.id)})`);

  const reports = `SELECT * FROM theft_reports WHERE ${conditions.join(' AND ')}`;
  const isMatch = terms.map((term) => buildTermCondition(term, bindValue)).join(' AND ') || 'true';
  // OFFSET 0 makes PostgreSQL plan the subquery without the outer ORDER BY and LIMIT.
  const matches =
    scanMethod === 'ordered'
      ? `(${reports} ${NEWEST_FIRST} LIMIT ${ORDERED_SCAN_ROW_COUNT}) report WHERE ${isMatch}`
      : `(${reports} AND ${isMatch} OFFSET 0) report`;
  return queryRows(
    database,
    `SELECT ${LEDGER_COLUMNS} FROM ${matches} ${NEWEST_FIRST} LIMIT ${bindValue(limit + 1)}`,
    values,
  );
}

/**
 * Frequent terms fill a page from the newest reports, and rare ones are found by index. PostgreSQL
 * cannot choose: it takes "rolex seamaster" for frequent, as both words are, and reads every report.
 */
export async function listLedgerEntries(
  database: Database,
  filter: LedgerFilter,
  query: PageQuery,
): Promise<Page<LedgerEntry>> {
  let rows = await listLedgerRows(database, filter, query, 'ordered');
  if (filter.terms.length > 0 && rows.length <= query.limit)
    rows = await listLedgerRows(database, filter, query, 'indexed');
  return buildPage(rows.map(toLedgerEntry), query.limit, (entry) => ({
    time: entry.reportedAt,
    id: entry.id,
  }));
}

export async function findLedgerEntry(
  database: Database,
  reportId: string,
): Promise<LedgerEntry | null> {
  const row = await queryOptionalRow<LedgerRow>(database, `${SELECT_OPEN_REPORTS} AND id = $1`, [
    reportId,
  ]);
  return row && toLedgerEntry(row);
}

export async function findLedgerEntryBySerial(
  database: Database,
  brandKey: string,
  serial: string,
): Promise<LedgerEntry | null> {
  const row = await queryOptionalRow<LedgerRow>(
    database,
    `${SELECT_OPEN_REPORTS} AND brand_key = $1 AND serial = $2`,
    [brandKey, serial],
  );
  return row && toLedgerEntry(row);
}

export function listLedgerBrands(
  database: Database,
  query: FilterOptionQuery,
): Promise<Page<FilterOption>> {
  return listFilterOptions(
    database,
    query,
    () => `SELECT brand_key AS key, min(brand) AS name, sum(report_count) AS item_count
           FROM ledger_models GROUP BY brand_key`,
  );
}

export function listLedgerModels(
  database: Database,
  brandKey: string | null,
  query: FilterOptionQuery,
): Promise<Page<FilterOption>> {
  return listFilterOptions(
    database,
    query,
    (bindValue) => `SELECT model_key AS key, min(model) AS name, sum(report_count) AS item_count
      FROM ledger_models ${brandKey === null ? '' : `WHERE brand_key = ${bindValue(brandKey)}`}
      GROUP BY model_key`,
  );
}
