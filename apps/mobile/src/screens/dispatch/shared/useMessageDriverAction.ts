import { useNavigation } from '@react-navigation/native';
import { isActiveDriver, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import type { IconButtonProps } from '@/components/IconButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { useMoveDriver } from './useMoveDriver';

/** Returns null if the move has no active driver, or if an administrator drives it themselves. */
export function useMessageDriverAction(move: Pick<Move, 'driverId'>): IconButtonProps | null {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const driver = useMoveDriver(move);
  if (!driver || !isActiveDriver(driver) || driver.id === user.id) return null;

  return {
    icon: 'message-text-outline',
    label: t('actions.message'),
    onPress: () => navigation.navigate('Compose', { userId: driver.id }),
  };
}
