import { useNavigation } from '@react-navigation/native';
import {
  areConditionReportsLocked,
  findVehicle,
  findVehicleReason,
  type Vehicle,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ActionSheet';

import type { MoveStop } from '../shared/useDriverMove';
import type { VehicleState } from './vehicleStates';

export interface StopVehicle extends MoveStop {
  vehicle: Vehicle;
  state: VehicleState;
}

/** Returns what a tap on the vehicle does, and the exception that makes it no longer due here. */
export function useVehicleActions({ move, stop, vehicle, state }: StopVehicle) {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const stopParams = { moveId: move.id, stopId: stop.id };
  const vehicleParams = { ...stopParams, vehicleId: vehicle.id };
  const canCapture = stop.status === 'arrived' && !areConditionReportsLocked(move, stop.id);

  function getMainAction(): SheetAction | null {
    if (state === 'scanned' || state === 'ready') {
      return {
        icon: 'clipboard-check-outline',
        label: t('vehicle.conditionReport'),
        onPress: () => navigation.navigate('Condition', vehicleParams),
      };
    }
    if (!canCapture || state === 'refused') return null;

    return {
      icon: 'barcode-scan',
      label: t(state === 'unavailable' ? 'vehicle.found' : 'vehicle.scan'),
      onPress: () => navigation.navigate('Scan', stopParams),
    };
  }

  function getExceptionAction(): SheetAction | null {
    const vehicleReason = findVehicleReason(move, stop.id);
    if (!vehicleReason || !findVehicle(vehicleReason, vehicle.id)) return null;

    const { reasonCode } = vehicleReason;

    return {
      icon: 'car-off',
      label: t(`common:reasonCode.${reasonCode}`),
      description: t(stop.kind === 'pickup' ? 'vehicle.unavailableHint' : 'vehicle.refusedHint'),
      isDestructive: true,
      onPress: () =>
        navigation.navigate('Exception', { ...vehicleParams, type: 'other', reasonCode }),
    };
  }

  return { mainAction: getMainAction(), exceptionAction: getExceptionAction() };
}
