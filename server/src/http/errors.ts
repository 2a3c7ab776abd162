/** Every error that the API returns. The app shows `message`, so it is in the users' words. */
export const ERROR_CATALOG = {
  validation_failed: { status: 400, message: 'Check what you entered and try again.' },
  malformed_request: { status: 400, message: 'The request could not be read.' },
  invalid_image: { status: 400, message: 'That file isn’t a complete JPEG, PNG or WebP image.' },
  invalid_reset_code: { status: 400, message: 'That code is wrong or has expired.' },
  invalid_receipt: { status: 400, message: 'We couldn’t confirm this purchase with the store.' },
  unauthenticated: { status: 401, message: 'Sign in to continue.' },
  invalid_credentials: { status: 401, message: 'The e-mail or password is wrong.' },
  forbidden: { status: 403, message: 'Only moderators can do this.' },
  wrong_password: { status: 403, message: 'That password is wrong.' },
  reauthentication_required: { status: 403, message: 'Enter your password to continue.' },
  account_suspended: { status: 403, message: 'Your account is suspended from posting.' },
  listing_required: {
    status: 403,
    message: 'Only verified businesses with a current listing can post stories.',
  },
  conflict_of_interest: {
    status: 403,
    message: 'Another moderator has to decide on your own items.',
  },
  not_found: { status: 404, message: 'This is no longer available.' },
  email_in_use: { status: 409, message: 'An account with this e-mail already exists.' },
  invalid_transition: {
    status: 409,
    message: 'This has changed in the meantime. Refresh and try again.',
  },
  duplicate_watch: {
    status: 409,
    message: 'You’ve already added a watch with this brand and serial. It’s in My Watches.',
  },
  serial_in_use: {
    status: 409,
    message: 'This serial has an active registration or an open theft report.',
  },
  watch_stolen: {
    status: 409,
    message: 'A stolen watch can’t be deleted until you mark it recovered.',
  },
  business_exists: { status: 409, message: 'Your account already has a business.' },
  image_limit_reached: { status: 409, message: 'Remove a photo before you add another.' },
  receipt_already_used: { status: 409, message: 'This purchase has already been used.' },
  already_reported: { status: 409, message: 'You’ve already reported this.' },
  payload_too_large: { status: 413, message: 'The request is larger than 100 kB.' },
  rate_limited: { status: 429, message: 'Too many requests. Try again later.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Try again.' },
  service_unavailable: {
    status: 503,
    message: 'Lugmark is unavailable right now. Try again shortly.',
  },
  storage_unavailable: { status: 503, message: 'We couldn’t save your photo. Try again shortly.' },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOG;

interface ApiErrorOptions {
  /** Replaces the catalog's message with a more specific one. */
  message?: string;
  /** One message for each invalid field, keyed by field name. */
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, options: ApiErrorOptions = {}) {
    super(options.message ?? ERROR_CATALOG[code].message, { cause: options.cause });
    this.code = code;
    this.status = ERROR_CATALOG[code].status;
    this.fieldErrors = options.fieldErrors;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createFieldError(fieldName: string, message: string): ApiError {
  return new ApiError('validation_failed', { message, fieldErrors: { [fieldName]: message } });
}

/** Returns `resource`, or throws `not_found` if it is null. */
export function requireResource<Resource>(resource: Resource | null): Resource {
  if (resource === null) throw new ApiError('not_found');
  return resource;
}
