import { useNavigation } from '@react-navigation/native';
import {
  findSignature,
  listDueVehicles,
  listUninspectedVehicles,
  SIGNER_ROLES,
  type SignerRole,
} from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Columns } from '@/components/Columns';
import { Header } from '@/components/Header';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SignatureImage } from '@/components/SignatureImage';
import { formatStopTitle, formatVehicleCount, joinDetails } from '@/formatting';

import { CaptureScreen } from '../capture/CaptureScreen';
import { UnsavedConditionBanners } from '../condition/UnsavedConditionBanners';
import type { MoveStop } from '../shared/useDriverMove';
import { DamageReview } from './DamageReview';
import { SignatureButtons } from './SignatureButtons';
import { SignatureFields } from './SignatureFields';
import { useSignatureForm } from './useSignatureForm';

interface SignatureEditorProps extends MoveStop {
  signerRole: SignerRole;
  onRoleChange: (signerRole: SignerRole) => void;
  onCustomerUnavailable: () => void;
}

export function SignatureEditor({
  move,
  stop,
  signerRole,
  onRoleChange,
  onCustomerUnavailable,
}: SignatureEditorProps) {
  const { t } = useTranslation(['capture', 'common']);
  const navigation = useNavigation();
  const { form, draftStatus, saveForm, inkRef } = useSignatureForm(move, stop, signerRole);
  const [isPadBelowWindow, setIsPadBelowWindow] = useState(false);

  const isCustomer = signerRole === 'customer';
  const signature = findSignature(move, stop.id, signerRole);
  const uninspectedCount = isCustomer ? listUninspectedVehicles(move, stop.id).length : 0;
  const canSign = !signature && uninspectedCount === 0;
  const vehicleCount = formatVehicleCount(listDueVehicles(move, stop.id));

  function goToPad() {
    form.setFocus('strokes');
    setIsPadBelowWindow(false);
  }

  const footer = canSign ? (
    <SignatureButtons
      control={form.control}
      isPadBelowWindow={isPadBelowWindow}
      onGoToPad={goToPad}
      onClear={() => form.setValue('strokes', [])}
      onSave={saveForm}
    />
  ) : (
    <Button label={t('signature.backToStop')} onPress={() => navigation.goBack()} />
  );

  return (
    <CaptureScreen
      draftStatus={draftStatus}
      header={
        <Header
          title={t('signature.title')}
          subtitle={joinDetails([formatStopTitle(stop), vehicleCount])}
        />
      }
      footer={footer}
    >
      <UnsavedConditionBanners move={move} stopId={stop.id} />
      {!signature && !canSign && (
        <Banner
          isInline
          tone="warning"
          message={t('signature.inspectFirst', { count: uninspectedCount })}
        />
      )}
      <Columns>
        <Column>
          <DamageReview move={move} stop={stop} />
        </Column>
        <Column>
          <SegmentedControl
            label={t('signature.role')}
            options={SIGNER_ROLES.map((value) => ({
              value,
              label: t(`common:signerRole.${value}`),
            }))}
            value={signerRole}
            onChange={onRoleChange}
          />
          {signature && <SignatureImage signature={signature} timeZone={stop.timeZone} />}

          {canSign && (
            <SignatureFields
              control={form.control}
              inkRef={inkRef}
              statement={t(`signature.statement.${signerRole}.${stop.kind}`)}
              onMeasure={setIsPadBelowWindow}
            />
          )}
          {isCustomer && !signature && (
            <Button
              variant="text"
              isCompact
              icon="account-off-outline"
              label={t('common:exceptionType.customer_unavailable')}
              onPress={onCustomerUnavailable}
            />
          )}
        </Column>
      </Columns>
    </CaptureScreen>
  );
}
