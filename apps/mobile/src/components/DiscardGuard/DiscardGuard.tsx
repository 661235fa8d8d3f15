import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DetailPaneContext } from '@/components/SplitView';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Closes the screen or pane without a question when it becomes true. */
  isSaved?: boolean;
}

/** Asks before going back, or closing or replacing its pane, discards a form's unsaved input. */
export function DiscardGuard({ hasChanges, isSaved = false }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const paneGuard = useContext(DetailPaneContext)?.guard;
  const { blockedSelection, setHasChanges } = paneGuard ?? {};
  const isUnsaved = hasChanges && !isSaved;

  usePreventRemove(isUnsaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    setHasChanges?.(isUnsaved);
    return () => setHasChanges?.(false);
  }, [isUnsaved, setHasChanges]);

  const closeForm = useEffectEvent(() => {
    if (paneGuard) paneGuard.setSelectedId(null);
    else navigation.goBack();
  });

  useEffect(() => {
    if (isSaved) closeForm();
  }, [isSaved]);

  function keepEditing() {
    setBlockedAction(null);
    paneGuard?.cancelSelection();
  }

  function discardChanges() {
    if (blockedAction) navigation.dispatch(blockedAction);
    if (blockedSelection) paneGuard?.setSelectedId(blockedSelection.id);
  }

  return (
    <ConfirmSheet
      isOpen={Boolean(blockedAction ?? blockedSelection)}
      title={t('discardGuard.title')}
      message={t('discardGuard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discardGuard.keepEditing')}
      isDestructive
      onClose={keepEditing}
      onConfirm={discardChanges}
    />
  );
}
