import {
  capturedPhotoSchema,
  listRecordPhotos,
  type Move,
  SERVICE_TYPES,
  textSchema,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/components/Toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSubmit } from '@/hooks/useSubmit';

import { getDraftKey } from '../drafts/draftRoute';
import { buildPhotoFields } from '../photos/photoList';

const serviceDraftSchema = z.object({
  type: z.enum(SERVICE_TYPES),
  description: z.string(),
  photos: z.array(capturedPhotoSchema),
  confirmedAt: z.string().nullable(),
});

const serviceFormSchema = serviceDraftSchema.extend({ description: textSchema.min(1) });

export function useServiceRecordForm(move: Move, vehicleId: string, recordId: string | undefined) {
  const { t } = useTranslation('capture');
  const { submit, createId, getTimestamp } = useSubmit();
  const record = move.serviceRecords.find(({ id }) => id === recordId);

  const captureForm = useDraftForm({
    draftKey: getDraftKey({
      name: 'ServiceRecord',
      params: { moveId: move.id, vehicleId, recordId },
    }),
    draftSchema: serviceDraftSchema,
    schema: serviceFormSchema,
    initialValues: {
      type: record?.type ?? 'maintenance',
      description: record?.description ?? '',
      photos: record ? listRecordPhotos(move, record.id) : [],
      confirmedAt: record?.confirmedAt ?? null,
    },
    async saveRecord(values, options) {
      const payload = {
        ...values,
        ...buildPhotoFields(values.photos),
        id: record?.id ?? createId(),
        moveId: move.id,
        vehicleId,
        confirmed: values.confirmedAt !== null,
      };

      await submit('service_record', record ? 'update' : 'create', payload, options);
      showToast(t('service.saved'), 'success');
    },
  });

  function setConfirmed(isConfirmed: boolean) {
    captureForm.form.setValue(
      'confirmedAt',
      isConfirmed ? (record?.confirmedAt ?? getTimestamp()) : null,
    );
  }

  return { ...captureForm, setConfirmed };
}
