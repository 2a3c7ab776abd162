import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import type { SessionUser } from '../accounts/sessions.js';

/** Throws if `user` is suspended or past the posting limit. */
export async function authorizePost(
  { rateLimits }: Dependencies,
  user: SessionUser,
): Promise<void> {
  if (user.suspensionReason !== null) {
    throw new ApiError('account_suspended', {
      message: `Your account is suspended from posting. Reason: ${user.suspensionReason}`,
    });
  }
  await rateLimits.posts.consumePoint(user.id);
}
