import { useQueryClient } from '@tanstack/react-query';
import type { AddressPosition } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveAddressPosition } from '@/api/geoRequests';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showRequestError } from '@/components/RequestError';
import { useApiMutation } from '@/hooks/useApiMutation';

interface SavePositionButtonProps {
  position: AddressPosition;
  isSaved: boolean;
}

/** Saves where a driver checked in as the position that address search gives for the address. */
export function SavePositionButton({ position, isSaved }: SavePositionButtonProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useApiMutation(saveAddressPosition, {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['events'] }),
    onError: showRequestError,
  });

  if (isSaved) return <Chip tone="success" icon="check" label={t('feed.positionSaved')} />;

  return (
    <>
      <Button
        isCompact
        variant="outline"
        icon="map-marker-plus-outline"
        label={t('feed.savePosition')}
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('feed.saveTitle')}
        message={t('feed.saveMessage', { address: position.address })}
        confirmLabel={t('common:actions.save')}
        onConfirm={() => mutate(position)}
      />
    </>
  );
}
