import type { Duration } from 'date-fns';
import { sub } from 'date-fns/sub';

export function getPastDate(age: Duration): Date {
  return sub(new Date(), age);
}

/** Returns the UTC calendar date as YYYY-MM-DD. */
export function formatUtcDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}
