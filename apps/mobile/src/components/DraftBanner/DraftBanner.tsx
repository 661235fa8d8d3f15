import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { DiscardDraftSheet } from '@/components/DiscardDraftSheet';
import type { DraftStatus } from '@/hooks/useDraftForm';

export function DraftBanner({ isRestored, isAtRisk, saveFailureCause, discardDraft }: DraftStatus) {
  const { t } = useTranslation('capture');
  const [isConfirming, setIsConfirming] = useState(false);

  if (saveFailureCause !== null) {
    const messageKey = isAtRisk ? 'draft.saveFailedAtRisk' : 'draft.saveFailed';

    return <Banner tone="danger" message={t(messageKey, { cause: saveFailureCause })} />;
  }

  if (isAtRisk) return <Banner tone="danger" message={t('draft.atRisk')} />;
  if (!isRestored) return null;

  return (
    <>
      <Banner icon="history" message={t('draft.restored')} onPress={() => setIsConfirming(true)} />
      <DiscardDraftSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={discardDraft}
      />
    </>
  );
}
