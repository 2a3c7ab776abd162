import { ApiError, type ErrorCode } from '../http/errors.js';

export interface Transition<Status extends string> {
  /** The next status for each status that allows the action. */
  next: Partial<Record<Status, Status>>;
  /** The message of the 409 in every other status. */
  message?: string;
  errorCode?: ErrorCode;
}

export function getNextStatus<Status extends string>(
  transition: Transition<NoInfer<Status>>,
  status: Status,
): Status {
  const { next, message, errorCode = 'invalid_transition' } = transition;
  const nextStatus = next[status];
  if (nextStatus === undefined) throw new ApiError(errorCode, { message });
  return nextStatus;
}

export function assertTransitionAllowed<Status extends string>(
  transition: Transition<NoInfer<Status>>,
  status: Status,
): void {
  getNextStatus(transition, status);
}

/** The `next` of an action that is allowed in `statuses` and does not change the status. */
export function keepStatus<Status extends string>(
  ...statuses: Status[]
): Partial<Record<Status, Status>> {
  const next: Partial<Record<Status, Status>> = {};
  for (const status of statuses) next[status] = status;
  return next;
}
