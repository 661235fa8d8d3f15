import { useNavigation } from '@react-navigation/native';
import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import type { IconButtonProps } from '@/components/IconButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Returns null if the move has no driver, or if an administrator drives it themselves. */
export function useMessageDriverAction({
  driverId,
}: Pick<Move, 'driverId'>): IconButtonProps | null {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (driverId === null || driverId === user.id) return null;

  return {
    icon: 'message-text-outline',
    label: t('actions.message'),
    onPress: () => navigation.navigate('Compose', { userId: driverId }),
  };
}
