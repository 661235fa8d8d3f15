import {
  areConditionReportsLocked,
  type Move,
  type StopPlan,
  type VehiclePlan,
} from '@tiedown/domain';
import { useFormState, useWatch } from 'react-hook-form';

import { useMoveFormContext } from './moveFormValues';
import { relinkVehicles } from './vehiclePlans';

/** The form's stops and vehicles, with the setters that keep them consistent. */
export function useItinerary(move: Move | undefined) {
  const { control, setValue } = useMoveFormContext();
  const [stops, vehicles] = useWatch({ control, name: ['stops', 'vehicles'] });
  const { errors, isSubmitted } = useFormState({ control });

  const isOpenStop = ({ id }: StopPlan) => !move || !areConditionReportsLocked(move, id);

  function setVehicles(nextVehicles: VehiclePlan[]) {
    setValue('vehicles', nextVehicles, { shouldValidate: isSubmitted });
  }

  function setStops(nextStops: StopPlan[]) {
    setValue('stops', nextStops, { shouldValidate: isSubmitted });
    setVehicles(relinkVehicles({ stops: nextStops, vehicles }, nextStops.filter(isOpenStop)));
  }

  return {
    stops,
    vehicles,
    errors,
    setStops,
    setVehicles,
    /** The stops that a vehicle can still join. */
    openStops: stops.filter(isOpenStop),
    visitedStopIds: (move?.stops ?? [])
      .filter(({ status }) => status !== 'pending')
      .map(({ id }) => id),
  };
}
