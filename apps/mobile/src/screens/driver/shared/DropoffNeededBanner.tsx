import { useNavigation } from '@react-navigation/native';
import { listVehiclesNeedingDropoff, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Explains why a move with a refused delivery stays in progress, and opens the dispatch thread. */
export function DropoffNeededBanner({ move }: { move: Move }) {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const count = listVehiclesNeedingDropoff(move).length;
  if (count === 0) return null;

  return (
    <Banner
      isInline
      tone="warning"
      icon="truck-alert-outline"
      message={t('move.needsDropoff', { count })}
      onPress={() => navigation.navigate('Thread', { userId: user.id })}
    />
  );
}
