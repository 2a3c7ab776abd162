import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/app/styles';

export interface DatePickerProps {
  value: Date;
  maximumDate: Date;
  onPick: (date: Date) => void;
  onClose: () => void;
}

/** Opens once per mount. The library's component would reset the selected day on every render. */
function AndroidDateDialog({ value, maximumDate, onPick, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, date) {
        onClose();
        onPick(date);
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** Stays open and reports every change. */
function IosCalendar({ value, maximumDate, onPick }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      maximumDate={maximumDate}
      accentColor={colors.accentText}
      onValueChange={(_event, date) => onPick(date)}
    />
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;
