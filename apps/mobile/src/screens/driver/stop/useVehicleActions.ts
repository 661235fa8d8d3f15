import { useNavigation } from '@react-navigation/native';
import { areConditionReportsLocked, type ReasonCode, type Vehicle } from '@tiedown/domain';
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

  function buildExceptionAction(reasonCode: ReasonCode, description: string): SheetAction {
    return {
      icon: 'car-off',
      label: t(`common:reasonCode.${reasonCode}`),
      description,
      isDestructive: true,
      onPress: () =>
        navigation.navigate('Exception', { ...vehicleParams, type: 'other', reasonCode }),
    };
  }

  function getExceptionAction(): SheetAction | null {
    if (!canCapture || state === 'refused') return null;
    if (stop.kind === 'dropoff')
      return buildExceptionAction('delivery_refused', t('vehicle.refusedHint'));

    return state === 'unscanned'
      ? buildExceptionAction('vehicle_unavailable', t('vehicle.unavailableHint'))
      : null;
  }

  return { mainAction: getMainAction(), exceptionAction: getExceptionAction() };
}
