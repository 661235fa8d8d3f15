import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { useNotificationBell } from '@/screens/messages/notifications/useNotificationBell';

export function BoardHeader() {
  const { t } = useTranslation(['board', 'imports']);
  const navigation = useNavigation();
  const bell = useNotificationBell();
  const importAction = {
    icon: 'tray-arrow-down',
    label: t('imports:title'),
    onPress: () => navigation.navigate('ImportMoves'),
  } as const;

  return <Header title={t('title')} leftAction={bell} actions={[importAction]} />;
}
