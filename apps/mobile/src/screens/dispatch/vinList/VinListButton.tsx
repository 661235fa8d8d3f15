import { MAX_VEHICLE_COUNT, type VehiclePlan } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/FullScreenModal';

import { useVinList } from './useVinList';
import { VinListEditor } from './VinListEditor';

interface VinListButtonProps {
  /** The move's vehicles so far. */
  vehicles: VehiclePlan[];
  onAdd: (vehicles: Partial<VehiclePlan>[]) => void;
}

/** Opens the editor that adds many vehicles at once. Closing it keeps what was entered. */
export function VinListButton({ vehicles, onAdd }: VinListButtonProps) {
  const { t } = useTranslation('vinList');
  const [isOpen, setIsOpen] = useState(false);
  const vinList = useVinList(vehicles.map(({ identifier }) => identifier.toUpperCase()));

  function addVehicles() {
    onAdd(vinList.vehicles);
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
        onPress={() => setIsOpen(true)}
      />
      <FullScreenModal isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <VinListEditor
          vinList={vinList}
          capacity={MAX_VEHICLE_COUNT - vehicles.length}
          onAdd={addVehicles}
          onClose={() => setIsOpen(false)}
        />
      </FullScreenModal>
    </>
  );
}
