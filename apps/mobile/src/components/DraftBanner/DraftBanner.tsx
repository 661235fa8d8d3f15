import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { DraftStatus } from '@/hooks/useDraftForm';

export function DraftBanner({ isRestored, isAtRisk, discardDraft }: DraftStatus) {
  const { t } = useTranslation('capture');
  const [isConfirming, setIsConfirming] = useState(false);

  if (isAtRisk) return <Banner tone="danger" message={t('draft.atRisk')} />;
  if (!isRestored) return null;

  return (
    <>
      <Banner icon="history" message={t('draft.restored')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.discard')}
        cancelLabel={t('draft.keep')}
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
