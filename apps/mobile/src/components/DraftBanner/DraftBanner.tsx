import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { DiscardDraftSheet } from '@/components/DiscardDraftSheet';
import type { DraftStatus } from '@/hooks/useDraftForm';

export function DraftBanner({ isRestored, isAtRisk, hasSaveFailed, discardDraft }: DraftStatus) {
  const { t } = useTranslation('capture');
  const [isConfirming, setIsConfirming] = useState(false);

  if (isAtRisk) return <Banner tone="danger" message={t('draft.atRisk')} />;
  if (hasSaveFailed) return <Banner tone="danger" message={t('draft.saveFailed')} />;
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
