import { MAX_VEHICLE_COUNT, type StopPlan, type VehiclePlan } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/FullScreenModal';

import { suggestStopIds } from '../form/vehiclePlans';
import { useVinList } from './useVinList';
import { VinListEditor } from './VinListEditor';
import { type VehicleStopIds, VinListStops } from './VinListStops';

interface VinListButtonProps {
  /** The move's vehicles so far. */
  vehicles: VehiclePlan[];
  /** The stops that a vehicle can still join. */
  openStops: StopPlan[];
  onAdd: (vehicles: Partial<VehiclePlan>[]) => void;
}

/** Opens the editor that adds many vehicles at once. Closing it keeps what was entered. */
export function VinListButton({ vehicles, openStops, onAdd }: VinListButtonProps) {
  const { t } = useTranslation('vinList');
  const [isOpen, setIsOpen] = useState(false);
  const vinList = useVinList();
  const [chosenStopIds, setChosenStopIds] = useState<VehicleStopIds | null>(null);
  const stopIds = chosenStopIds ?? suggestStopIds({ stops: openStops, vehicles });

  function openEditor() {
    setChosenStopIds(null);
    setIsOpen(true);
  }

  function addVehicles() {
    onAdd(vinList.vehicles.map((vehicle) => ({ ...vehicle, ...stopIds })));
    vinList.clearVins();
    setIsOpen(false);
  }

  return (
    <>
      <Button
        variant="outline"
        isCompact
        icon="barcode-scan"
        label={t('open')}
        onPress={openEditor}
      />
      {vinList.pendingCount > 0 && (
        <Banner
          isInline
          tone="warning"
          message={t('pending', { count: vinList.pendingCount })}
          onPress={openEditor}
        />
      )}
      <FullScreenModal isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <VinListEditor
          vinList={vinList}
          capacity={MAX_VEHICLE_COUNT - vehicles.length}
          onAdd={addVehicles}
          onClose={() => setIsOpen(false)}
        >
          <VinListStops stops={openStops} value={stopIds} onChange={setChosenStopIds} />
        </VinListEditor>
      </FullScreenModal>
    </>
  );
}
