import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DeviceDatePicker } from '@/app/services/DeviceDatePicker';
import { buildDatePickerProps, PICKED_DATE } from '../support/datePickerProps';

const props = buildDatePickerProps();

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

beforeEach(() => {
  render(<DeviceDatePicker {...props} />);
});

test('opens a dialog that ends at the maximum date', () => {
  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: props.value,
    maximumDate: props.maximumDate,
  });
});

test('reports a picked day and closes', () => {
  const nativeEvent = { timestamp: PICKED_DATE.getTime(), utcOffset: 0 };

  getDialogOptions()?.onValueChange?.({ nativeEvent }, PICKED_DATE);

  expect(props.onPick).toHaveBeenCalledWith(PICKED_DATE);
  expect(props.onClose).toHaveBeenCalled();
});

test('closes without a day when the dialog is dismissed', () => {
  getDialogOptions()?.onDismiss?.();

  expect(props.onClose).toHaveBeenCalled();
  expect(props.onPick).not.toHaveBeenCalled();
});

test('does not reset the dialog when its parent renders', () => {
  screen.rerender(<DeviceDatePicker {...buildDatePickerProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
