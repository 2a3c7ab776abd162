import { sendRequest } from './client';
import type { RequestBody } from './operations';
import type { Payment } from './schema';

export function recordPayment(body: RequestBody<'recordPayment'>): Promise<Payment> {
  return sendRequest('post', '/payments', { body });
}
