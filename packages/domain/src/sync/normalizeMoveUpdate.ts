import { z } from 'zod';

const rowsSchema = z.array(z.looseObject({})).optional();

const moveUpdateSchema = z.looseObject({
  entity: z.literal('move'),
  op: z.literal('update'),
  payload: z.looseObject({ stops: rowsSchema, vehicles: rowsSchema }),
});

/**
 * The app edits a move by sending its plan, but another program may send the move itself. This
 * rewrites such an item to the app's form, and returns any other input as it is.
 */
export function normalizeMoveUpdate(input: unknown): unknown {
  if (!moveUpdateSchema.validate(input)) return input;

  // An absent revision is the first, so that the update cannot overwrite another edit.
  const { status, revision = 1, stops, vehicles } = input.payload;
  if (status === 'cancelled') return { ...input, op: 'delete' };

  const payload = {
    ...input.payload,
    revision,
    stops: stops?.filter((stop) => !stop.removedAt),
    vehicles: vehicles?.filter((vehicle) => !vehicle.removedAt),
  };

  return { ...input, payload };
}
