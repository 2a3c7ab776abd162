import { sendRequest } from './client';
import type { RequestQuery } from './operations';
import type { CheckResult } from './schema';

export type CheckQuery = RequestQuery<'checkWatch'>;

export function checkWatch(query: CheckQuery): Promise<CheckResult> {
  return sendRequest('get', '/check', { query });
}
