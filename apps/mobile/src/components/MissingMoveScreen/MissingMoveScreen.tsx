import { useNavigation } from '@react-navigation/native';
import { canDispatch } from '@tiedown/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface MissingMoveScreenProps {
  /** The screen's shape, which gets the window's full width. The default is a list's. */
  skeleton?: ReactNode;
}

/** Replaces a screen whose move is not on the phone: it was withdrawn, or is still being pulled. */
export function MissingMoveScreen({ skeleton }: MissingMoveScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSyncing, isOnline } = useSyncStatus();
  const { role } = useCurrentUser();

  return (
    <Screen
      header={<Header title={t('missingMove.header')} />}
      isPadded={false}
      isFullWidth={Boolean(skeleton)}
    >
      {isSyncing && isOnline ? (
        (skeleton ?? <SkeletonList />)
      ) : (
        <EmptyState
          illustration="search"
          title={t('missingMove.title')}
          message={t(canDispatch(role) ? 'missingMove.dispatcherMessage' : 'missingMove.message')}
          action={{
            label: t('missingMove.action'),
            onPress: () => navigation.navigate('Tabs', undefined, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}
