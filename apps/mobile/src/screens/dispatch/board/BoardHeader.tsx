import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { useNotificationBell } from '@/screens/messages/notifications/useNotificationBell';

export function BoardHeader() {
  const { t } = useTranslation('board');
  const bell = useNotificationBell();

  return <Header title={t('title')} leftAction={bell} />;
}
