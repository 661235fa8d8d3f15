import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '@/hooks/useMembers';

/** Returns a function that gives a user's display name. */
export function useMemberName(): (userId: string) => string {
  const { t } = useTranslation('board');
  const members = useMembers();

  return useCallback(
    (userId) => members.find(({ id }) => id === userId)?.displayName ?? t('formerMember'),
    [members, t],
  );
}
