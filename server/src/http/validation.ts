import { z } from 'zod';
import { ApiError } from './errors.js';

/** The message for an issue whose schema defines none. The app's forms never send such input. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const fieldName = issue.path?.join('.') || 'body';
  if (issue.input === undefined) return `${fieldName} is required.`;
  const description = z.config().localeError?.(issue);
  return `${fieldName}: ${typeof description === 'string' ? description : 'Invalid input'}`;
}

/** Parses `input`, or throws `validation_failed` with the first message of each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fieldErrors[String(issue.path[0] ?? 'body')] ??= issue.message;
  }
  throw new ApiError('validation_failed', { message: Object.values(fieldErrors)[0], fieldErrors });
}
