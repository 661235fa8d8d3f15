import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/device/documentPicker/types';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;

    const readBytes = async () => new Uint8Array(await file.arrayBuffer());

    return { name: file.name, sizeBytes: file.size, readBytes };
  },
};
