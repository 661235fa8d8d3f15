import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { createScannerBuffer } from './scannerBuffer';

/** An invisible input that keeps the focus, because a Bluetooth scanner types like a keyboard. */
export function ScannerInput({ onPayload }: { onPayload: (payload: string) => void }) {
  const { t } = useTranslation('driver');
  const inputRef = useRef<TextInput>(null);
  const [buffer] = useState(createScannerBuffer);

  function flushBuffer() {
    inputRef.current?.clear();
    buffer.takePayloads().forEach((payload) => onPayload(payload));
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('scan.scanner.input')}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={(text) => {
        buffer.setText(text);
        if (buffer.isTerminated()) flushBuffer();
      }}
      onSubmitEditing={(event) => {
        buffer.setText(event.nativeEvent.text);
        flushBuffer();
      }}
      // A Tab suffix moves the focus instead of submitting.
      onBlur={() => {
        flushBuffer();
        inputRef.current?.focus();
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
