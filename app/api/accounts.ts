import { sendRequest } from './client';
import type { RequestBody } from './operations';
import type { Session, User } from './schema';

export function createAccount(body: RequestBody<'createAccount'>): Promise<Session> {
  return sendRequest('post', '/auth/signup', { body });
}

export function createSession(body: RequestBody<'createSession'>): Promise<Session> {
  return sendRequest('post', '/auth/login', { body });
}

export function deleteSession(): Promise<void> {
  return sendRequest('post', '/auth/logout');
}

export function reauthenticateUser(body: RequestBody<'reauthenticateUser'>): Promise<void> {
  return sendRequest('post', '/auth/reauthenticate', { body });
}

export function requestPasswordReset(email: string): Promise<void> {
  return sendRequest('post', '/auth/reset', { body: { email } });
}

export function confirmPasswordReset(body: RequestBody<'confirmPasswordReset'>): Promise<Session> {
  return sendRequest('post', '/auth/reset/confirm', { body });
}

export function getCurrentUser(): Promise<User> {
  return sendRequest('get', '/me');
}

export function updateCurrentUser(body: RequestBody<'updateCurrentUser'>): Promise<User> {
  return sendRequest('patch', '/me', { body });
}

export function changePassword(body: RequestBody<'changePassword'>): Promise<void> {
  return sendRequest('put', '/me/password', { body });
}

export function registerPushToken(body: RequestBody<'registerPushToken'>): Promise<void> {
  return sendRequest('put', '/me/push-token', { body });
}

export function deleteAccount(): Promise<void> {
  return sendRequest('delete', '/me');
}
