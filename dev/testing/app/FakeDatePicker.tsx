import { View } from 'react-native';

import type { DatePickerProps } from '@/device/datePicker/types';

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}
