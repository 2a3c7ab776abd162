import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from './text';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1_440;

/** YYYY-MM-DD from the local fields of `date`. `toISOString` can give another day. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

// `parseISO` reads a calendar date as local midnight, so it shows the same day in every time zone.
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

export function formatDateTime(isoTime: string): string {
  return format(parseISO(isoTime), 'd MMM yyyy, HH:mm');
}

export function formatDateTimeWithZone(isoTime: string): string {
  return format(parseISO(isoTime), 'd MMM yyyy, HH:mm (O)');
}

export function formatMonth(isoDate: string): string {
  return format(parseISO(isoDate), 'MMMM yyyy');
}

/** "Just now", "25 min ago", "3 h ago", "Yesterday", then the date. */
export function formatAge(isoTime: string): string {
  const time = parseISO(isoTime);
  const minutes = differenceInMinutes(new Date(), time);
  if (minutes < 1) return 'Just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
  if (isYesterday(time)) return 'Yesterday';
  return isThisYear(time) ? format(time, 'd MMM') : formatDate(isoTime);
}

/** Rounds up to one unit: "45 seconds", "2 minutes", "5 hours". */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return formatCount(seconds, 'second');
  const minutes = Math.ceil(seconds / 60);
  return minutes < MINUTES_PER_HOUR
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / MINUTES_PER_HOUR), 'hour');
}
