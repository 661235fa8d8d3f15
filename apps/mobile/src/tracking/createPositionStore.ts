import type { DriverPosition } from '@tiedown/domain';
import { createStore } from 'zustand/vanilla';

type PositionsByDriver = ReadonlyMap<string, DriverPosition>;
export type PositionStore = ReturnType<typeof createPositionStore>;

function getFixTime(position: DriverPosition | undefined): string {
  return position?.fix?.recordedAt ?? '';
}

/** Holds the fleet's positions apart from the moves, so that a ping re-renders no list of moves. */
export function createPositionStore() {
  const store = createStore<PositionsByDriver>(() => new Map());

  /** A response can arrive after a newer socket frame, so an older fix is ignored. */
  function mergePositions(positions: DriverPosition[]): void {
    const positionsByDriver = new Map(store.getState());

    for (const position of positions) {
      if (getFixTime(position) >= getFixTime(positionsByDriver.get(position.driverId))) {
        positionsByDriver.set(position.driverId, position);
      }
    }

    store.setState(positionsByDriver, true);
  }

  return { getState: store.getState, subscribe: store.subscribe, mergePositions };
}
