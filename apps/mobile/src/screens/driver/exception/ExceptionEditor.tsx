import { CUSTOMER_UNAVAILABLE_REASON_CODES, EXCEPTION_TYPES, type Move } from '@tiedown/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Column, Columns, useHasColumns } from '@/components/Columns';
import { FormTextField } from '@/components/Form';
import { Header } from '@/components/Header';
import { formatMoveReference, formatStopTitle, joinDetails } from '@/formatting';
import type { StackParamList } from '@/navigation/routes';

import { CaptureScreen } from '../capture/CaptureScreen';
import { FormChips } from '../capture/FormChips';
import { ExceptionDraftBanners } from '../drafts/ExceptionDraftBanners';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { SaveExceptionButton } from './SaveExceptionButton';
import { useExceptionForm } from './useExceptionForm';
import { VehicleFields } from './VehicleFields';

interface ExceptionEditorProps {
  move: Move;
  prefill: StackParamList['Exception'];
  draftKey: string;
}

export function ExceptionEditor({ move, prefill, draftKey }: ExceptionEditorProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { form, draftStatus, saveForm, stop, vehicleReason } = useExceptionForm(
    move,
    prefill,
    draftKey,
  );
  const photoCapture = usePhotoCapture(form, { canAnnotate: true });
  const hasColumns = useHasColumns();
  const { control } = form;
  const [type, reasonCode] = useWatch({ control, name: ['type', 'customerReasonCode'] });
  const isUnattendedDelivery =
    type === 'customer_unavailable' && reasonCode === 'after_hours' && stop?.kind === 'dropoff';

  return (
    <CaptureScreen
      draftStatus={draftStatus}
      overlay={photoCapture.overlay}
      header={
        <Header
          title={t('exception.title')}
          subtitle={joinDetails([formatMoveReference(move), stop && formatStopTitle(stop)])}
        />
      }
      footer={
        <SaveExceptionButton
          form={form}
          vehicleReason={vehicleReason}
          confirmedVehicleId={prefill.reasonCode && prefill.vehicleId}
          onSave={saveForm}
        />
      }
    >
      <ExceptionDraftBanners moveId={move.id} excludedKey={draftKey} />
      <Columns>
        <Column>
          <FormChips
            control={control}
            name="type"
            label={t('exception.type')}
            options={EXCEPTION_TYPES.map((value) => ({
              value,
              label: t(`common:exceptionType.${value}`),
            }))}
          />
          {type === 'customer_unavailable' ? (
            <>
              <FormChips
                control={control}
                name="customerReasonCode"
                label={t('exception.reason')}
                options={CUSTOMER_UNAVAILABLE_REASON_CODES.map((value) => ({
                  value,
                  label: t(`common:reasonCode.${value}`),
                }))}
              />
              <Banner
                isInline
                message={t(
                  stop ? 'exception.effect.customer_unavailable' : 'exception.effect.noStop',
                )}
              />
            </>
          ) : (
            <VehicleFields form={form} move={move} vehicleReason={vehicleReason} />
          )}
          <FormTextField
            control={control}
            name="description"
            label={t('description')}
            hint={isUnattendedDelivery ? t('exception.unattendedHint') : null}
            multiline
            style={hasColumns && styles.tallDescription}
          />
        </Column>
        <Column>
          <PhotoField columnHint={t('exception.photoHint')} {...photoCapture.fieldProps} />
        </Column>
      </Columns>
    </CaptureScreen>
  );
}

const styles = StyleSheet.create({
  tallDescription: { minHeight: 192 },
});
