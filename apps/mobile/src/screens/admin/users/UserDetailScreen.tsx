import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { UserSummary } from '@/components/UserSummary';
import { useMembers } from '@/hooks/useMembers';
import type { ScreenProps } from '@/navigation/routes';

import { UserForm } from './UserForm';
import { useUserDetail } from './useUserDetail';

export function UserDetailScreen({ route }: ScreenProps<'UserDetail'>) {
  const { userId } = route.params;
  const { t } = useTranslation('admin');
  const member = useMembers().find(({ id }) => id === userId);
  const detailQuery = useUserDetail(userId);

  if (detailQuery.data) return <UserForm user={detailQuery.data} />;

  return (
    <Screen header={<Header title={t('user.header')} />}>
      {member && <UserSummary user={member} />}
      <QueryFallback query={detailQuery} />
    </Screen>
  );
}
