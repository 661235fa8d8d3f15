import { STOP_KINDS } from '../model/stop';

const MOVE_FIELDS = [
  'externalReference',
  'customerName',
  'customerPhone',
  'customerEmail',
  'plannedDate',
  'notes',
] as const;

/** `description` is the year, make and model in one cell. */
const VEHICLE_FIELDS = [
  'identifier',
  'description',
  'year',
  'make',
  'model',
  'colour',
  'stockNumber',
  'isInoperable',
  'isOperable',
  'class',
  'idKind',
] as const;

export const IMPORT_STOP_PARTS = [
  'Address',
  'Unit',
  'City',
  'State',
  'Zip',
  'Name',
  'ContactName',
  'ContactPhone',
  'ContactEmail',
  'Instructions',
] as const;
export type ImportStopPart = (typeof IMPORT_STOP_PARTS)[number];

/** What a spreadsheet column can hold. */
export const IMPORT_FIELDS = [
  ...VEHICLE_FIELDS,
  ...MOVE_FIELDS,
  ...STOP_KINDS.flatMap((kind) => IMPORT_STOP_PARTS.map((part) => `${kind}${part}` as const)),
];
export type ImportField = (typeof IMPORT_FIELDS)[number];
