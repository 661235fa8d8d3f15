import { splitWords, toTownKey } from '../text/words';
import type { Locality } from './gazetteerFile';

type LocalityName = Pick<Locality, 'name' | 'region'> & { zipCode?: string | null };

export function getLocalityKey({ name, region }: LocalityName): string {
  return `${region} ${toTownKey(splitWords(name))}`;
}

/** Returns "Dallas, TX", or "Dallas, TX 75201" for a ZIP code. */
export function formatLocality({ name, region, zipCode }: LocalityName): string {
  return zipCode ? `${name}, ${region} ${zipCode}` : `${name}, ${region}`;
}
