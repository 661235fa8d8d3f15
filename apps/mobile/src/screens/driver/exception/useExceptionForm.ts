import { findStop, findVehicleReason, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackParamList } from '@/navigation/routes';

import { buildPhotoFields } from '../photos/photoList';
import {
  buildExceptionValues,
  createExceptionFormSchema,
  exceptionDraftSchema,
  getReasonCode,
} from './exceptionForm';

export function useExceptionForm(
  move: Move,
  prefill: StackParamList['Exception'],
  draftKey: string,
) {
  const { t } = useTranslation('capture');
  const { submit, createId, getTimestamp } = useSubmit();
  const stop = findStop(move, prefill.stopId ?? null);
  const vehicleReason = stop && findVehicleReason(move, stop.id);

  const captureForm = useDraftForm({
    draftKey,
    draftSchema: exceptionDraftSchema,
    schema: createExceptionFormSchema(vehicleReason),
    initialValues: buildExceptionValues(prefill),
    async saveRecord(values, options) {
      const payload = {
        ...buildPhotoFields(values.photos),
        id: createId(),
        moveId: move.id,
        stopId: stop?.id,
        vehicleId: values.type === 'customer_unavailable' ? null : values.vehicleId,
        type: values.type,
        reasonCode: getReasonCode(values, vehicleReason),
        description: values.description,
        createdAt: getTimestamp(),
      };

      await submit('exception', 'create', payload, options);
      showToast(t('exception.saved'), 'success');
    },
  });

  return { ...captureForm, stop, vehicleReason };
}
