import { StackActions, useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@tiedown/domain';
import { useEffect } from 'react';

import type { MoveStop } from '../shared/useDriverMove';

/** Long enough to see the match, and for a scanner's next read to arrive on this screen. */
const MATCH_DISPLAY_MS = 500;

/** Replaces Scan with the first matched vehicle's Condition screen. Each match restarts the delay. */
export function useOpenConditionAfterMatch(
  { move, stop }: MoveStop,
  matchedVehicles: Vehicle[],
  isEnabled: boolean,
): void {
  const navigation = useNavigation();

  useEffect(() => {
    const [vehicle] = matchedVehicles;
    if (!vehicle || !isEnabled) return;

    const params = { moveId: move.id, stopId: stop.id, vehicleId: vehicle.id };
    const timer = setTimeout(
      () => navigation.dispatch(StackActions.replace('Condition', params)),
      MATCH_DISPLAY_MS,
    );

    return () => clearTimeout(timer);
  }, [navigation, move.id, stop.id, matchedVehicles, isEnabled]);
}
