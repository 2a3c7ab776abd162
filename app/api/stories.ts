import { sendRequest, type Upload } from './client';
import type { Page, RequestFields, RequestQuery } from './operations';
import type { Story } from './schema';

export function listStories(query: RequestQuery<'listStories'>): Promise<Page<Story>> {
  return sendRequest('get', '/stories', { query });
}

export function createStory(upload: Upload<RequestFields<'createStory'>>): Promise<Story> {
  return sendRequest('post', '/stories', { upload });
}

export function deleteStory(id: string): Promise<void> {
  return sendRequest('delete', '/stories/{id}', { path: { id } });
}
