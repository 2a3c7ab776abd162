import { executeStatement, type Transaction } from '../../db/query.js';
import { ApiError } from '../../http/errors.js';
import { enqueueUserMail } from '../../jobs/send-mail.js';
import type { MailContent } from '../../services/mailer.js';

export interface ReviewKey {
  moderatorId: string;
  targetId: string;
}

export interface Decision extends ReviewKey {
  action:
    | 'correct_watch_brand'
    | 'approve_watch'
    | 'reject_watch'
    | 'revoke_registration'
    | 'close_theft_report'
    | 'approve_business'
    | 'reject_business'
    | 'revoke_verification'
    | 'remove_content'
    | 'dismiss_reports'
    | 'suspend_account';
  /** The owner or author of the target. Null for a theft report of a deleted account. */
  affectedUserId: string | null;
  /** Appended to `mail.text`. An approval has none. */
  reason: string | null;
  mail: MailContent;
}

export function getReviewKey(input: { params: { id: string }; user: { id: string } }): ReviewKey {
  return { moderatorId: input.user.id, targetId: input.params.id };
}

export function assertNoConflictOfInterest(moderatorId: string, affectedUserId: string): void {
  if (moderatorId === affectedUserId) throw new ApiError('conflict_of_interest');
}

/** Writes `decision` to the audit log and mails it to the affected user. */
export async function recordDecision(transaction: Transaction, decision: Decision): Promise<void> {
  const { moderatorId, action, targetId, affectedUserId, reason, mail } = decision;
  await executeStatement(
    transaction,
    'INSERT INTO audit_log (moderator_id, action, target_id, reason) VALUES ($1, $2, $3, $4)',
    [moderatorId, action, targetId, reason],
  );
  if (affectedUserId !== null) {
    const text = reason === null ? mail.text : `${mail.text}\n\nReason: ${reason}`;
    await enqueueUserMail(transaction, affectedUserId, { subject: mail.subject, text });
  }
}
