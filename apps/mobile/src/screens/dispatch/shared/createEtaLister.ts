import {
  type DriverPosition,
  listStopEtas,
  type Move,
  selectEtaFix,
  type StopEta,
} from '@tiedown/domain';
import memoize from 'lodash/memoize';

export type ListEtas = (move: Move) => StopEta[];

/** An ETA walks the whole route. An unchanged move keeps its identity, and so reuses its result. */
export function createEtaLister(
  now: string,
  positions?: ReadonlyMap<string, DriverPosition>,
): ListEtas {
  return memoize((move: Move) => {
    const fix = move.driverId ? positions?.get(move.driverId)?.fix : null;

    return listStopEtas(move, { now, position: selectEtaFix(move, fix, now) });
  });
}
