import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { BottomSheetProps } from '@/components/BottomSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Confirms signing out, and says how many changes the server does not have yet. */
export function SignOutSheet(sheetProps: Pick<BottomSheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation('more');
  const { signOut } = useSession();
  const { pendingCount, failedCount } = useSyncStatus();
  const handleSaveError = useSaveErrorHandler();
  const unsyncedCount = pendingCount + failedCount;

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('signOut.title')}
      message={t(unsyncedCount > 0 ? 'signOut.keptOnPhone' : 'signOut.synced')}
      confirmLabel={t('signOut.confirm')}
      isDestructive
      onConfirm={() => signOut().catch(handleSaveError)}
    >
      {unsyncedCount > 0 && (
        <Banner
          isInline
          tone="warning"
          icon="cloud-off-outline"
          message={t('signOut.unsynced', { count: unsyncedCount })}
        />
      )}
    </ConfirmSheet>
  );
}
