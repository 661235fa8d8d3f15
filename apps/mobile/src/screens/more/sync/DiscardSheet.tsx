import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useChanges } from '@/hooks/useChanges';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import type { Change } from '@/sync/changes';

import { EvidenceSharing } from './EvidenceSharing';
import { useChangeDescription } from './useChangeDescription';

interface DiscardSheetProps {
  change: Change;
  onClose: () => void;
}

export function DiscardSheet({ change, onClose }: DiscardSheetProps) {
  const { t } = useTranslation('sync');
  const { discardChange } = useChanges();
  const { listLines } = useChangeDescription(change);
  const handleSaveError = useSaveErrorHandler();

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('discard.title')}
      message={t(change.isEvidence ? 'discard.evidenceMessage' : 'discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      isDestructive
      onConfirm={() => discardChange(change).catch(handleSaveError)}
    >
      {change.isEvidence && <EvidenceSharing fileIds={change.fileIds} lines={listLines()} />}
    </ConfirmSheet>
  );
}
