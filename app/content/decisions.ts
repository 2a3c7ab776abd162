import type { Decision } from '@/app/api/moderation';

interface DecisionWording {
  title: string;
  consequence: string;
  confirmLabel: string;
  successMessage: string;
  commonReasons: string[];
}

export const DECISION_WORDING: Record<Decision, DecisionWording> = {
  rejectWatch: {
    title: 'Reject this watch?',
    consequence: 'The owner sees your reason and can correct it without paying again.',
    confirmLabel: 'Reject watch',
    successMessage: 'Watch rejected.',
    commonReasons: [
      'The serial isn’t readable.',
      'The serial doesn’t match.',
      'No proof of purchase.',
    ],
  },
  revokeRegistration: {
    title: 'Revoke the registration?',
    consequence: 'Its certificate stops being valid, and its owner gets your reason by e-mail.',
    confirmLabel: 'Revoke registration',
    successMessage: 'Registration revoked.',
    commonReasons: ['The watch has been sold.', 'The proof isn’t genuine.'],
  },
  closeTheftReport: {
    title: 'Close this theft report?',
    consequence: 'The watch leaves the ledger, and checks no longer show it as stolen.',
    confirmLabel: 'Close report',
    successMessage: 'Theft report closed.',
    commonReasons: ['The report is false.', 'The police confirmed the recovery.'],
  },
  rejectBusiness: {
    title: 'Reject this application?',
    consequence: 'The applicant sees your reason and can correct it without paying again.',
    confirmLabel: 'Reject application',
    successMessage: 'Application rejected.',
    commonReasons: ['A document isn’t readable.', 'The name doesn’t match.', 'The ID has expired.'],
  },
  dismissReports: {
    title: 'Dismiss the reports?',
    consequence: 'Anything hidden comes back, and the same people can’t report it again.',
    confirmLabel: 'Dismiss reports',
    successMessage: 'Reports dismissed.',
    commonReasons: ['It breaks no rule.'],
  },
  removePost: {
    title: 'Remove this post?',
    consequence: 'It disappears for everyone, and its author gets your reason by e-mail.',
    confirmLabel: 'Remove post',
    successMessage: 'Post removed.',
    commonReasons: ['It’s spam.', 'It’s abusive.', 'It looks like a scam.'],
  },
  suspendAccount: {
    title: 'Suspend for 30 days?',
    consequence:
      'The account can’t post, but can still report a theft. It sees your reason. Its hidden posts come back, so report any that should go.',
    confirmLabel: 'Suspend account',
    successMessage: 'Account suspended.',
    commonReasons: ['Repeated spam.', 'Abuse of other members.', 'Attempted fraud.'],
  },
  revokeVerification: {
    title: 'Revoke verification?',
    consequence:
      'The business and its stories leave the directory, and its owner sees your reason. Its hidden forum posts come back.',
    confirmLabel: 'Revoke verification',
    successMessage: 'Verification revoked.',
    commonReasons: ['Confirmed fraud.', 'The business no longer trades.'],
  },
};
