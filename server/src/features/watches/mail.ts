import type { MailContent } from '../../services/mailer.js';
import { UNRECOGNIZED_ACTION_ADVICE } from '../accounts/mail.js';
import { maskSerial } from '../serials/serial.js';
import type { WatchFields } from './queries.js';

const WATCH_MAIL = {
  brandCorrected: {
    subject: 'The brand of your watch was corrected',
    text: 'A moderator changed it during the review, so that buyers find the watch in a check.',
  },
  approved: { subject: 'Your watch is verified', text: 'Its certificate is ready in My Watches.' },
  rejected: {
    subject: 'We couldn’t verify your watch',
    text: 'You can correct it in My Watches and send it again without paying again.',
  },
  revoked: {
    subject: 'Your watch registration was revoked',
    text: 'Its certificate is no longer valid. You can send new proof from My Watches.',
  },
  deleted: {
    subject: 'Your watch was deleted',
    text: `Its certificate is no longer valid.\n\n${UNRECOGNIZED_ACTION_ADVICE}`,
  },
  recovered: {
    subject: 'Your watch was marked recovered',
    text: `It no longer shows as stolen.\n\n${UNRECOGNIZED_ACTION_ADVICE} Then report it stolen again.`,
  },
  reportClosed: {
    subject: 'Your theft report was closed',
    text: 'A moderator closed the report, so the watch no longer shows as stolen.',
  },
} satisfies Record<string, MailContent>;

export function buildWatchMail(
  eventName: keyof typeof WATCH_MAIL,
  watch: Pick<WatchFields, 'brand' | 'model' | 'serial'>,
): MailContent {
  const { subject, text } = WATCH_MAIL[eventName];
  return {
    subject,
    text: `${subject}: ${watch.brand} ${watch.model}, ${maskSerial(watch.serial)}.\n\n${text}`,
  };
}
