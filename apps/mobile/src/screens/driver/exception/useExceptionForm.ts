import {
  CUSTOMER_UNAVAILABLE_REASON_CODES,
  findStop,
  findVehicleReason,
  isVehicleReasonCode,
  type Move,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSubmit } from '@/hooks/useSubmit';
import type { StackParamList } from '@/navigation/routes';

import { buildPhotoFields } from '../photos/photoList';
import { createExceptionFormSchema, exceptionDraftSchema, getReasonCode } from './exceptionForm';

export function useExceptionForm(move: Move, prefill: StackParamList['Exception']) {
  const { t } = useTranslation('capture');
  const { submit, createId, getTimestamp } = useSubmit();
  const {
    stopId = null,
    vehicleId = null,
    type = null,
    reasonCode = null,
    description = '',
  } = prefill;

  const stop = findStop(move, stopId) ?? move.stops.find(({ status }) => status === 'arrived');
  const vehicleReason = stop && findVehicleReason(move, stop.id);

  const captureForm = useDraftForm({
    // Each prefill has its own draft, so that one report never takes over the photos of another.
    draftKey: ['exception', move.id, stop?.id, vehicleId, type, reasonCode, description].join(':'),
    draftSchema: exceptionDraftSchema,
    schema: createExceptionFormSchema(vehicleReason),
    initialValues: {
      type,
      vehicleId,
      description,
      customerReasonCode:
        CUSTOMER_UNAVAILABLE_REASON_CODES.find((code) => code === reasonCode) ?? null,
      hasVehicleReason: isVehicleReasonCode(reasonCode),
      photos: [],
    },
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
