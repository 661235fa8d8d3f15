import { findNextStop, getCheckInEligibility } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useIsNarrow } from '@/constants/theme';
import { formatStopTitle } from '@/formatting';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

import { ActionRow } from '../shared/ActionRow';
import { ContinueButton } from '../shared/ContinueButton';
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
  const isNarrow = useIsNarrow();
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  const [isConfirmingOrder, setIsConfirmingOrder] = useState(false);

  const eligibility = getCheckInEligibility(move, stop.id);
  const nextStop = findNextStop(move) ?? stop;
  const nextStopTitle = formatStopTitle(nextStop);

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

  const disabledReason = getDisabledReason();
  const checkInButton = (
    <Button
      icon="map-marker-check-outline"
      label={t(isCheckingIn ? 'stop.locating' : 'stop.checkIn')}
      isLoading={isCheckingIn}
      disabledReason={disabledReason}
      onPress={
        eligibility.status === 'out_of_order' ? () => setIsConfirmingOrder(true) : startCheckIn
      }
    />
  );

  return (
    <>
      <ActionRow mainButton={checkInButton}>
        {!isOnSite && <NavigateButton stop={stop} isIconOnly={isNarrow} />}
      </ActionRow>
      {disabledReason !== null && nextStop !== stop && (
        <ContinueButton move={move} stop={nextStop} />
      )}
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
