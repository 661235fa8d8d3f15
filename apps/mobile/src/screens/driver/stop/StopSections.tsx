import { listDueVehicles } from '@tiedown/domain';

import { Card } from '@/components/Card';
import { Column, Columns, useHasColumns } from '@/components/Columns';

import { DispatchNotes } from '../shared/DispatchNotes';
import { DriverRouteMap } from '../shared/DriverRouteMap';
import type { MoveStop } from '../shared/useDriverMove';
import { StopSignatures } from './StopSignatures';
import { StopSummary } from './StopSummary';
import { StopVehicles } from './StopVehicles';
import { hasVehicleBlocker } from './vehicleStates';

const MAP_HEIGHT = 260;

export function StopSections({ move, stop }: MoveStop) {
  const hasColumns = useHasColumns();
  const isPending = stop.status === 'pending';
  const signatures = !isPending && <StopSignatures move={move} stop={stop} />;
  const areVehiclesReady =
    listDueVehicles(move, stop.id).length > 0 && !hasVehicleBlocker(move, stop.id);
  // Under a full load of finished vehicles, the signatures would be several screens down.
  const areSignaturesFirst = hasColumns || areVehiclesReady;
  // After the check-in, a phone needs its first screen for the vehicles.
  const areNotesFirst = hasColumns || isPending;

  return (
    <Columns>
      <Column>
        <StopSummary move={move} stop={stop} />
        {areNotesFirst && <DispatchNotes move={move} />}
        {areSignaturesFirst && signatures}
        {isPending && hasColumns && (
          <Card isPadded={false}>
            <DriverRouteMap move={move} height={MAP_HEIGHT} />
          </Card>
        )}
      </Column>
      <Column>
        <StopVehicles move={move} stop={stop} />
        {!areNotesFirst && <DispatchNotes move={move} />}
        {!areSignaturesFirst && signatures}
      </Column>
    </Columns>
  );
}
