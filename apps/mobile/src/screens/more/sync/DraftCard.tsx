import { findVehicle } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { DiscardDraftSheet } from '@/components/DiscardDraftSheet';
import { formatVehicleLabel, joinDetails } from '@/formatting';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import type { CaptureDraft } from '@/screens/driver/drafts/useCaptureDrafts';
import { useDraftRecovery } from '@/screens/driver/drafts/useDraftRecovery';

import { EvidenceSharing } from './EvidenceSharing';
import { RecordSummary } from './RecordSummary';

const FORMS = {
  Condition: { entity: 'condition_report', icon: 'clipboard-edit-outline' },
  Exception: { entity: 'exception', icon: 'alert-outline' },
  ServiceRecord: { entity: 'service_record', icon: 'wrench-outline' },
  Expense: { entity: 'expense', icon: 'receipt-text-outline' },
} as const;

/** An unsaved form. One that can no longer be saved offers its photos and text for sharing. */
export function DraftCard({ draft }: { draft: CaptureDraft }) {
  const { t } = useTranslation(['capture', 'common', 'sync']);
  const { move, state, openDraft, deleteDraft } = useDraftRecovery(draft);
  const handleSaveError = useSaveErrorHandler();
  const [isDiscarding, setIsDiscarding] = useState(false);

  const { route, photos, lines } = draft;
  const { entity, icon } = FORMS[route.name];
  const title = t(`sync:changes.${entity}`);
  const vehicleId = 'vehicleId' in route.params ? route.params.vehicleId : null;
  const vehicle = move && findVehicle(move, vehicleId ?? null);
  const vehicleLabel = vehicle && formatVehicleLabel(vehicle);

  return (
    <Card>
      <RecordSummary
        icon={icon}
        title={title}
        subject={vehicleLabel ?? lines[0]}
        details={joinDetails([
          move?.reference,
          photos.length > 0 && t('common:photoCount', { count: photos.length }),
        ])}
      />
      {state !== 'editable' && <Banner isInline tone="warning" message={t(`draft.${state}`)} />}
      {state === 'unreachable' && (
        <EvidenceSharing
          fileIds={photos.map(({ id }) => id)}
          lines={[joinDetails([title, vehicleLabel, move?.reference]), ...lines]}
        />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          label={t('common:actions.discard')}
          onPress={() => setIsDiscarding(true)}
        />
        {state !== 'unreachable' && (
          <Button
            isCompact
            label={t(state === 'locked' ? 'exception.title' : 'common:actions.continue')}
            onPress={() => openDraft().catch(handleSaveError)}
          />
        )}
      </ButtonRow>
      <DiscardDraftSheet
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}

        onConfirm={() => deleteDraft().catch(handleSaveError)}
      />
    </Card>
  );
}
