import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FieldButton } from '@/components/FieldFrame';
import { FieldMessage } from '@/components/FieldMessage';
import type { SelectFieldProps } from '@/components/SelectField';
import { usePalette } from '@/constants/theme';

/** A choice from a long list, made with the system's picker: a wheel on iOS, a dialog on Android. */
export function PickerField<Value extends string>({
  label,
  value,
  options,
  onChange,
  ...messages
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const isWheel = Platform.OS === 'ios';
  // The native pickers select by index, so removing the placeholder would shift the selection.
  const [wasInitiallyEmpty] = useState(!selectedOption);
  const hasPlaceholder = wasInitiallyEmpty || !selectedOption;

  function selectValue(pickedValue: string) {
    const option = options.find((candidate) => candidate.value === pickedValue);
    if (option) onChange(option.value);
  }

  const picker = (
    <Picker<string>
      // On Android this label replaces the selected item's text for a screen reader.
      accessibilityLabel={
        isWheel ? label : `${label}, ${selectedOption?.label ?? t('notSelected')}`
      }
      prompt={label}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={selectValue}
      itemStyle={{ color: palette.textPrimary }}
      style={!isWheel && styles.invisibleOverlay}
    >
      {hasPlaceholder && <Picker.Item label={t('notSelected')} value="" enabled={false} />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <View>
      <View aria-hidden={!isWheel}>
        <FieldButton
          label={label}
          valueText={selectedOption?.label}
          icon="chevron-down"
          isInvalid={Boolean(messages.error)}
          onPress={() => setIsWheelOpen(true)}
        />
      </View>
      <FieldMessage {...messages} />
      {isWheel ? (
        <BottomSheet
          isOpen={isWheelOpen}
          onClose={() => setIsWheelOpen(false)}
          title={label}
          isContentDraggable={false}
        >
          {picker}
          <Button label={t('actions.done')} onPress={() => setIsWheelOpen(false)} />
        </BottomSheet>
      ) : (
        picker
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The system's control cannot be styled, so it takes the taps over the field that is drawn.
  invisibleOverlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: 'transparent',
  },
});
