import { splitWords, toTownKey } from '../text/words';
import type { Locality } from './gazetteerFile';

type LocalityName = Pick<Locality, 'name' | 'region'>;

export function getLocalityKey({ name, region }: LocalityName): string {
  return `${region} ${toTownKey(splitWords(name))}`;
}

export function formatTown({ name, region }: LocalityName): string {
  return `${name}, ${region}`;
}
