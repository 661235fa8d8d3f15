import type { ImportSource } from '@tiedown/domain';

export interface NamedSource {
  /** The file's name, or a label for pasted rows. */
  name: string;
  source: ImportSource;
}
