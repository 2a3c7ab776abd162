import { sendRequest, type Upload } from './client';
import type { RequestBody, RequestFields } from './operations';
import type { Business, Image } from './schema';

export async function findOwnBusiness(): Promise<Business | null> {
  const { items } = await sendRequest('get', '/businesses');
  return items[0] ?? null;
}

export function createBusiness(body: RequestBody<'createBusiness'>): Promise<Business> {
  return sendRequest('post', '/businesses', { body });
}

export function updateBusiness(id: string, body: RequestBody<'updateBusiness'>): Promise<Business> {
  return sendRequest('patch', '/businesses/{id}', { path: { id }, body });
}

export function submitApplication(id: string): Promise<Business> {
  return sendRequest('post', '/businesses/{id}/submit', { path: { id } });
}

export function addDocument(
  id: string,
  upload: Upload<RequestFields<'addDocument'>>,
): Promise<Image> {
  return sendRequest('post', '/businesses/{id}/documents', { path: { id }, upload });
}

export function deleteDocument(id: string, imageId: string): Promise<void> {
  return sendRequest('delete', '/businesses/{id}/documents/{imageId}', { path: { id, imageId } });
}

export function replaceLogo(id: string, upload: Upload<unknown>): Promise<Image> {
  return sendRequest('put', '/businesses/{id}/logo', {
    path: { id },
    upload: { ...upload, fields: {} },
  });
}

export function deleteLogo(id: string): Promise<void> {
  return sendRequest('delete', '/businesses/{id}/logo', { path: { id } });
}
