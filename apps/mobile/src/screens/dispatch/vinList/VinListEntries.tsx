import { MAX_VEHICLE_COUNT, validateIdentifier, VIN_LENGTH } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { VehicleCard } from '@/components/VehicleCard';
import { formatVehicleCount } from '@/formatting';

import { useOtherOpenMoves } from './useOtherOpenMoves';
import type { VinList } from './useVinList';
import { VehicleWarnings } from './VehicleWarnings';

const UNKNOWN_DETAILS = { model: null, colour: null, stockNumber: null, isInoperable: false };

export function VinListEntries({ vinList }: { vinList: VinList }) {
  const { t } = useTranslation(['vinList', 'validation']);
  const otherMoves = useOtherOpenMoves();
  const { vehicles, invalidEntries, repeatedVins, removeVin } = vinList;

  function describeInvalidEntry(entry: string): string {
    const validation = validateIdentifier(entry, 'vin');

    return entry.length === VIN_LENGTH && validation.status !== 'valid'
      ? t(`validation:reasons.${validation.reason}`)
      : t('noVin');
  }

  const rejections = [
    ...invalidEntries.map((entry) => ({ entry, reason: describeInvalidEntry(entry) })),
    ...repeatedVins.map((entry) => ({ entry, reason: t('onThisMove') })),
  ];
  // The latest scan is listed first, right under the camera.
  const listedVehicles = vehicles.slice(-MAX_VEHICLE_COUNT).reverse();

  return (
    <>
      {rejections.length > 0 && (
        <>
          <SectionHeader title={t('rejected')} />
          <Card isPadded={false}>
            {rejections.slice(0, MAX_VEHICLE_COUNT).map(({ entry, reason }) => (
              <ListRow
                key={entry}
                icon="alert-circle-outline"
                tone="danger"
                title={entry}
                subtitle={reason}
              />
            ))}
          </Card>
        </>
      )}
      {vehicles.length > 0 && <SectionHeader title={formatVehicleCount(vehicles)} />}
      {listedVehicles.map((vehicle) => (
        <VehicleCard
          key={vehicle.identifier}
          vehicle={{ ...UNKNOWN_DETAILS, ...vehicle }}
          trailing={
            <IconButton
              icon="close"
              label={t('remove', { vin: vehicle.identifier })}
              onPress={() => removeVin(vehicle.identifier)}
            />
          }
        >
          <VehicleWarnings vehicle={vehicle} otherMove={otherMoves.get(vehicle.identifier)} />
        </VehicleCard>
      ))}
      {vehicles.length > 0 && (
        <Text variant="detail" color="textSecondary">
          {t('suggestionNote')}
        </Text>
      )}
    </>
  );
}
