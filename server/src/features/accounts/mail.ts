import type { MailContent } from '../../services/mailer.js';

export const UNRECOGNIZED_ACTION_ADVICE =
  'If this wasn’t you, reset your password from the sign-in screen now. That signs out every phone.';

export const PASSWORD_CHANGED_MAIL: MailContent = {
  subject: 'Your Lugmark password was changed',
  text: `The password of your Lugmark account was changed.\n\n${UNRECOGNIZED_ACTION_ADVICE}`,
};

export const ACCOUNT_DELETED_MAIL: MailContent = {
  subject: 'Your Lugmark account was deleted',
  text:
    'Your account, watches, photos and posts were deleted, and your certificates are no longer valid. ' +
    'Any open theft report stays on the ledger, with no link to you.',
};

export function buildResetCodeMail(code: string, lifetime: string): MailContent {
  return {
    subject: 'Your Lugmark reset code',
    text:
      `Your code is ${code}\n\nEnter it in the app within ${lifetime} to choose a new password. ` +
      'If you didn’t ask for it, you can ignore this e-mail.',
  };
}
