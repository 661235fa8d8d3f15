import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Closes the screen without a question when it becomes true. */
  isSaved?: boolean;
}

/** Asks before any way of going back discards a form's unsaved input. */
export function DiscardGuard({ hasChanges, isSaved = false }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('discardGuard.title')}
      message={t('discardGuard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discardGuard.keepEditing')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
