import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberName } from '@/hooks/useMemberName';

/** Returns a function that names a thread after its other side. */
export function useThreadTitle(): (driverId: string) => string {
  const { t } = useTranslation('messages');
  const user = useCurrentUser();
  const getMemberName = useMemberName();

  return (driverId) => (driverId === user.id ? t('dispatch') : getMemberName(driverId));
}
