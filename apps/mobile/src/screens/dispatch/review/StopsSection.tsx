import {
  findCustomerUnavailableException,
  findSignature,
  listActiveStops,
  listDueVehicles,
  type Move,
  SIGNER_ROLES,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { SignatureImage } from '@/components/SignatureImage';
import { Text } from '@/components/Text';
import { formatStopTitle, formatWindow, joinDetails } from '@/formatting';

import { useMoveEtas } from '../shared/useMoveEtas';
import { CardHeading } from './CardHeading';
import { StopProgress, type StopProgressProps } from './StopProgress';

function StopCard({ move, stop, eta }: StopProgressProps) {
  const { t } = useTranslation(['review', 'common']);
  const isDeparted = stop.status === 'departed';
  const signatures = SIGNER_ROLES.flatMap((role) => findSignature(move, stop.id, role) ?? []);
  const absence = findSignature(move, stop.id, 'customer')
    ? undefined
    : findCustomerUnavailableException(move, stop.id);

  const work = t(`common:stopWork.${isDeparted ? 'done' : 'due'}.${stop.kind}`, {
    vehicleCount: listDueVehicles(move, stop.id).length,
  });
  const access = joinDetails([stop.contactName, stop.contactPhone, stop.instructions]);

  return (
    <Card>
      <CardHeading
        icon={stop.kind === 'pickup' ? 'tray-arrow-up' : 'tray-arrow-down'}
        tone={stop.status === 'pending' ? 'neutral' : 'primary'}
        title={formatStopTitle(stop)}
        detail={stop.address}
      />
      <Text variant="detail">{joinDetails([work, formatWindow(stop)])}</Text>
      {access !== '' && (
        <Text variant="detail" color="textSecondary" selectable>
          {access}
        </Text>
      )}
      <StopProgress move={move} stop={stop} eta={eta} />
      {absence && (
        <Banner
          isInline
          tone="warning"
          icon="draw"
          message={joinDetails([
            t('stops.subjectToInspection'),
            absence.reasonCode && t(`common:reasonCode.${absence.reasonCode}`),
          ])}
        />
      )}
      {signatures.map((signature) => (
        <SignatureImage key={signature.id} signature={signature} timeZone={stop.timeZone} />
      ))}
    </Card>
  );
}

export function StopsSection({ move }: { move: Move }) {
  const { t } = useTranslation('review');
  const listEtas = useMoveEtas();
  const etas = listEtas(move);

  return (
    <>
      <SectionHeader title={t('stops.title')} />
      {listActiveStops(move).map((stop) => (
        <StopCard
          key={stop.id}
          move={move}
          stop={stop}
          eta={etas.find(({ stopId }) => stopId === stop.id)}
        />
      ))}
    </>
  );
}
