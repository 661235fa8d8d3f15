import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import type { Move } from '../model/move';
import type { MoveEdit } from '../model/movePlan';
import type { StopPlan } from '../model/stop';
import type { VehiclePlan } from '../model/vehicle';
import { findStop, findVehicle, renumberStops } from './itinerary';
import { toMoveEdit } from './toMoveEdit';

/** These describe one location, so they are never taken from different versions. */
const LOCATION_FIELDS = ['address', 'lat', 'lon', 'coordinatePrecision', 'timeZone'] as const;

/** One row in the plan that the edit began from, in the edit, and in the move as it is now. */
interface RowVersions<Row> {
  base: Row | undefined;
  edited: Row | undefined;
  current: Row | undefined;
}

/** `seq` is only a position. A form holds '' for a text that is saved as null. */
export function listChangedFields<Row extends object>(base: Row, row: Row): (keyof Row)[] {
  const normalizeValue = (value: unknown) => (value === '' ? null : value);

  return (Object.keys(base) as (keyof Row)[]).filter(
    (field) => field !== 'seq' && !isEqual(normalizeValue(base[field]), normalizeValue(row[field])),
  );
}

/** A removal from the move stands. The edit's removal does too, unless the row has changed since. */
function mergeRow<Row extends object>({
  base,
  edited,
  current,
}: RowVersions<Row>): Row | undefined {
  if (!base) return current ?? edited;
  if (!current) return undefined;
  if (!edited) return listChangedFields(base, current).length > 0 ? current : undefined;

  return { ...current, ...pick(edited, listChangedFields(base, edited)) };
}

function mergeStop(move: Move, versions: RowVersions<StopPlan>): StopPlan | undefined {
  const { base, edited, current } = versions;
  const status = current && findStop(move, current.id)?.status;
  if (status === 'departed') return current;

  const merged = mergeRow(versions);
  if (!merged) return status === 'arrived' ? current : undefined;

  const editedLocation = pick(edited, LOCATION_FIELDS);
  return isEqual(editedLocation, pick(base, LOCATION_FIELDS))
    ? merged
    : { ...merged, ...editedLocation };
}

function mergeVehicle(move: Move, versions: RowVersions<VehiclePlan>): VehiclePlan | undefined {
  const { current } = versions;
  const merged = mergeRow(versions);
  const progress = current && findVehicle(move, current.id);
  if (!current || !progress?.pickedUpAt) return merged;

  return merged && !progress.deliveredAt
    ? { ...current, dropoffStopId: merged.dropoffStopId }
    : current;
}

/** Takes the edit's order if it reordered, and inserts the other side's ids after their predecessors. */
function mergeOrder(baseIds: string[], editedIds: string[], currentIds: string[]): string[] {
  const isReordered = !isEqual(intersection(baseIds, editedIds), intersection(editedIds, baseIds));
  const mergedIds = [...(isReordered ? editedIds : currentIds)];

  let nextIndex = 0;
  for (const id of isReordered ? currentIds : editedIds) {
    if (!mergedIds.includes(id)) mergedIds.splice(nextIndex, 0, id);
    nextIndex = mergedIds.indexOf(id) + 1;
  }

  return mergedIds;
}

function listRowVersions<Row extends { id: string }>(
  base: Row[],
  edited: Row[],
  current: Row[],
): RowVersions<Row>[] {
  const listIds = (rows: Row[]) => rows.map(({ id }) => id);

  return mergeOrder(listIds(base), listIds(edited), listIds(current)).map((id) => {
    const hasId = (row: Row) => row.id === id;
    return { base: base.find(hasId), edited: edited.find(hasId), current: current.find(hasId) };
  });
}

/**
 * Applies to the current `move` only what `edit` changed in `base`. The edit wins where both changed
 * one field, but never against what the driver has done since.
 */
export function rebaseMoveEdit(move: Move, base: MoveEdit, edit: MoveEdit): MoveEdit {
  const current = toMoveEdit(move);

  const stops = listRowVersions(base.stops, edit.stops, current.stops).flatMap(
    (versions) => mergeStop(move, versions) ?? [],
  );
  const vehicles = listRowVersions(base.vehicles, edit.vehicles, current.vehicles).flatMap(
    (versions) => mergeVehicle(move, versions) ?? [],
  );
  const editedFields = omit(pick(edit, listChangedFields(base, edit)), 'revision');

  return { ...current, ...editedFields, stops: renumberStops(stops), vehicles };
}
