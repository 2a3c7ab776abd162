import { sendRequest } from './client';
import type { Page, RequestQuery } from './operations';
import type { FilterOption, LedgerEntry } from './schema';

export function searchLedger(query: RequestQuery<'searchLedger'>): Promise<Page<LedgerEntry>> {
  return sendRequest('get', '/ledger', { query });
}

export function getLedgerEntry(id: string): Promise<LedgerEntry> {
  return sendRequest('get', '/ledger/{id}', { path: { id } });
}

export function listLedgerBrands(
  query: RequestQuery<'listLedgerBrands'>,
): Promise<Page<FilterOption>> {
  return sendRequest('get', '/ledger/brands', { query });
}

export function listLedgerModels(
  query: RequestQuery<'listLedgerModels'>,
): Promise<Page<FilterOption>> {
  return sendRequest('get', '/ledger/models', { query });
}
