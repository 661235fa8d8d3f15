import { GUIDED_PHOTO_ANGLES } from '@tiedown/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column, Columns } from '@/components/Columns';
import { FormTextField } from '@/components/Form';
import { VehicleServices } from '@/components/VehicleServices';

import { CaptureScreen } from '../capture/CaptureScreen';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { DamageField } from './DamageField';
import { FuelField } from './FuelField';
import type { Inspection } from './inspection';
import { MeterField } from './MeterField';
import { useConditionForm } from './useConditionForm';
import { useMarkEditor } from './useMarkEditor';

interface ConditionEditorProps {
  inspection: Inspection;
  header: ReactNode;
}

export function ConditionEditor({ inspection, header }: ConditionEditorProps) {
  const { t } = useTranslation('capture');
  const { move, vehicle, pickupReport } = inspection;
  const { form, draftStatus, saveForm, meterUnits } = useConditionForm(inspection);
  const { control } = form;

  const marks = useWatch({ control, name: 'marks' });
  const markEditor = useMarkEditor(vehicle.class, marks, (nextMarks) =>
    form.setValue('marks', nextMarks),
  );
  const photoCapture = usePhotoCapture(form, { angles: GUIDED_PHOTO_ANGLES });

  return (
    <CaptureScreen
      header={header}
      draftStatus={draftStatus}
      overlay={markEditor.overlay ?? photoCapture.overlay}
      footer={
        <Button
          label={t('condition.save')}
          isLoading={form.formState.isSubmitting}
          onPress={saveForm}
        />
      }
    >
      <Columns>
        <Column>
          <DamageField
            vehicleClass={vehicle.class}
            marks={marks}
            pickupMarks={pickupReport?.marks}
            onAdd={(mark) => form.setValue('marks', [...marks, mark])}
            onEdit={markEditor.openMark}
          />
        </Column>
        <Column>
          <PhotoField {...photoCapture.fieldProps} />
          <MeterField control={control} units={meterUnits} pickupReport={pickupReport} />
          <FuelField control={control} />
          <FormTextField control={control} name="notes" label={t('condition.notes')} multiline />
          <VehicleServices move={move} vehicleId={vehicle.id} />
        </Column>
      </Columns>
    </CaptureScreen>
  );
}
