import {
  formatAge,
  formatDate,
  formatDateTimeWithZone,
  formatDuration,
  toCalendarDate,
} from '@/app/utils/dates';

test('a calendar date comes from the local fields, not from UTC', () => {
  expect(toCalendarDate(new Date(2026, 2, 1, 0, 30))).toBe('2026-03-01');
});

test('a calendar date is shown as the same day', () => {
  expect(formatDate('2026-03-01')).toBe('1 Mar 2026');
});

test('a time on a document names its zone', () => {
  expect(formatDateTimeWithZone('2026-06-01T14:05:00Z')).toBe('2 Jun 2026, 02:05 (GMT+12)');
});

test.each([
  ['2026-06-15T12:05', 'Just now'],
  ['2026-06-15T11:59:30', 'Just now'],
  ['2026-06-15T11:01', '59 min ago'],
  ['2026-06-15T11:00', '1 h ago'],
  ['2026-06-14T08:00', 'Yesterday'],
  ['2026-02-03T08:00', '3 Feb'],
  ['2025-12-31T08:00', '31 Dec 2025'],
])('at noon on 15 June 2026, the age of %s is "%s"', (time, expected) => {
  jest.setSystemTime(new Date('2026-06-15T12:00'));

  expect(formatAge(time)).toBe(expected);
});

test.each([
  [1, '1 second'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [3_601, '2 hours'],
])('a duration of %i s rounds up to "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
