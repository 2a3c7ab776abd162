import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/app/styles';

export interface DatePickerProps {
  value: Date;
  maximumDate: Date;
  onPick: (date: Date) => void;
  onClose: () => void;
}

/** Android shows a dialog that closes on a pick. iOS shows a calendar that reports every change. */
export function DeviceDatePicker({
  value,
  maximumDate,
  onPick,
  onClose,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      maximumDate={maximumDate}
      accentColor={colors.accentText}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onPick(date);
      }}
    />
  );
}
