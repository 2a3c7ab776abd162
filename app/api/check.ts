import { sendRequest } from './client';
import type { RequestQuery } from './operations';
import type { Brand, CheckResult } from './schema';

export type CheckQuery = RequestQuery<'checkWatch'>;

export function checkWatch(query: CheckQuery): Promise<CheckResult> {
  return sendRequest('get', '/check', { query });
}

export async function listBrands(): Promise<Brand[]> {
  const { items } = await sendRequest('get', '/brands');
  return items;
}
