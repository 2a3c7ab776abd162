import type { AxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './schema';

/** An error whose message is written for users. */
export class DisplayableError extends Error {}

export class ApiError extends DisplayableError {
  constructor(
    readonly code: ErrorCode | 'network_error',
    message: string,
    readonly details: {
      status?: number;
      fieldErrors?: Record<string, string>;
      retryAfterSeconds?: number;
    } = {},
  ) {
    super(message);
  }
}

export function createNetworkError(): ApiError {
  return new ApiError('network_error', 'Needs connection. Check your signal and try again.');
}

export function toApiError({ response }: AxiosError<Partial<ErrorResponse> | undefined>): ApiError {
  // A timeout or a connection failure.
  if (!response) return createNetworkError();

  const { status, data, headers } = response;
  // A proxy's error page has no JSON body.
  if (!data?.error)
    return new ApiError(
      'service_unavailable',
      'Lugmark is unavailable right now. Try again shortly.',
    );

  const { code, message, fieldErrors } = data.error;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return new ApiError(code, message, { status, fieldErrors, retryAfterSeconds });
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof DisplayableError ? error.message : 'Something went wrong. Try again.';
}
