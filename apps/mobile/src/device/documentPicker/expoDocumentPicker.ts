import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from './types';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);

    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
