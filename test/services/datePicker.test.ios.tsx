import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceDatePicker } from '@/app/services/DeviceDatePicker';
import { buildDatePickerProps, PICKED_DATE } from '../support/datePickerProps';

const props = buildDatePickerProps();

beforeEach(() => {
  render(<DeviceDatePicker {...props} />);
});

test('shows an inline calendar that ends at the maximum date', () => {
  expect(screen.root.props).toMatchObject({
    displayIOS: 'inline',
    date: props.value.getTime(),
    maximumDate: props.maximumDate.getTime(),
  });
});

test('reports a picked day and stays open', () => {
  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_DATE.getTime() } });

  expect(props.onPick).toHaveBeenCalledWith(PICKED_DATE);
  expect(props.onClose).not.toHaveBeenCalled();
});
