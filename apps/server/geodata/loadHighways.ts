import { readdir, readFile } from 'node:fs/promises';

import { readGazetteerFile } from '../src/geo/gazetteer/gazetteerFile';
import { type Highway, parseHighways } from './parseHighways';

const HIGHWAYS_DIRECTORY = new URL('highways/', import.meta.url);

/** Reads the default highway network as named lines. */
export async function loadHighways(): Promise<Highway[]> {
  const fileNames = await readdir(HIGHWAYS_DIRECTORY);
  const texts = await Promise.all(
    fileNames.sort().map((fileName) => readFile(new URL(fileName, HIGHWAYS_DIRECTORY), 'utf8')),
  );
  const { towns } = await readGazetteerFile();

  return parseHighways(texts.join('\n'), towns);
}
