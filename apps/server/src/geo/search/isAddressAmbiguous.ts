import type { Town, ZipArea } from '../gazetteer/gazetteerFile';
import { ABBREVIATIONS } from '../text/abbreviations';
import type { ParsedAddress } from './parseAddress';
import { splitRegion } from './splitAddress';

/** A town with no region means the largest of that name only if it is this many times larger. */
const DOMINANT_POPULATION_RATIO = 20;
/** The gazetteer has no population for towns smaller than this. */
const MIN_LISTED_POPULATION = 1_000;

function contradictsZipArea(
  { segments, towns, localities }: ParsedAddress,
  zipArea: ZipArea,
): boolean {
  if (towns.length > 0) return localities.length > 1;

  // NE, CT and MT can also end a street's name.
  const { region = zipArea.region } = splitRegion(segments) ?? {};
  return region !== zipArea.region && !ABBREVIATIONS.has(region.toLowerCase());
}

function hasComparablePopulations([largest, second]: Town[]): boolean {
  if (!largest || !second) return false;

  return (
    largest.population <=
    Math.max(second.population, MIN_LISTED_POPULATION) * DOMINANT_POPULATION_RATIO
  );
}

/** Returns whether a person has to confirm the likeliest of the address's localities. */
export function isAddressAmbiguous(address: ParsedAddress): boolean {
  const { segments, streetWords, towns, localities } = address;

  const zipArea = localities.find((locality) => 'zipCode' in locality);
  if (zipArea) return contradictsZipArea(address, zipArea);
  if (address.hasExplicitLocality || towns.length === 0) return false;

  // "Indiana" is also a town in Pennsylvania, and "12 North Houston" may name only a street.
  const mayBeRegion = splitRegion(segments) !== null;
  const mayBeStreet = segments.length === 1 && streetWords.length > 0;
  return mayBeRegion || mayBeStreet || hasComparablePopulations(towns);
}
