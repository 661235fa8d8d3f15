import { findVehicle, type Move, SERVICE_TYPES, type Vehicle } from '@tiedown/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Columns, useHasColumns } from '@/components/Columns';
import { FormSegmentedControl, FormTextField } from '@/components/Form';
import { Header } from '@/components/Header';
import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { Toggle } from '@/components/Toggle';
import { VehicleCard } from '@/components/VehicleCard';
import { formatDateTime, formatVehicleLabel } from '@/formatting';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

import { CaptureScreen } from '../capture/CaptureScreen';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { OtherServiceRecords } from './OtherServiceRecords';
import { useServiceRecordForm } from './useServiceRecordForm';

interface ServiceRecordEditorProps {
  move: Move;
  vehicle: Vehicle;
  recordId?: string;
}

function ServiceRecordEditor({ move, vehicle, recordId }: ServiceRecordEditorProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { form, draftStatus, saveForm, setConfirmed } = useServiceRecordForm(
    move,
    vehicle.id,
    recordId,
  );
  const photoCapture = usePhotoCapture(form);
  const hasColumns = useHasColumns();
  const { control } = form;
  const confirmedAt = useWatch({ control, name: 'confirmedAt' });

  return (
    <CaptureScreen
      draftStatus={draftStatus}
      overlay={photoCapture.overlay}
      header={<Header title={t('service.title')} subtitle={formatVehicleLabel(vehicle)} />}
      footer={
        <Button
          label={t('service.save')}
          isLoading={form.formState.isSubmitting}
          onPress={saveForm}
        />
      }
    >
      <Columns>
        <Column>
          {hasColumns && <VehicleCard vehicle={vehicle} />}
          <FormSegmentedControl
            control={control}
            name="type"
            label={t('service.type')}
            options={SERVICE_TYPES.map((value) => ({
              value,
              label: t(`common:serviceType.${value}`),
            }))}
          />
          <FormTextField
            control={control}
            name="description"
            label={t('description')}
            placeholder={t('service.placeholder')}
            multiline
          />
          <Card tone={confirmedAt ? 'primary' : 'neutral'}>
            <Toggle
              label={t('service.confirmed')}
              description={confirmedAt ? formatDateTime(confirmedAt) : t('service.confirmHint')}
              value={confirmedAt !== null}
              onChange={setConfirmed}
            />
          </Card>
          {hasColumns && (
            <OtherServiceRecords move={move} vehicleId={vehicle.id} excludedId={recordId} />
          )}
        </Column>
        <Column>
          <PhotoField columnHint={t('service.photoHint')} {...photoCapture.fieldProps} />
        </Column>
      </Columns>
    </CaptureScreen>
  );
}

export function ServiceRecordScreen({ route }: ScreenProps<'ServiceRecord'>) {
  const { moveId, vehicleId, recordId } = route.params;
  const move = useMove(moveId);
  const vehicle = move && findVehicle(move, vehicleId);

  return vehicle ? (
    <ServiceRecordEditor move={move} vehicle={vehicle} recordId={recordId} />
  ) : (
    <MissingMoveScreen />
  );
}
