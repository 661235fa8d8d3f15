import {
  buildDuplicatePlan,
  buildFollowUpPlan,
  buildRedirectPlan,
  listVehiclesWithoutFollowUp,
  type Move,
  type MoveEdit,
  renumberStops,
  STOP_KINDS,
  toMoveEdit,
} from '@tiedown/domain';

import type { StackParamList } from '@/navigation/routes';
import type { Change } from '@/sync/changes';

import type { MoveFormValues } from './moveFormValues';
import { buildBlankStop } from './stopPlans';

/** What the form was opened with. */
export interface MoveFormSource {
  params: NonNullable<StackParamList['MoveForm']>;
  /** The saved move that the form edits. */
  move: Move | undefined;
  /** The move that the form duplicates or follows up. */
  original: Move | undefined;
  /** The refused save whose values the form restores. */
  failedChange: Change | undefined;
}

function buildBlankPlan(createId: () => string): MoveEdit {
  return {
    id: createId(),
    revision: 1,
    customerName: '',
    customerPhone: null,
    customerEmail: null,
    externalReference: null,
    plannedDate: null,
    notes: null,
    driverId: null,
    stops: renumberStops(STOP_KINDS.map((kind) => buildBlankStop(createId(), kind))),
    vehicles: [],
  };
}

export function buildInitialValues(
  { params, move, original, failedChange }: MoveFormSource,
  moves: Move[],
  createId: () => string,
): MoveFormValues {
  if (failedChange?.item.entity === 'move' && failedChange.item.op !== 'delete') {
    return { revision: 1, ...failedChange.item.payload, base: failedChange.basePlan ?? null };
  }

  if (move) {
    const plan = params.isRedirect
      ? buildRedirectPlan(move, buildBlankStop(createId(), 'dropoff'))
      : toMoveEdit(move);
    return { ...plan, base: toMoveEdit(move) };
  }

  if (!original) return { ...buildBlankPlan(createId), base: null };

  const plan = params.followUpOfMoveId
    ? buildFollowUpPlan(original, createId(), listVehiclesWithoutFollowUp(original, moves))
    : buildDuplicatePlan(original, createId());
  return { ...plan, base: null };
}
