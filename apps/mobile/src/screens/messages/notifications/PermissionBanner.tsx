import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LimitedFontScale } from '@/components/Text';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';

/** Offers the system prompt for notifications, or the system settings after a denial. */
export function PermissionBanner() {
  const { t } = useTranslation('messages');
  const { notifications, links } = useServices();
  const { status, requestPermission } = usePermission(notifications.permission);
  if (status === null || status === 'granted') return null;

  return (
    <LimitedFontScale>
      <Banner
        icon={status === 'denied' ? 'bell-off-outline' : 'bell-ring-outline'}
        message={t(`notifications.permission.${status}`)}
        onPress={status === 'denied' ? links.openSettings : requestPermission}
      />
    </LimitedFontScale>
  );
}
