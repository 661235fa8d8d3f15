import { type Coordinates, coordinatesSchema } from '../model/fields';

const MAX_LINK_LENGTH = 2_000;
const MAX_PAIR_LENGTH = 100;

const LINK_PATTERN = /\b(?:https?:\/\/|geo:|maps:)\S+/i;
const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const LINK_PAIR = String.raw`${DECIMAL}(?:,|%2C)(?:\+|%20)?${DECIMAL}(?=$|[,;&?/(#])`;

/** In order of preference: a link can hold both a pin and the centre of the viewport. */
const LINK_POSITION_PATTERNS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${LINK_PAIR}`,
  `/(?:place|search)/${LINK_PAIR}`,
  `(?:[?&]ll=|/@|^geo:(?!0,0))${LINK_PAIR}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const MARKED_ANGLE = `${NUMBER} ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?`;
// Without a hemisphere, an angle needs a fraction or a degree sign: "12 34" is part of an address.
const SIGNED_ANGLE = String.raw`([+-]?)(${MARKED_ANGLE}|\d+\.\d+)`;
const ANGLE = `(${NUMBER}(?:[ °':-]+${NUMBER}){0,2})[ °'"]*`;

const SIGNED_PAIR_PATTERN = new RegExp(`^${SIGNED_ANGLE}[ ,;/]+${SIGNED_ANGLE}$`);
const PREFIXED_PAIR_PATTERN = new RegExp(`^([NSEW]) ?${ANGLE}[ ,;/]*([NSEW]) ?${ANGLE}$`);
const SUFFIXED_PAIR_PATTERN = new RegExp(`^${ANGLE}([NSEW])[ ,;/]*${ANGLE}([NSEW])$`);

function toCoordinates(lat: number, lon: number): Coordinates | null {
  return coordinatesSchema.safeParse({ lat, lon }).data ?? null;
}

function parseLink(link: string): Coordinates | null {
  const match = LINK_POSITION_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);

  return match ? toCoordinates(Number(match[1]), Number(match[2])) : null;
}

/** `direction` is a sign or a hemisphere. Returns NaN for a malformed angle, such as 75 minutes. */
function toDegrees(direction: string, angle: string): number {
  const parts = angle
    .split(/[^\d.]+/)
    .filter(Boolean)
    .map(Number);
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  if (minutes >= 60 || seconds >= 60 || !parts.slice(0, -1).every(Number.isInteger)) return NaN;

  const sign = ['-', 'S', 'W'].includes(direction) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function normalizePair(text: string): string {
  return text
    .toUpperCase()
    .replace(/^LAT(?:ITUDE)?[:=]?(.*)\b(?:LNG|LON(?:G|GITUDE)?)\b[:=]?/, '$1')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim()
    .replace(/^(-?\d+),(\d+[ ;]+|\d+, )(-?\d+),(\d+)$/, '$1.$2$3.$4') // Decimal commas.
    .replace(SUFFIXED_PAIR_PATTERN, '$2$1 $4$3');
}

function parsePair(text: string): Coordinates | null {
  const match = SIGNED_PAIR_PATTERN.exec(text) ?? PREFIXED_PAIR_PATTERN.exec(text);
  if (!match) return null;

  const [, firstDirection = '', firstAngle = '', secondDirection = '', secondAngle = ''] = match;
  const first = toDegrees(firstDirection, firstAngle);
  const second = toDegrees(secondDirection, secondAngle);

  const directions = firstDirection + secondDirection;
  if (/[NS]{2}|[EW]{2}/.test(directions)) return null;

  return /^[EW]/.test(directions) ? toCoordinates(second, first) : toCoordinates(first, second);
}

/**
 * Reads a typed or pasted position: decimal degrees with the latitude first, hemispheres, degrees
 * with minutes and seconds, or a maps link that holds its coordinates. Returns null for other text.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_LINK_LENGTH) return null;

  const link = LINK_PATTERN.exec(text);
  if (link) return parseLink(link[0]);

  return text.length > MAX_PAIR_LENGTH ? null : parsePair(normalizePair(text.trim()));
}
