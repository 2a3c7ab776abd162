import type { DatePickerProps } from '@/app/services/DeviceDatePicker';

export const PICKED_DATE = new Date(2026, 5, 3, 0, 30);

export function buildDatePickerProps(): DatePickerProps {
  return {
    value: new Date(2026, 5, 10),
    maximumDate: new Date(2026, 5, 15),
    onPick: jest.fn(),
    onClose: jest.fn(),
  };
}
