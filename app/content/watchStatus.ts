import type { WatchStatus } from '@/app/api/schema';
import type { BadgeProps } from '@/app/components/ui';

export const REGISTRATION_STEPS = ['Details', 'Proof', 'Review', 'Payment'];

export const WATCH_STATUS_BADGES: Record<WatchStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'create' },
  pending_payment: { label: 'Pending payment', tone: 'warning', icon: 'card' },
  pending_review: { label: 'Pending verification', tone: 'neutral', icon: 'time' },
  verified: { label: 'Verified', tone: 'success', icon: 'shield-checkmark' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  stolen: { label: 'Stolen', tone: 'danger', icon: 'warning' },
  recovered: { label: 'Recovered', tone: 'accent', icon: 'arrow-undo' },
};
