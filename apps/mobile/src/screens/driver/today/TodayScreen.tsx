import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { formatLongDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useSupportCall } from '@/hooks/useSupportCall';
import { useNotificationBell } from '@/screens/messages/notifications/useNotificationBell';

import { DraftCountBanner } from '../drafts/DraftCountBanner';
import { MoveList } from './MoveList';

/** A driver's first tab, and an administrator's "My moves". */
export function TodayScreen() {
  const { t } = useTranslation('driver');
  const isMyMoves = useRoute().name === 'MyMoves';
  const now = useNow();
  const bell = useNotificationBell();
  const supportCall = useSupportCall();

  const header = (
    <Header
      title={t(isMyMoves ? 'today.myMoves' : 'today.title')}
      subtitle={formatLongDate(now)}
      leftAction={bell}
      actions={supportCall ? [supportCall] : []}
    />
  );

  const banners = (
    <>
      <SyncBanner />
      <DraftCountBanner />
    </>
  );

  return (
    <Screen header={header} banner={banners} isScrollable={false} isFullWidth>
      <MoveList />
    </Screen>
  );
}
