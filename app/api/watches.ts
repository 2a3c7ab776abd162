import { sendRequest, type Upload } from './client';
import type { Page, RequestBody, RequestFields, RequestQuery } from './operations';
import type { Image, Watch } from './schema';

export function listWatches(query: RequestQuery<'listWatches'>): Promise<Page<Watch>> {
  return sendRequest('get', '/watches', { query });
}

export function getWatch(id: string): Promise<Watch> {
  return sendRequest('get', '/watches/{id}', { path: { id } });
}

export function createWatch(body: RequestBody<'createWatch'>): Promise<Watch> {
  return sendRequest('post', '/watches', { body });
}

export function updateWatch(id: string, body: RequestBody<'updateWatch'>): Promise<Watch> {
  return sendRequest('patch', '/watches/{id}', { path: { id }, body });
}

export function deleteWatch(id: string): Promise<void> {
  return sendRequest('delete', '/watches/{id}', { path: { id } });
}

export function addProof(id: string, upload: Upload<RequestFields<'addProof'>>): Promise<Image> {
  return sendRequest('post', '/watches/{id}/proofs', { path: { id }, upload });
}

export function deleteProof(id: string, imageId: string): Promise<void> {
  return sendRequest('delete', '/watches/{id}/proofs/{imageId}', { path: { id, imageId } });
}

export function submitWatch(id: string): Promise<Watch> {
  return sendRequest('post', '/watches/{id}/submit', { path: { id } });
}

export function reportTheft(id: string, body: RequestBody<'reportTheft'>): Promise<Watch> {
  return sendRequest('post', '/watches/{id}/stolen', { path: { id }, body });
}

export function setPoliceRef(id: string, body: RequestBody<'setPoliceRef'>): Promise<Watch> {
  return sendRequest('patch', '/watches/{id}/stolen', { path: { id }, body });
}

export function markWatchRecovered(id: string): Promise<Watch> {
  return sendRequest('post', '/watches/{id}/recovered', { path: { id } });
}

export function confirmRecovery(id: string): Promise<Watch> {
  return sendRequest('post', '/watches/{id}/confirm-recovery', { path: { id } });
}
