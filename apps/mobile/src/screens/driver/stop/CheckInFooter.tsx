import { findNextStop, getCheckInEligibility } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { formatStopTitle } from '@/formatting';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

import { NavigateButton } from '../shared/NavigateButton';
import type { MoveStop } from '../shared/useDriverMove';
import { useStopEvents } from './useStopEvents';

interface CheckInFooterProps extends MoveStop {
  /** Leaves out Navigate, because the driver is already there. */
  isOnSite?: boolean;
  onCheckedIn?: () => void;
}

export function CheckInFooter({ move, stop, isOnSite, onCheckedIn }: CheckInFooterProps) {
  const { t } = useTranslation('driver');
  const { checkIn } = useStopEvents({ move, stop });
  const handleSaveError = useSaveErrorHandler();
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  const [isConfirmingOrder, setIsConfirmingOrder] = useState(false);

  const eligibility = getCheckInEligibility(move, stop.id);
  const nextStopTitle = formatStopTitle(findNextStop(move) ?? stop);

  function getDisabledReason(): string | null {
    switch (eligibility.status) {
      case 'checked_in_elsewhere':
        return t('stop.checkedInElsewhere', { stop: nextStopTitle });
      case 'vehicles_not_picked_up':
        return t('stop.notPickedUp', { count: eligibility.vehicleIds.length });
      default:
        return null;
    }
  }

  async function startCheckIn() {
    setIsCheckingIn(true);
    await checkIn().then(onCheckedIn, handleSaveError);
    setIsCheckingIn(false);
  }

  return (
    <>
      {!isOnSite && <NavigateButton stop={stop} />}
      <Button
        icon="map-marker-check-outline"
        label={t(isCheckingIn ? 'stop.locating' : 'stop.checkIn')}
        isLoading={isCheckingIn}
        disabledReason={getDisabledReason()}
        onPress={
          eligibility.status === 'out_of_order' ? () => setIsConfirmingOrder(true) : startCheckIn
        }
      />
      <ConfirmSheet
        isOpen={isConfirmingOrder}
        onClose={() => setIsConfirmingOrder(false)}
        title={t('stop.outOfOrder.title')}
        message={t('stop.outOfOrder.message', { stop: nextStopTitle })}
        confirmLabel={t('stop.outOfOrder.confirm')}
        onConfirm={startCheckIn}
      />
    </>
  );
}
