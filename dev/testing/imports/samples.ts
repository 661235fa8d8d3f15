import { readFileSync } from 'node:fs';

type SampleName = 'auction.tsv' | 'broker.csv' | 'broker-spreadsheet-export.csv';

/** The path is from the repository root, because Jest has no `import.meta`. */
export function readSample(name: SampleName): Buffer {
  return readFileSync(`dev/testing/imports/${name}`);
}
