import { useNavigation } from '@react-navigation/native';
import {
  findSignature,
  listDueVehicles,
  listUninspectedVehicles,
  type SignerRole,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Columns } from '@/components/Columns';
import { Header } from '@/components/Header';
import { SignatureImage } from '@/components/SignatureImage';
import { useHasLargeText } from '@/constants/theme';
import { formatStopTitle, formatVehicleCount, joinDetails } from '@/formatting';

import { CaptureScreen } from '../capture/CaptureScreen';
import { UnsavedConditionBanners } from '../condition/UnsavedConditionBanners';
import type { MoveStop } from '../shared/useDriverMove';
import { DamageReview } from './DamageReview';
import { ReviewSummary } from './ReviewSummary';
import { SignatureButtons } from './SignatureButtons';
import { SignatureFields } from './SignatureFields';
import { getReviewKey } from './signatureForm';
import { SignerRoleControl } from './SignerRoleControl';
import { useSignatureForm } from './useSignatureForm';
import { useSignatureSteps } from './useSignatureSteps';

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
  const hasLargeText = useHasLargeText();

  const isCustomer = signerRole === 'customer';
  const signature = findSignature(move, stop.id, signerRole);
  const uninspectedCount = isCustomer ? listUninspectedVehicles(move, stop.id).length : 0;
  const canSign = !signature && uninspectedCount === 0;
  const steps = useSignatureSteps(getReviewKey(move, stop.id), canSign);

  const subtitle = joinDetails([
    formatStopTitle(stop),
    formatVehicleCount(listDueVehicles(move, stop.id)),
  ]);
  const fields = (
    <SignatureFields
      control={form.control}
      inkRef={inkRef}
      statement={t(`signature.statement.${signerRole}.${stop.kind}`)}
    />
  );

  function renderFooter() {
    if (!canSign)
      return <Button label={t('signature.backToStop')} onPress={() => navigation.goBack()} />;
    if (steps.isReviewStep)
      return <Button icon="draw" label={t('signature.continue')} onPress={steps.showPad} />;

    return (
      <SignatureButtons
        control={form.control}
        onClear={() => form.setValue('strokes', [])}
        onSave={saveForm}
      />
    );
  }

  // The key opens this step at its top, wherever the review was scrolled to.
  if (steps.isPadStep) {
    return (
      <CaptureScreen
        key="pad"
        draftStatus={draftStatus}
        header={
          <Header title={t('signature.padTitle')} subtitle={subtitle} onBack={steps.showReview} />
        }
        footer={renderFooter()}
      >
        {!hasLargeText && <ReviewSummary move={move} stop={stop} onPress={steps.showReview} />}
        {fields}
      </CaptureScreen>
    );
  }

  return (
    <CaptureScreen
      draftStatus={draftStatus}
      header={<Header title={t('signature.title')} subtitle={subtitle} />}
      footer={renderFooter()}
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
          <DamageReview move={move} stop={stop} onDamageLayout={steps.onDamageLayout} />
        </Column>
        <Column>
          <SignerRoleControl value={signerRole} onChange={onRoleChange}>
            {canSign && !steps.isReviewStep && fields}
          </SignerRoleControl>
          {signature && <SignatureImage signature={signature} timeZone={stop.timeZone} />}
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
