import type { BusinessStatus } from '@/app/api/schema';
import type { BadgeProps } from '@/app/components/ui';

export const APPLICATION_STEPS = ['Details', 'Documents', 'Payment'];

export const BUSINESS_STATUS_BADGES: Record<BusinessStatus, BadgeProps> = {
  applied: { label: 'Not submitted', tone: 'neutral', icon: 'create' },
  pending_payment: { label: 'Pending payment', tone: 'warning', icon: 'card' },
  under_review: { label: 'Under review', tone: 'neutral', icon: 'time' },
  verified: { label: 'Verified', tone: 'success', icon: 'shield-checkmark' },
  rejected: { label: 'Not approved', tone: 'danger', icon: 'close-circle' },
  lapsed: { label: 'Lapsed', tone: 'warning', icon: 'eye-off' },
};
