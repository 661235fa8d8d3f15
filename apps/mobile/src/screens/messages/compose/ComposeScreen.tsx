import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SkeletonForm } from '@/components/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDrivers } from '@/hooks/useDrivers';
import type { ScreenProps } from '@/navigation/routes';

import { ComposeForm } from './ComposeForm';

export function ComposeScreen({ route, navigation }: ScreenProps<'Compose'>) {
  const { t } = useTranslation('messages');
  const user = useCurrentUser();
  const drivers = useDrivers().filter(({ id }) => id !== user.id);

  if (drivers.length > 0) {
    return <ComposeForm drivers={drivers} initialUserId={route.params?.userId} />;
  }

  const inviteAction = {
    label: t('compose.noDrivers.action'),
    onPress: () => navigation.navigate('InviteUser'),
  };

  return (
    <Screen header={<Header title={t('compose.title')} />} isPadded={false}>
      <FirstPullGate skeleton={<SkeletonForm />}>
        <EmptyState
          illustration="people"
          title={t('compose.noDrivers.title')}
          message={t('compose.noDrivers.message')}
          action={user.role === 'admin' ? inviteAction : undefined}
        />
      </FirstPullGate>
    </Screen>
  );
}
