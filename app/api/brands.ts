import { sendRequest } from './client';
import type { Brand } from './schema';

export async function listBrands(): Promise<Brand[]> {
  const { items } = await sendRequest('get', '/brands');
  return items;
}
