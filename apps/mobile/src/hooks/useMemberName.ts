import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from './useMembers';

/** Returns a function that gives a user's display name. */
export function useMemberName(): (userId: string) => string {
  const { t } = useTranslation('board');
  const members = useMembers();

  return useMemo(() => {
    const namesById = new Map(members.map(({ id, displayName }) => [id, displayName]));

    return (userId) => namesById.get(userId) ?? t('formerMember');
  }, [members, t]);
}
