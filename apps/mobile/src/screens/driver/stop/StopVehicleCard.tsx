import { listNewDamage } from '@tiedown/domain';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { VehicleCard } from '@/components/VehicleCard';
import { formatVehicleTitle, getIdentifierSuffix } from '@/formatting';

import { VehicleActionSheet } from '../shared/VehicleActionSheet';
import { type StopVehicle, useVehicleActions } from './useVehicleActions';

function StateChips({ move, stop, vehicle, state }: StopVehicle) {
  const { t } = useTranslation(['driver', 'common']);

  if (state === 'unscanned') return <Chip label={t('vehicle.notScanned')} />;
  if (state === 'refused')
    return <Chip tone="danger" label={t('common:reasonCode.delivery_refused')} />;
  if (state === 'unavailable')
    return <Chip tone="danger" label={t('common:removalReason.unavailable')} />;
  if (state === 'added_after_signature')
    return <Chip tone="warning" label={t('vehicle.addedAfterSignature')} />;

  const newMarkCount = listNewDamage(move, vehicle, stop.id).length;

  return (
    <>
      <Chip tone="success" icon="check" label={t('vehicle.scanned')} />
      {state === 'ready' ? (
        <Chip tone="success" icon="check" label={t('vehicle.conditionSaved')} />
      ) : (
        <Chip tone="warning" label={t('vehicle.needsCondition')} />
      )}
      {newMarkCount > 0 && (
        <Chip tone="danger" label={t('vehicle.newDamage', { count: newMarkCount })} />
      )}
    </>
  );
}

export function StopVehicleCard(props: StopVehicle) {
  const { move, stop, vehicle } = props;
  const { t } = useTranslation('driver');
  const { mainAction, exceptionAction } = useVehicleActions(props);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const optionsLabel = t('vehicle.options', {
    title: formatVehicleTitle(vehicle),
    suffix: getIdentifierSuffix(vehicle.identifier),
  });

  return (
    <>
      <VehicleCard
        vehicle={vehicle}
        onPress={mainAction?.onPress}
        trailing={
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            label={optionsLabel}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      >
        <StateChips {...props} />
      </VehicleCard>
      <VehicleActionSheet
        move={move}
        vehicle={vehicle}
        stopId={stop.id}
        leadingActions={compact([mainAction, exceptionAction])}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
