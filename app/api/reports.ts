import { sendRequest } from './client';
import type { RequestBody } from './operations';

export function createReport(body: RequestBody<'createReport'>): Promise<{ id: string }> {
  return sendRequest('post', '/reports', { body });
}
