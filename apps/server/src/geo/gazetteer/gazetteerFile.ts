import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';

import type { Coordinates } from '@tiedown/domain';

import { GAZETTEER_FILE_NAME, resolveGeodataFile } from '../geodataFiles';

export interface Locality extends Coordinates {
  name: string;
  /** The postal abbreviation of the state or province. */
  region: string;
}

export interface Town extends Locality {
  /** 0 for a town that is known only as the name of a ZIP code. */
  population: number;
}

export interface ZipArea extends Locality {
  zipCode: string;
}

export interface GazetteerFile {
  /** In descending order of population. */
  towns: Town[];
  zipAreas: ZipArea[];
}

export async function readGazetteerFile(): Promise<GazetteerFile> {
  const compressed = await readFile(resolveGeodataFile(GAZETTEER_FILE_NAME));
  const json = await promisify(brotliDecompress)(compressed);

  return JSON.parse(json.toString()) as GazetteerFile;
}
