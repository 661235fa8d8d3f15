import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';

import { useSyncSummary } from './useSyncSummary';

/** Reports being offline, and pending or failed changes. It is absent while everything is synced. */
export function SyncBanner() {
  const navigation = useNavigation();
  const { isSynced, message, tone, icon } = useSyncSummary();
  if (isSynced) return null;

  return (
    <Banner
      message={message}
      tone={tone}
      icon={icon}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
