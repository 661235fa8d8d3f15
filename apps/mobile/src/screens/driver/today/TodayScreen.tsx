import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { formatLongDate } from '@/formatting';
import { useNotices } from '@/hooks/useNotices';
import { useNow } from '@/hooks/useNow';
import { useSupportCall } from '@/hooks/useSupportCall';

import { MoveList } from './MoveList';

/** A driver's first tab, and an administrator's "My moves". */
export function TodayScreen() {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const isMyMoves = useRoute().name === 'MyMoves';
  const now = useNow();
  const { unseenCount } = useNotices();
  const supportCall = useSupportCall();

  const header = (
    <Header
      title={t(isMyMoves ? 'today.myMoves' : 'today.title')}
      subtitle={formatLongDate(now)}
      leftAction={{
        icon: 'bell-outline',
        label: t('today.notifications'),
        badgeCount: unseenCount,
        onPress: () => navigation.navigate('Notifications'),
      }}
      actions={supportCall ? [supportCall] : []}
    />
  );

  return (
    <Screen header={header} banner={<SyncBanner />} isScrollable={false}>
      <MoveList />
    </Screen>
  );
}
