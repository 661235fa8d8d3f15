import { createRequire } from 'node:module';

export const GAZETTEER_FILE_NAME = 'gazetteer.json.br';
export const NETWORK_FILE_NAME = 'highways.osm.pbf';

/** Resolves by package name, which gives the same path from the sources and from the bundle. */
export function resolveGeodataFile(fileName: string): string {
  return createRequire(import.meta.url).resolve(`@tiedown/server/geodata/${fileName}`);
}
