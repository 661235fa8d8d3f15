import { canDrive, type Role, type UserDetail } from '@tiedown/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Says what `user` would lose with the role that is chosen in the enclosing `FormProvider`. */
export function RoleChangeWarning({ user }: { user: UserDetail }) {
  const { t } = useTranslation('admin');
  const role = useWatch<{ role: Role }, 'role'>({ name: 'role' });
  const isCurrentUser = useCurrentUser().id === user.id;

  if (role === user.role) return null;
  if (isCurrentUser) return <Banner isInline tone="warning" message={t('role.ownDemotion')} />;
  if (canDrive(role) || user.openMoves.length === 0) return null;

  return <Banner isInline tone="warning" message={t('role.openMoves')} />;
}
