import { extractIdentifier, validateIdentifier } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Identifier } from '@/components/Identifier';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { createScannerBuffer } from '@/screens/driver/scan/scannerBuffer';

function ScanResult({ identifier }: { identifier: string }) {
  const { t } = useTranslation('settings');
  const isVin = validateIdentifier(identifier, 'vin').status !== 'format_error';
  const tone = isVin ? 'success' : 'warning';

  return (
    <Card tone={tone}>
      <Text accessibilityLiveRegion="polite" variant="label" color={tone}>
        {t(isVin ? 'scanner.result.vin' : 'scanner.result.other')}
      </Text>
      {isVin ? <Identifier value={identifier} variant="body" /> : <Text>{identifier}</Text>}
    </Card>
  );
}

/** Reads a scan as the Scan screen does, and shows the identifier that it would match. */
export function ScanTest() {
  const { t } = useTranslation('settings');
  const [buffer] = useState(createScannerBuffer);
  const [text, setText] = useState('');
  const [identifier, setIdentifier] = useState<string | null>(null);

  function finishScan() {
    const payload = buffer.takePayloads().at(-1);
    if (payload) setIdentifier(extractIdentifier(payload));
    setText('');
  }

  function changeText(nextText: string) {
    setText(nextText);
    buffer.setText(nextText);
    if (buffer.isTerminated()) finishScan();
  }

  return (
    <>
      <TextField
        label={t('scanner.field')}
        hint={t('scanner.hint')}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={finishScan}
        // A Tab suffix moves the focus instead of submitting.
        onBlur={finishScan}
      />
      {identifier !== null && <ScanResult identifier={identifier} />}
    </>
  );
}
