import { type MoveEdit, type StopPlan, type VehiclePlan } from '@tiedown/domain';
import differenceBy from 'lodash/differenceBy';
import differenceWith from 'lodash/differenceWith';
import intersectionBy from 'lodash/intersectionBy';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { listIds } from '@/database/documentTable';

export interface MoveEditSummary {
  type:
    | `${'stop' | 'vehicle'}_${'added' | 'removed' | 'changed'}`
    | 'stops_reordered'
    | 'details_changed';
  /** The stop's name or address, or the vehicle's identifier. */
  label: string | null;
}

function getLabel(row: StopPlan | VehiclePlan): string {
  return 'identifier' in row ? row.identifier : (row.name ?? row.address);
}

function listRowEdits<Row extends StopPlan | VehiclePlan>(
  subject: 'stop' | 'vehicle',
  previousRows: Row[],
  rows: Row[],
): MoveEditSummary[] {
  const summarizeRows = (verb: 'added' | 'removed' | 'changed', editedRows: Row[]) =>
    editedRows.map((row) => ({ type: `${subject}_${verb}` as const, label: getLabel(row) }));

  // Inserting one stop renumbers the later ones, which is no change to them.
  const changedRows = differenceWith(
    intersectionBy(rows, previousRows, 'id'),
    previousRows,
    (row, previousRow) => isEqual(omit(row, 'seq'), omit(previousRow, 'seq')),
  );

  return [
    ...summarizeRows('added', differenceBy(rows, previousRows, 'id')),
    ...summarizeRows('removed', differenceBy(previousRows, rows, 'id')),
    ...summarizeRows('changed', changedRows),
  ];
}

function getDetails({ stops, vehicles, revision, driverId, ...details }: MoveEdit) {
  return details;
}

/** Lists how `plan` differs from `previousPlan`. */
export function listPlanEdits(previousPlan: MoveEdit, plan: MoveEdit): MoveEditSummary[] {
  const edits = [
    ...listRowEdits('stop', previousPlan.stops, plan.stops),
    ...listRowEdits('vehicle', previousPlan.vehicles, plan.vehicles),
  ];

  const previousOrder = listIds(intersectionBy(previousPlan.stops, plan.stops, 'id'));
  const order = listIds(intersectionBy(plan.stops, previousPlan.stops, 'id'));
  if (!isEqual(previousOrder, order)) edits.push({ type: 'stops_reordered', label: null });

  if (!isEqual(getDetails(previousPlan), getDetails(plan))) {
    edits.push({ type: 'details_changed', label: null });
  }

  return edits;
}
