import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';

import { PermissionRow } from './PermissionRow';

function DriverPermissionRows() {
  const { t } = useTranslation('settings');
  const { location, camera } = useServices();
  const locationPermission = usePermission(location.foregroundPermission);
  const backgroundPermission = usePermission(location.backgroundPermission);
  const cameraPermission = usePermission(camera.permission);
  const hasLocation = locationPermission.status === 'granted';

  return (
    <>
      <PermissionRow name="location" permission={locationPermission} />
      <Divider />
      <PermissionRow
        name="backgroundLocation"
        permission={backgroundPermission}
        blockedReason={hasLocation ? undefined : t('permissions.needsLocation')}
      />
      <Divider />
      <PermissionRow name="camera" permission={cameraPermission} />
      <Divider />
    </>
  );
}

export function PermissionsSection({ isDriver }: { isDriver: boolean }) {
  const { t } = useTranslation('settings');
  const notificationPermission = usePermission(useServices().notifications.permission);

  return (
    <>
      <SectionHeader title={t('permissions.title')} />
      <Card isPadded={false}>
        {isDriver && <DriverPermissionRows />}
        <PermissionRow name="notifications" permission={notificationPermission} />
      </Card>
    </>
  );
}
