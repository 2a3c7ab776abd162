import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/app/services/DeviceDatePicker';
import { fonts, radius, spacing, useColors } from '@/app/styles';
import { toCalendarDate } from '@/app/utils/dates';

export function BrowserDatePicker({ value, maximumDate, onPick }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label="Pick a date"
      defaultValue={toCalendarDate(value)}
      max={toCalendarDate(maximumDate)}
      onChange={({ target }) => target.value && onPick(parseISO(target.value))}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.field,
        background: colors.surface,
        color: colors.text,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
