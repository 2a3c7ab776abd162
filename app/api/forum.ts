import { sendRequest } from './client';
import type { Page, RequestBody, RequestQuery } from './operations';
import type { Comment, Thread } from './schema';

export function listThreads(query: RequestQuery<'listThreads'>): Promise<Page<Thread>> {
  return sendRequest('get', '/threads', { query });
}

export function getThread(id: string): Promise<Thread> {
  return sendRequest('get', '/threads/{id}', { path: { id } });
}

export function createThread(body: RequestBody<'createThread'>): Promise<Thread> {
  return sendRequest('post', '/threads', { body });
}

export function deleteThread(id: string): Promise<void> {
  return sendRequest('delete', '/threads/{id}', { path: { id } });
}

export function listComments(id: string, cursor?: string): Promise<Page<Comment>> {
  return sendRequest('get', '/threads/{id}/comments', { path: { id }, query: { cursor } });
}

export function createComment(id: string, body: RequestBody<'createComment'>): Promise<Comment> {
  return sendRequest('post', '/threads/{id}/comments', { path: { id }, body });
}

export function deleteComment(id: string): Promise<void> {
  return sendRequest('delete', '/comments/{id}', { path: { id } });
}
