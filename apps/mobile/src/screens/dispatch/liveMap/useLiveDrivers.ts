import { useIsFocused } from '@react-navigation/native';
import { indexTrackedMoves } from '@tiedown/domain';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import { useMemo, useSyncExternalStore } from 'react';

import { useMembers } from '@/hooks/useMembers';
import { useMoves } from '@/hooks/useMoves';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';

import type { LiveDriver } from './liveDrivers';

const skipSubscription = () => noop;

/** Lists the drivers on the road, by name. Pings cause no render while another screen has focus. */
export function useLiveDrivers(): LiveDriver[] {
  const { subscribe, getState } = useRuntime().positions;
  const positions = useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getState);
  const moves = useMoves();
  const members = useMembers();
  const now = useNow().toISOString();

  const assignments = useMemo(() => {
    const trackedMoves = indexTrackedMoves(moves);

    return sortBy(members, (member) => member.displayName.toLowerCase()).flatMap(
      ({ id, displayName }) => {
        const move = trackedMoves.get(id);
        return move ? { id, name: displayName, move } : [];
      },
    );
  }, [moves, members]);

  return assignments.map((assignment) => {
    const { fix = null, trackingMode = 'background' } = positions.get(assignment.id) ?? {};
    const restriction = trackingMode === 'background' ? null : trackingMode;

    return { ...assignment, fix, restriction, now };
  });
}
