import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { SelectField, type FieldProps } from '@/app/components/ui';
import { useServices } from '@/app/providers/ServicesProvider';
import { formatDate, toCalendarDate } from '@/app/utils/dates';

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD, today or earlier. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = parseISO(value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <SelectField
        icon="calendar-outline"
        value={isToday(date) ? `Today, ${formatDate(value)}` : formatDate(value)}
        onPress={togglePicker}
        {...fieldProps}
      />
      {isPickerOpen && (
        <DatePicker
          value={date}
          maximumDate={new Date()}
          onPick={(pickedDate) => onChange(toCalendarDate(pickedDate))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
