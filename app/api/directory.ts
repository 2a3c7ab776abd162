import { sendRequest } from './client';
import type { Page, RequestQuery } from './operations';
import type { FilterOption, Listing } from './schema';

export function searchDirectory(query: RequestQuery<'searchDirectory'>): Promise<Page<Listing>> {
  return sendRequest('get', '/directory', { query });
}

export function listCities(query: RequestQuery<'listCities'>): Promise<Page<FilterOption>> {
  return sendRequest('get', '/directory/cities', { query });
}

export function getListing(id: string): Promise<Listing> {
  return sendRequest('get', '/directory/{id}', { path: { id } });
}

export function setFollowed(businessId: string, isFollowed: boolean): Promise<void> {
  return sendRequest(isFollowed ? 'put' : 'delete', '/follows/{businessId}', {
    path: { businessId },
  });
}
