import {
  findCustomerUnavailableException,
  findSignature,
  listDueVehicles,
  SIGNER_ROLES,
  formatPhone,
} from '@tiedown/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CallButton } from '@/components/CallButton';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { SignatureImage } from '@/components/SignatureImage';
import { Text } from '@/components/Text';
import { formatStopTitle, formatWindow, joinDetails } from '@/formatting';

import { StopProgress, type StopProgressProps } from './StopProgress';

export function StopCard({ move, stop, eta, position }: StopProgressProps & { position: number }) {
  const { t } = useTranslation(['review', 'common', 'moveForm']);
  const isDeparted = stop.status === 'departed';
  const signatures = SIGNER_ROLES.flatMap((role) => findSignature(move, stop.id, role) ?? []);
  const unavailableException = findSignature(move, stop.id, 'customer')
    ? undefined
    : findCustomerUnavailableException(move, stop.id);

  const vehicleCount = listDueVehicles(move, stop.id).length;
  const planLines = compact([
    vehicleCount > 0 &&
      t(`common:stopWork.${isDeparted ? 'done' : 'due'}.${stop.kind}`, { vehicleCount }),
    formatWindow(stop),
  ]);
  const contactLines = compact([
    joinDetails([stop.contactName, formatPhone(stop.contactPhone)]),
    stop.instructions,
  ]);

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
      {(planLines.length > 0 || contactLines.length > 0) && (
        <View style={styles.details}>
          <View style={styles.texts}>
            {planLines.map((line) => (
              <Text key={line} variant="detail">
                {line}
              </Text>
            ))}
            {contactLines.length > 0 && (
              <Text variant="detail" color="textSecondary" selectable>
                {contactLines.join('\n')}
              </Text>
            )}
          </View>
          <CallButton name={stop.contactName ?? formatStopTitle(stop)} phone={stop.contactPhone} />
        </View>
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

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
