import {
  findCustomerUnavailableException,
  findNextStop,
  findSignature,
  listActiveStops,
  listDueVehicles,
  type Move,
  SIGNER_ROLES,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { PageChips } from '@/components/PageChips';
import { SectionHeader } from '@/components/SectionHeader';
import { SignatureImage } from '@/components/SignatureImage';
import { Text } from '@/components/Text';
import { formatStopTitle, formatWindow, joinDetails } from '@/formatting';
import { usePagination } from '@/hooks/usePagination';

import { useMoveEtas } from '../shared/useMoveEtas';
import { StopProgress, type StopProgressProps } from './StopProgress';

function StopCard({ move, stop, eta, position }: StopProgressProps & { position: number }) {
  const { t } = useTranslation(['review', 'common', 'moveForm']);
  const isDeparted = stop.status === 'departed';
  const signatures = SIGNER_ROLES.flatMap((role) => findSignature(move, stop.id, role) ?? []);
  const unavailableException = findSignature(move, stop.id, 'customer')
    ? undefined
    : findCustomerUnavailableException(move, stop.id);

  const workText = t(`common:stopWork.${isDeparted ? 'done' : 'due'}.${stop.kind}`, {
    vehicleCount: listDueVehicles(move, stop.id).length,
  });
  const contactText = joinDetails([stop.contactName, stop.contactPhone, stop.instructions]);

  return (
    <Card>
      <CardHeading
        icon={stop.kind === 'pickup' ? 'tray-arrow-up' : 'tray-arrow-down'}
        tone={stop.status === 'pending' ? 'neutral' : 'primary'}
        title={t('moveForm:stops.title', { position, name: formatStopTitle(stop) })}
        detail={
          stop.address === formatStopTitle(stop) ? t(`common:stopKind.${stop.kind}`) : stop.address
        }
      />
      <Text variant="detail">{joinDetails([workText, formatWindow(stop)])}</Text>
      {contactText !== '' && (
        <Text variant="detail" color="textSecondary" selectable>
          {contactText}
        </Text>
      )}
      <StopProgress move={move} stop={stop} eta={eta} />
      {unavailableException && (
        <Banner
          isInline
          tone="warning"
          icon="draw"
          message={joinDetails([
            t('stops.subjectToInspection'),
            unavailableException.reasonCode &&
              t(`common:reasonCode.${unavailableException.reasonCode}`),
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
  const stops = listActiveStops(move);
  const nextStop = findNextStop(move);
  const { pagination, pageEntries } = usePagination(stops, nextStop && stops.indexOf(nextStop));

  return (
    <>
      <SectionHeader title={t('stops.title')} />
      <PageChips {...pagination} label={t('stops.title')} />
      {pageEntries.map(([index, stop]) => (
        <StopCard
          key={stop.id}
          move={move}
          stop={stop}
          position={index + 1}
          eta={etas.find(({ stopId }) => stopId === stop.id)}
        />
      ))}
    </>
  );
}
