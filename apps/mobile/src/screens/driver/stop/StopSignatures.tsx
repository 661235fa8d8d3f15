import { useNavigation } from '@react-navigation/native';
import {
  findCustomerUnavailableException,
  findSignature,
  listDepartureBlockers,
  type SignerRole,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatDayTime, joinDetails } from '@/formatting';

import type { MoveStop } from '../shared/useDriverMove';
import { hasVehicleBlocker } from './vehicleStates';

function SignatureRow({ move, stop, signerRole }: MoveStop & { signerRole: SignerRole }) {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const title = t(`signatures.${signerRole}`);
  const signature = findSignature(move, stop.id, signerRole);

  if (signature) {
    const subtitle = joinDetails([
      signature.signerName,
      formatDayTime(signature.signedAt, stop.timeZone),
    ]);

    return <ListRow icon="check-circle" tone="success" title={title} subtitle={subtitle} />;
  }
  if (stop.status === 'departed')
    return <ListRow icon="draw" title={title} subtitle={t('signatures.notSigned')} />;

  // A customer's signature locks the condition reports, so they have to exist first.
  if (hasVehicleBlocker(move, stop.id)) {
    return <ListRow icon="draw" title={title} subtitle={t('signatures.afterVehicles')} />;
  }

  const isRequired = signerRole === 'customer' && listDepartureBlockers(move, stop.id).length > 0;

  return (
    <ListRow
      icon="draw"
      tone="primary"
      title={title}
      subtitle={t(isRequired ? 'signatures.required' : 'signatures.optional')}
      hasChevron
      onPress={() =>
        navigation.navigate('Signature', { moveId: move.id, stopId: stop.id, signerRole })
      }
    />
  );
}

function CustomerUnavailableRow({ move, stop }: MoveStop) {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const title = t('common:exceptionType.customer_unavailable');
  const exception = findCustomerUnavailableException(move, stop.id);

  if (findSignature(move, stop.id, 'customer')) return null;

  if (exception) {
    const reason = exception.reasonCode && t(`common:reasonCode.${exception.reasonCode}`);

    return (
      <ListRow
        icon="account-off-outline"
        tone="warning"
        title={title}
        subtitle={joinDetails([reason, t('signatures.subjectToInspection')])}
      />
    );
  }
  if (stop.kind === 'pickup' || stop.status === 'departed') return null;

  return (
    <ListRow
      icon="account-off-outline"
      title={title}
      subtitle={t('signatures.unavailableHint')}
      hasChevron
      onPress={() =>
        navigation.navigate('Exception', {
          moveId: move.id,
          stopId: stop.id,
          type: 'customer_unavailable',
        })
      }
    />
  );
}

export function StopSignatures(moveStop: MoveStop) {
  const { t } = useTranslation('driver');

  return (
    <>
      <SectionHeader title={t('signatures.title')} />
      <Card isPadded={false}>
        <SignatureRow {...moveStop} signerRole="customer" />
        <CustomerUnavailableRow {...moveStop} />
        <SignatureRow {...moveStop} signerRole="driver" />
      </Card>
    </>
  );
}
