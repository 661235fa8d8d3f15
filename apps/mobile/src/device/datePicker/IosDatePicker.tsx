import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { usePalette } from '@/constants/theme';

import { fromNativeDate, toNativeDate } from './nativeDates';
import type { DatePickerProps } from './types';

/**
 * The iOS picker is a plain view that reports every change, so this adds a sheet around it. A Modal
 * would stay above the app lock, and would fail to open while the previous one is closing.
 */
export function IosDatePicker({ mode, value, onConfirm, onDismiss }: DatePickerProps) {
  const { t, i18n } = useTranslation('common');
  const palette = usePalette();
  const [selectedDate, setSelectedDate] = useState(() => toNativeDate(value));

  return (
    <BottomSheet isOpen isContentDraggable={false} onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        locale={i18n.language}
        accentColor={palette.primary}
        style={styles.picker}
      />
      <ButtonRow>
        <Button variant="outline" label={t('actions.cancel')} onPress={onDismiss} />
        <Button label={t('actions.done')} onPress={() => onConfirm(fromNativeDate(selectedDate))} />
      </ButtonRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
