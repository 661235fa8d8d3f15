// Moves that between them have everything that a document can show.
import {
  type AnnotationShape,
  DAMAGE_TYPES,
  type DamageMark,
  damageMarkSchema,
  locateZone,
  MAX_MARK_COUNT,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  type MovePlan,
  type OrganisationSettings,
  type ReasonCode,
  type StopKind,
} from '@tiedown/domain';
import times from 'lodash/times.js';

import { ACCORD, ATLANTA_DROPOFF, buildId, DALLAS_PICKUP } from '../../builders';
import { BOAT, buildRoadVehicle } from '../../seed/vehicles';

export interface SampleMove {
  plan: Partial<MovePlan>;
  /** The marks of the first vehicle. Those of `dropoff` are new. */
  marks: Record<StopKind, DamageMark[]>;
  notes?: string;
  reasonCodesByVehicleIndex?: Record<number, ReasonCode>;
  isAfterHours?: boolean;
}

export const SAMPLE_CARRIER: Partial<OrganisationSettings> = {
  address: '4100 Commerce St, Dallas, TX 75226',
  usdotNumber: '3128841',
  supportPhone: '(214) 555-0100',
};

export const SAMPLE_SHAPES: AnnotationShape[] = [
  { type: 'circle', colour: '#FF3B30', start: [0.5, 0.45], end: [0.72, 0.7] },
  { type: 'text', colour: '#FF3B30', start: [0.54, 0.3], text: 'Dent' },
];

const PICKUP = { ...DALLAS_PICKUP, contactName: 'José Peña', contactPhone: '(214) 555-0171' };
const DROPOFF = {
  ...ATLANTA_DROPOFF,
  contactName: 'Дмитрий Ковалёв',
  contactPhone: '(404) 555-0138',
  contactEmail: 'receiving@lakeside.example',
};
const PLAN = { stops: [PICKUP, DROPOFF], externalReference: 'PO-58213' };

const LONG_NAME = 'Société Internationale des Véhicules Řeháček & Müller '
  .repeat(4)
  .slice(0, MAX_NAME_LENGTH);
const LONG_TEXT = 'Paint is chipped along the whole lower edge.\n'
  .repeat(200)
  .slice(0, MAX_TEXT_LENGTH);

const buildMark = (fields: Partial<DamageMark>) => damageMarkSchema.parse(fields);

const CAR_MARKS = {
  pickup: [
    buildMark({ zone: 'hood', type: 'scratch', severity: 'minor' }),
    buildMark({ zone: 'front_bumper', type: 'crack', note: 'Below the left fog light' }),
  ],
  dropoff: [
    buildMark({
      zone: 'left_rear_door',
      type: 'dent',
      severity: 'moderate',
      note: 'Size of a coin',
    }),
  ],
};

function buildCars(carCount: number) {
  return times(carCount, (index) => ({
    ...ACCORD,
    ...buildRoadVehicle(index),
    id: buildId(1_000 + index),
    stockNumber: String(44_810 + index),
  }));
}

function buildGridMark(index: number): DamageMark {
  const tap = { x: (index % 20) / 20, y: Math.floor(index / 20) / 10 };

  return buildMark({
    ...locateZone('car', tap),
    type: DAMAGE_TYPES[index % DAMAGE_TYPES.length],
    note: ['W'.repeat(MAX_TEXT_LENGTH), LONG_NAME][index],
  });
}

export const SAMPLE_MOVES = {
  oneCar: {
    plan: { ...PLAN, vehicles: buildCars(1) },
    marks: CAR_MARKS,
    notes: 'Two keys and the owner’s manual are in the glove box.',
  },
  nineCars: { plan: { ...PLAN, vehicles: buildCars(9) }, marks: CAR_MARKS },
  boat: {
    plan: { ...PLAN, vehicles: [{ ...ACCORD, ...BOAT }] },
    marks: {
      pickup: [buildMark({ zone: 'left_hull', type: 'scratch', note: 'Gelcoat' })],
      dropoff: [],
    },
    isAfterHours: true,
  },
  longContent: {
    plan: {
      customerName: LONG_NAME,
      externalReference: 'X'.repeat(MAX_NAME_LENGTH),
      stops: PLAN.stops.map((stop) => ({ ...stop, name: LONG_NAME, contactName: LONG_NAME })),
      vehicles: buildCars(3).map((car, index) =>
        index === 0 ? { ...car, model: LONG_NAME } : car,
      ),
    },
    marks: { pickup: times(MAX_MARK_COUNT - 1, buildGridMark), dropoff: CAR_MARKS.dropoff },
    notes: LONG_TEXT,
    reasonCodesByVehicleIndex: { 1: 'delivery_refused', 2: 'vehicle_unavailable' },
  },
} satisfies Record<string, SampleMove>;
