import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';

import { UnsavedConditionBanners } from '../condition/UnsavedConditionBanners';
import { ExceptionDraftBanners } from '../drafts/ExceptionDraftBanners';
import { MoveNotices } from '../shared/MoveNotices';
import type { MoveStop } from '../shared/useDriverMove';

/** What needs the driver's attention before the work at the stop. */
export function StopBanners({ move, stop }: MoveStop) {
  const { t } = useTranslation('driver');
  const { location, links } = useServices();
  const isLocationDenied = usePermission(location.foregroundPermission).status === 'denied';

  return (
    <>
      <MoveNotices moveId={move.id} />
      {stop.removedAt !== null && <Banner isInline tone="warning" message={t('stop.removed')} />}
      {move.status === 'cancelled' && (
        <Banner isInline tone="danger" message={t('stop.moveCancelled')} />
      )}
      {isLocationDenied && stop.status === 'pending' && (
        <Banner
          isInline
          tone="warning"
          icon="map-marker-off-outline"
          message={t('stop.locationDenied')}
          onPress={links.openSettings}
        />
      )}
      <UnsavedConditionBanners move={move} stopId={stop.id} />
      <ExceptionDraftBanners moveId={move.id} />
    </>
  );
}
