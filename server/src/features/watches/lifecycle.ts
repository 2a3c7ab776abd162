import { keepStatus, type Transition } from '../../utils/lifecycle.js';
import type { WatchStatus } from './schemas.js';

const NOT_IN_REVIEW = 'This watch isn’t waiting for review.';

export const WATCH_TRANSITIONS = {
  edit: {
    next: keepStatus('draft', 'rejected'),
    message: 'A watch can be edited only while it’s a draft or after a rejection.',
  },
  submit: {
    // A rejected watch is already paid for.
    next: { draft: 'pending_payment', rejected: 'pending_review' },
    message: 'This watch has already been submitted.',
  },
  pay: {
    next: { pending_payment: 'pending_review' },
    message: 'This watch isn’t waiting for a payment.',
  },
  correctBrand: { next: keepStatus('pending_review'), message: NOT_IN_REVIEW },
  approve: { next: { pending_review: 'verified' }, message: NOT_IN_REVIEW },
  reject: { next: { pending_review: 'rejected' }, message: NOT_IN_REVIEW },
  revoke: {
    next: { verified: 'rejected', recovered: 'rejected' },
    message: 'Only a verified registration with no open theft report can be revoked.',
  },
  reportStolen: {
    // A recovered watch reads "Registered", so a second theft must not wait for the confirmation.
    next: { verified: 'stolen', recovered: 'stolen' },
    message: 'Only a verified watch can be reported stolen. Report the theft to the police now.',
  },
  editTheftReport: { next: keepStatus('stolen'), message: 'This watch has no open theft report.' },
  markRecovered: { next: { stolen: 'recovered' }, message: 'This watch has no open theft report.' },
  confirmRecovery: {
    next: { recovered: 'verified' },
    message: 'This watch isn’t marked as recovered.',
  },
  delete: {
    next: keepStatus(
      'draft',
      'pending_payment',
      'pending_review',
      'verified',
      'rejected',
      'recovered',
    ),
    errorCode: 'watch_stolen',
  },
} satisfies Record<string, Transition<WatchStatus>>;
