import { sendRequest } from './client';
import type { Page } from './operations';
import type { Author } from './schema';

export function listBlockedAccounts(cursor?: string): Promise<Page<Author>> {
  return sendRequest('get', '/blocks', { query: { cursor } });
}

export function blockAccount(userId: string): Promise<void> {
  return sendRequest('put', '/blocks/{userId}', { path: { userId } });
}

export function unblockAccount(userId: string): Promise<void> {
  return sendRequest('delete', '/blocks/{userId}', { path: { userId } });
}
