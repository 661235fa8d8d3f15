import { decodeVIN } from 'universal-vin-decoder';

import { normalizeIdentifier, validateIdentifier } from '../identifiers/validateIdentifier';
import type { VehiclePlan } from '../model/vehicle';
import { ADDITIONAL_MAKES_BY_WMI } from './additionalWmis';
import { hasModelYear, listMentionedMakes } from './makes';

// 49 CFR 565.15: the tenth character is the model year, in a cycle that began in 1980.
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_MODEL_YEAR = 1980;
const YEAR_CODE_INDEX = 9;
const CYCLE_MARKER_INDEX = 6;
const MAX_YEARS_AHEAD = 2;

const WMI_LENGTH = 3;
const NORTH_AMERICAN_VIN_PATTERN = /^[1-5]/;
/** Small manufacturers share the WMIs that end in 9. */
const SHARED_WMI_PATTERN = /^..9/;

function decodeModelYear(vin: string, currentYear: number): number | null {
  // Elsewhere than in North America, neither the check digit nor the year code is mandatory.
  const hasYearCode =
    NORTH_AMERICAN_VIN_PATTERN.test(vin) || validateIdentifier(vin, 'vin').status === 'valid';
  const codeIndex = YEAR_CODES.indexOf(vin.charAt(YEAR_CODE_INDEX));
  if (!hasYearCode || codeIndex < 0) return null;

  const earlierYear = FIRST_MODEL_YEAR + codeIndex;
  const laterYear = earlierYear + YEAR_CODES.length;
  const isLaterCycle = /[A-Z]/.test(vin.charAt(CYCLE_MARKER_INDEX));

  return isLaterCycle && laterYear <= currentYear + MAX_YEARS_AHEAD ? laterYear : earlierYear;
}

/** Reads a WMI description such as "Mazda truck made by Ford" or "Dodge car 1981-2011". */
function parseMake(description: string, year: number | null): string | null {
  if (description.includes('brands')) return null;

  // Outside the described years, the WMI belongs to other makes.
  const [, firstYear, lastYear] = /(\d{4})-(\d{4})/.exec(description) ?? [];
  if (year !== null && (year < Number(firstYear) || year > Number(lastYear))) return null;

  const [make, otherMake] = listMentionedMakes(
    description.replace(/ (made|built) by .*/, ''),
  ).filter((candidate) => year === null || hasModelYear(candidate, year));

  return make && !otherMake ? make : null;
}

/** Decodes a VIN offline. The make is null where the VIN's WMI covers several makes. */
export function suggestVehicleDetails(
  identifier: string,
  currentYear: number,
): Pick<VehiclePlan, 'year' | 'make'> {
  const vin = normalizeIdentifier(identifier);
  const { isValid, info } = decodeVIN(vin);
  if (!isValid) return { year: null, make: null };

  const year = decodeModelYear(vin, currentYear);
  const description =
    info?.manufacturer ?? ADDITIONAL_MAKES_BY_WMI.get(vin.slice(0, WMI_LENGTH)) ?? '';
  const make = SHARED_WMI_PATTERN.test(vin) ? null : parseMake(description, year);

  return { year, make };
}
