import { keepStatus, type Transition } from '../../utils/lifecycle.js';
import type { BusinessStatus } from './schemas.js';

const NOT_IN_REVIEW = 'This application isn’t waiting for review.';

export const BUSINESS_TRANSITIONS = {
  editApplication: {
    next: keepStatus('applied', 'rejected'),
    message: 'The legal name, registration number and documents are fixed once submitted.',
  },
  editProfile: {
    next: keepStatus('applied', 'rejected', 'verified', 'lapsed'),
    message: 'The business can’t be edited until its review is finished.',
  },
  submit: {
    // A rejected application is already paid for.
    next: { applied: 'pending_payment', rejected: 'under_review' },
    message: 'This application has already been submitted.',
  },
  pay: {
    // For a verified or lapsed business, a payment is a renewal.
    next: { pending_payment: 'under_review', verified: 'verified', lapsed: 'verified' },
    message: 'This business isn’t waiting for a payment.',
  },
  approve: { next: { under_review: 'verified' }, message: NOT_IN_REVIEW },
  reject: { next: { under_review: 'rejected' }, message: NOT_IN_REVIEW },
  revoke: {
    next: { verified: 'rejected', lapsed: 'rejected' },
    message: 'This account has no verified business.',
  },
} satisfies Record<string, Transition<BusinessStatus>>;
