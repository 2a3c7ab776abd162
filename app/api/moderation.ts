import { sendRequest } from './client';
import type { Page } from './operations';
import type { Business, QueueCounts, ReportReview, WatchReview } from './schema';

const DECISION_PATHS = {
  rejectWatch: '/moderation/watches/{id}/reject',
  revokeRegistration: '/moderation/watches/{id}/revoke',
  closeTheftReport: '/moderation/theft-reports/{id}/close',
  rejectBusiness: '/moderation/businesses/{id}/reject',
  dismissReports: '/moderation/reports/{id}/dismiss',
  removePost: '/moderation/reports/{id}/remove',
  suspendAccount: '/moderation/reports/{id}/suspend',
  revokeVerification: '/moderation/reports/{id}/revoke-verification',
} as const;

/** A decision that needs a reason. */
export type Decision = keyof typeof DECISION_PATHS;

export function sendDecision(decision: Decision, id: string, reason: string): Promise<void> {
  return sendRequest('post', DECISION_PATHS[decision], { path: { id }, body: { reason } });
}

export function getQueueCounts(): Promise<QueueCounts> {
  return sendRequest('get', '/moderation/counts');
}

export function listWatchReviews(cursor?: string): Promise<Page<WatchReview>> {
  return sendRequest('get', '/moderation/watches', { query: { cursor } });
}

export function getWatchReview(id: string): Promise<WatchReview> {
  return sendRequest('get', '/moderation/watches/{id}', { path: { id } });
}

export function compareProofSerial(id: string, serial: string): Promise<{ isMatch: boolean }> {
  return sendRequest('post', '/moderation/watches/{id}/compare-serial', {
    path: { id },
    body: { serial },
  });
}

export function correctWatchBrand(id: string, brand: string): Promise<void> {
  return sendRequest('put', '/moderation/watches/{id}/brand', { path: { id }, body: { brand } });
}

export function approveWatch(id: string, isBrandConfirmed: boolean): Promise<void> {
  return sendRequest('post', '/moderation/watches/{id}/approve', {
    path: { id },
    body: { isBrandConfirmed },
  });
}

export function listBusinessReviews(cursor?: string): Promise<Page<Business>> {
  return sendRequest('get', '/moderation/businesses', { query: { cursor } });
}

export function getBusinessReview(id: string): Promise<Business> {
  return sendRequest('get', '/moderation/businesses/{id}', { path: { id } });
}

export function approveBusiness(id: string): Promise<void> {
  return sendRequest('post', '/moderation/businesses/{id}/approve', { path: { id } });
}

export function listReportReviews(cursor?: string): Promise<Page<ReportReview>> {
  return sendRequest('get', '/moderation/reports', { query: { cursor } });
}

export function getReportReview(id: string): Promise<ReportReview> {
  return sendRequest('get', '/moderation/reports/{id}', { path: { id } });
}
