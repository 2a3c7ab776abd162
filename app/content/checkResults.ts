import type { CheckResult } from '@/app/api/schema';

export const RESULT_CONTENT = {
  registered: {
    title: 'Registered, not reported',
    icon: 'shield-checkmark',
    gradient: 'registered',
    advice: {
      title: 'What this means',
      message:
        'The owner’s proof was reviewed and no theft has been reported to Lugmark. This is not an authentication of the watch.',
    },
  },
  stolen: {
    title: 'Reported stolen',
    icon: 'warning',
    gradient: 'stolen',
    advice: {
      title: 'Don’t buy this watch',
      message:
        'Don’t confront the seller. Leave safely, then tell the police what you saw. Lugmark does not replace a police report.',
    },
  },
  no_record: {
    title: 'No record',
    icon: 'help',
    gradient: 'noRecord',
    advice: {
      title: 'This is not proof the watch is clean',
      message: 'Many watches are never registered, and not every theft is reported here.',
    },
  },
} as const;

const MISMATCH_MESSAGES = {
  none: 'The serial you entered isn’t the one on this certificate. Read it again, and don’t rely on this certificate if it still differs.',
  certificate:
    'The certificate’s own watch is reported stolen. The serial you entered isn’t the one on this certificate.',
  serial: 'The serial you entered is reported stolen, and this certificate doesn’t belong to it.',
  both: 'Both the serial you entered and the certificate’s own watch are reported stolen.',
};

interface ResultNotice {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  message: string;
}

/** The findings that qualify a result, most important first. The screen and the PDF show the same ones. */
export function getResultNotices(check: CheckResult): ResultNotice[] {
  const notices: ResultNotice[] = [];
  if (check.isSerialMatch === false) {
    notices.push({
      tone: 'danger',
      title: 'This certificate is for a different watch',
      message: MISMATCH_MESSAGES[check.stolenSubject ?? 'none'],
    });
  }
  if (check.hasSimilarStolenSerial) {
    notices.push({
      tone: 'danger',
      title: 'A very similar serial is reported stolen',
      message:
        'It differs only by O and 0, I and 1, or leading zeros. Read the serial again, character by character.',
    });
  }
  if (check.certificate?.revoked) {
    notices.push({
      tone: 'warning',
      title: 'This certificate is no longer valid',
      message: 'It says nothing about who owns the watch today.',
    });
  }
  if (check.query.code && !check.certificate) {
    notices.push({
      tone: 'warning',
      title: 'We never issued this certificate code',
      message: 'Read the code again. If it’s right, the certificate isn’t from Lugmark.',
    });
  }
  if (check.isSerialMatch && check.result === 'registered') {
    notices.push({
      tone: 'success',
      title: 'The serial matches this certificate',
      message: 'The serial you entered is the one that was registered.',
    });
  }
  if (check.isBrandUnlisted) {
    notices.push({
      tone: 'warning',
      title: `“${check.query.brand}” isn’t in our brand list`,
      message: 'We checked it exactly as typed. A report under another spelling wouldn’t show.',
    });
  }
  return notices;
}
