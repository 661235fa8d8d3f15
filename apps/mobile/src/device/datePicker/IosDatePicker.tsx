import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { type Palette, RADIUS, SPACING, usePalette, useStyles } from '@/constants/theme';

import type { DatePickerProps } from './types';

/** The iOS picker is a plain view that reports every change, so this adds a dialog around it. */
export function IosDatePicker({ mode, value, onConfirm, onDismiss, ...limits }: DatePickerProps) {
  const { t, i18n } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <View style={[styles.dialog, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <DateTimePicker
            {...limits}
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
            <Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
    dialog: {
      padding: SPACING.lg,
      gap: SPACING.md,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.card,
    },
    picker: { alignSelf: 'center' },
  });
