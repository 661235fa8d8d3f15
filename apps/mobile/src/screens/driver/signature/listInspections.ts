import {
  findConditionReport,
  listDueVehicles,
  listNewDamage,
  type Move,
  type Stop,
} from '@tiedown/domain';

/** Returns each inspected vehicle at `stop`, with the marks that were first recorded there. */
export function listInspections(move: Move, stop: Stop) {
  return listDueVehicles(move, stop.id).flatMap((vehicle) => {
    const report = findConditionReport(move, vehicle.id, stop.id);
    if (!report) return [];

    const foundMarks =
      stop.kind === 'pickup' ? report.marks : listNewDamage(move, vehicle, stop.id);

    return [{ vehicle, report, foundMarks }];
  });
}
