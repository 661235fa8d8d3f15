import {
  findVehicle,
  listChangedFields,
  type Move,
  type MoveEdit,
  type StopPlan,
  toMoveEdit,
  type VehiclePlan,
} from '@tiedown/domain';

import { formatStopTitle } from '@/formatting';
import { i18n } from '@/locales';
import { listPlanEdits } from '@/sync/moveEdits';

import {
  type FieldTexts,
  formatDetailFields,
  formatStopFields,
  formatVehicleFields,
} from './formatFields';

const t = i18n.getFixedT(null, 'moveForm');

export interface ChangeLine {
  text: string;
  /** The stop or vehicle that `text` is about, or the cause of the change. */
  detail?: string;
  /** What the change means for a typed value. */
  warning?: string;
}

interface Rebase {
  move: Move;
  base: MoveEdit;
  edit: MoveEdit;
  merged: MoveEdit;
  getMemberName: (userId: string) => string;
}

type Row = StopPlan | VehiclePlan;

function listRows({ stops, vehicles }: MoveEdit): Row[] {
  return [...stops, ...vehicles];
}

function findRow(plan: MoveEdit, rowId: string): Row | undefined {
  return listRows(plan).find(({ id }) => id === rowId);
}

function formatRowTitle(row: Row): string {
  return 'identifier' in row ? row.identifier : formatStopTitle(row);
}

function formatRowFields(row: Row, stops: StopPlan[]): FieldTexts {
  return 'identifier' in row ? formatVehicleFields(row, stops) : formatStopFields(row);
}

function describeFields(base: FieldTexts, current: FieldTexts, merged: FieldTexts): ChangeLine[] {
  const overriddenFields = listChangedFields(current, merged);
  const formatValue = (value?: string | null) => (value?.length ? value : t('changes.empty'));

  return listChangedFields(base, current).map((field) => ({
    text: t('changes.field', { label: t(`fields.${field}`), value: formatValue(current[field]) }),
    warning: overriddenFields.includes(field)
      ? t('changes.overridden', { value: formatValue(merged[field]) })
      : undefined,
  }));
}

/** Describes additions, removals and reordering. A removal by the driver says why. */
function describeItinerary({ move, base }: Rebase, current: MoveEdit): ChangeLine[] {
  return listPlanEdits(base, current)
    .filter(({ type }) => !type.endsWith('_changed'))
    .map(({ type, label }) => {
      const vehicle = base.vehicles.find(({ identifier }) => identifier === label);
      const reason =
        vehicle && type === 'vehicle_removed' && findVehicle(move, vehicle.id)?.removalReason;

      return {
        text: i18n.t(`notices.edits.${type}`, { ns: 'sync', label }),
        detail: reason ? i18n.t(`removalReason.${reason}`) : undefined,
      };
    });
}

function describeRow(
  { move, edit, merged }: Rebase,
  current: MoveEdit,
  baseRow: Row,
): ChangeLine[] {
  const [editedRow, currentRow, mergedRow] = [edit, current, merged].map((plan) =>
    findRow(plan, baseRow.id),
  );
  if (!currentRow || !mergedRow) return [];

  const formatFields = (row: Row) => formatRowFields(row, [...merged.stops, ...move.stops]);
  const lines = describeFields(
    formatFields(baseRow),
    formatFields(currentRow),
    formatFields(mergedRow),
  ).map((line) => ({ ...line, detail: formatRowTitle(baseRow) }));

  const text = formatRowTitle(currentRow);
  if (!editedRow) return [...lines, { text, warning: t('changes.notRemoved') }];

  const lostFields = listChangedFields(editedRow, mergedRow);
  const isLocked = listChangedFields(baseRow, editedRow).some((field) =>
    lostFields.includes(field),
  );
  return isLocked ? [...lines, { text, warning: t('changes.locked') }] : lines;
}

/** Lists what others changed since `base`, and each part of `edit` that `merged` could not keep. */
export function describeChanges(rebase: Rebase): ChangeLine[] {
  const { move, base, merged, getMemberName } = rebase;
  const current = toMoveEdit(move);
  const formatFields = (plan: MoveEdit) => formatDetailFields(plan, getMemberName);

  return [
    ...describeFields(formatFields(base), formatFields(current), formatFields(merged)),
    ...describeItinerary(rebase, current),
    ...listRows(base).flatMap((baseRow) => describeRow(rebase, current, baseRow)),
  ];
}
