import type { PickedDocument } from '@/device/documentPicker/types';

/** The user cancels the picker until `setDocument` is called. */
export function createFakeDocumentPicker() {
  let document: PickedDocument | null = null;

  return {
    pickDocument: () => Promise.resolve(document),

    setDocument(name: string, bytes: Uint8Array) {
      document = { name, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
    },
  };
}
