const COUNTRY_PATTERN = /^(US|USA|United States|Canada|M[eé]xico)$/i;

/** A state or province code, with an optional postal code, at the end of an address. */
const REGION_PATTERN =
  /[,\s]+([A-Z]{2})(?:[,\s]+(?:\d{5}(?:-\d{4})?|[A-Z]\d[A-Z](?: ?\d[A-Z]\d)?))?$/;

function splitAddress(address: string): string[] {
  return address
    .split(',')
    .map((part) => part.trim())
    .filter((part) => part !== '' && !COUNTRY_PATTERN.test(part));
}

function parseLocality(address: string): { town: string; region?: string } {
  const parts = splitAddress(address);
  const regionMatch = REGION_PATTERN.exec(parts.join(', '));

  // Without a region code, the first part that has no house number or postal code is the town.
  if (!regionMatch) return { town: parts.find((part) => !/\d/.test(part)) ?? address };

  const town = splitAddress(regionMatch.input.slice(0, regionMatch.index)).at(-1);
  return { town: town ?? address, region: regionMatch[1] };
}

/** Returns "Dallas" for "5333 W Kiest Blvd, Dallas, TX 75236". */
export function formatTown(address: string): string {
  return parseLocality(address).town;
}

/** Returns "Dallas, TX" for "5333 W Kiest Blvd, Dallas, TX 75236". */
export function formatTownAndRegion(address: string): string {
  const { town, region } = parseLocality(address);

  return region ? `${town}, ${region}` : town;
}
