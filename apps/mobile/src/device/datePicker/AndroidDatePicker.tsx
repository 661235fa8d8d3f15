import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from './types';

/** Uses the imperative API, because the component resets its selection when a callback changes. */
export function AndroidDatePicker({ mode, onConfirm, onDismiss, ...dates }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...dates,
      mode,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
    });
  });

  useEffect(() => {
    openDialog();

    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
