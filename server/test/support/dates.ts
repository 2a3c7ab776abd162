import { add, format, parseISO, type Duration } from 'date-fns';

/** Returns today's UTC date plus `offset`, as YYYY-MM-DD. */
export function getUtcDate(offset: Duration = {}) {
  const today = parseISO(new Date().toISOString().slice(0, 10));
  return format(add(today, offset), 'yyyy-MM-dd');
}

/** Returns a fixed time in the past. A higher `index` gives a later time. */
export function getSequentialTime(index: number) {
  return new Date(Date.UTC(2025, 0, 1, index));
}
