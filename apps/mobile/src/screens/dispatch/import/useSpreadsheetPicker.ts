import { MAX_SPREADSHEET_BYTES } from '@tiedown/domain';
import { fromByteArray } from 'base64-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';

import type { NamedSource } from './importSource';

// Mail and storage apps give a CSV file many different types, so a filter would hide valid files.
const MIME_TYPES = ['*/*'];

export function useSpreadsheetPicker(onSelect: (source: NamedSource) => void) {
  const { t } = useTranslation('imports');
  const { documentPicker } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickFile(): Promise<void> {
    setErrorMessage(null);

    try {
      const document = await documentPicker.pickDocument(MIME_TYPES);
      if (!document) return;

      if (document.sizeBytes > MAX_SPREADSHEET_BYTES) {
        setErrorMessage(t('refusal.file_too_large'));
        return;
      }

      const base64 = fromByteArray(await document.readBytes());
      onSelect({ name: document.name, source: { type: 'file', base64 } });
    } catch {
      setErrorMessage(t('source.unreadable'));
    }
  }

  return { pickFile, errorMessage };
}
