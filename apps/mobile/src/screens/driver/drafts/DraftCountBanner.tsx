import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import { useCaptureDrafts } from './useCaptureDrafts';

/** Opens Sync status, which lists the drafts. */
export function DraftCountBanner() {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const count = useCaptureDrafts().length;
  if (count === 0) return null;

  return (
    <Banner
      icon="history"
      message={t('draft.count', { count })}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
