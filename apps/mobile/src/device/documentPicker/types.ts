export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
}
