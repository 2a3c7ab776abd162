import type { ReportReason, ReportTargetType, ThreadCategory } from '@/app/api/schema';

export const THREAD_CATEGORIES = ['authentication', 'values', 'buying_selling'] as const;
export const CATEGORY_LABELS: Record<ThreadCategory, string> = {
  authentication: 'Authentication',
  values: 'Values',
  buying_selling: 'Buying & Selling',
};

export const REPORT_REASONS = ['spam', 'abuse', 'fraud', 'other'] as const;
export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Abuse or harassment',
  fraud: 'Fraud or scam',
  other: 'Something else',
};

export const TARGET_LABELS: Record<ReportTargetType, string> = {
  thread: 'Thread',
  comment: 'Comment',
  story: 'Story',
  account: 'Account',
};

export const SERIAL_REMINDER = 'Don’t post a full serial. Thieves and forgers can use it.';
