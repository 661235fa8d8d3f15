import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '@/components/Header';

import { useNotificationItems } from './useNotificationItems';

/** Returns the header's bell. Its badge counts what is unread, and the moves that need attention. */
export function useNotificationBell(): HeaderAction {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const items = useNotificationItems();

  return {
    icon: 'bell-outline',
    label: t('notifications.title'),
    badgeCount: items.filter(({ isUnread, subject }) => isUnread || subject.type === 'attention')
      .length,
    onPress: () => navigation.navigate('Notifications'),
  };
}
