import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { fromNativeDate, toNativeDate } from './nativeDates';
import type { DatePickerProps } from './types';

/** Uses the imperative API, because the component resets its selection when a callback changes. */
export function AndroidDatePicker({ mode, value, onConfirm, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toNativeDate(value),
      onValueChange: (_event, date) => onConfirm(fromNativeDate(date)),
      onDismiss,
    });
  });

  useEffect(() => {
    openDialog();

    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
