import { listMeterUnits, listRecordPhotos } from '@tiedown/domain';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSubmit } from '@/hooks/useSubmit';

import { buildPhotoFields } from '../photos/photoList';
import { conditionDraftSchema, conditionFormSchema, getConditionDraftKey } from './conditionForm';
import type { Inspection } from './inspection';

export function useConditionForm({ move, stop, vehicle, report, pickupReport }: Inspection) {
  const user = useCurrentUser();
  const { submit, createId, getTimestamp } = useSubmit();
  const distanceUnit = useDistanceUnit();
  const meterUnits = listMeterUnits(vehicle.class, distanceUnit);

  // A previous driver's report and its photos cannot be changed. A new report supersedes it.
  const ownReport = report?.authorId === user.id ? report : undefined;

  const captureForm = useDraftForm({
    draftKey: getConditionDraftKey(move.id, stop.id, vehicle.id),
    draftSchema: conditionDraftSchema,
    schema: conditionFormSchema,
    initialValues: {
      marks: (report ?? pickupReport)?.marks ?? [],
      photos: ownReport ? listRecordPhotos(move, ownReport.id) : [],
      meterReading: String(report?.meterReading ?? ''),
      meterUnit: report?.meterUnit ?? pickupReport?.meterUnit ?? meterUnits[0],
      fuelPct: report?.fuelPct ?? null,
      notes: report?.notes ?? '',
    },
    async saveRecord(values, options) {
      const payload = {
        ...values,
        ...buildPhotoFields(values.photos),
        id: ownReport?.id ?? createId(),
        moveId: move.id,
        stopId: stop.id,
        vehicleId: vehicle.id,
        phase: stop.kind,
        meterUnit: values.meterReading === null ? null : values.meterUnit,
        createdAt: getTimestamp(),
      };

      await submit('condition_report', ownReport ? 'update' : 'create', payload, options);
    },
  });

  return { ...captureForm, meterUnits };
}
