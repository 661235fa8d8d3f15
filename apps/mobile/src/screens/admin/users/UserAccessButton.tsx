import type { UserDetail } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useMembers } from '@/hooks/useMembers';

import { UserActivity } from './UserActivity';

interface UserAccessButtonProps {
  user: UserDetail;
  isLoading: boolean;
  onChange: (active: boolean) => unknown;
}

/** Reactivates a user, or deactivates one after a warning. */
export function UserAccessButton({ user, isLoading, onChange }: UserAccessButtonProps) {
  const { t } = useTranslation(['admin', 'auth']);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasOtherAdministrator = useMembers().some(
    ({ id, role, active }) => id !== user.id && role === 'admin' && active,
  );

  if (!user.active) {
    return (
      <Button
        variant="outline"
        icon="account-check-outline"
        label={t('user.reactivate')}
        isLoading={isLoading}
        onPress={() => onChange(true)}
      />
    );
  }

  return (
    <>
      <Button
        variant="outline"
        icon="account-off-outline"
        label={t('user.deactivate')}
        disabledReason={hasOtherAdministrator ? null : t('auth:errors.last_administrator')}
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('deactivation.title', { name: user.displayName })}
        message={t('deactivation.message')}
        confirmLabel={t('deactivation.confirm')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => onChange(false)}
      >
        <UserActivity user={user} />
        {user.openMoves.length > 0 && (
          <Banner isInline tone="warning" message={t('deactivation.openMoves')} />
        )}
      </ConfirmSheet>
    </>
  );
}
