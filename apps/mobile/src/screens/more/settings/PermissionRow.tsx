import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/constants/theme';
import { PERMISSION_ICONS } from '@/constants/permissionIcons';
import { useServices } from '@/context/ServicesContext';
import type { usePermission } from '@/hooks/usePermission';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface PermissionRowProps {
  name: keyof typeof PERMISSION_ICONS;
  permission: ReturnType<typeof usePermission>;
  /** Why the permission cannot be requested yet. */
  blockedReason?: string;
}

/** A permission's state. Tapping it shows the system prompt, or after a denial the system settings. */
export function PermissionRow({ name, permission, blockedReason }: PermissionRowProps) {
  const { t } = useTranslation(['settings', 'common']);
  const hasLargeText = useHasLargeText();
  const { links } = useServices();
  const { syncNow } = useSyncStatus();
  const { status, requestPermission } = permission;

  const rowProps = {
    icon: PERMISSION_ICONS[name],
    title: t(`permissions.name.${name}`),
    subtitle: status ? t(`permissions.status.${status}`) : t('common:loading'),
  };

  if (status === null) return <ListRow {...rowProps} />;
  if (blockedReason) return <ListRow {...rowProps} subtitle={blockedReason} />;
  if (status === 'granted') {
    const checkIcon = !hasLargeText && <Icon name="check-circle" color="success" />;

    return <ListRow {...rowProps} trailing={checkIcon} />;
  }

  // A sync cycle reports the new tracking mode to dispatch.
  const promptAndReport = () => requestPermission().then(syncNow);
  const isDenied = status === 'denied';

  return (
    <ListRow
      {...rowProps}
      onPress={isDenied ? links.openSettings : promptAndReport}
      trailingLabel={
        <Text variant="label" color="primary" style={!hasLargeText && styles.action}>
          {isDenied ? t('common:actions.openSettings') : t('permissions.allow')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '40%', textAlign: 'right' },
});
