import { listUninspectedVehicles } from '@tiedown/domain';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Accordion } from '@/components/Accordion';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { useHasColumns } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { VehicleCard } from '@/components/VehicleCard';
import { SPACING, useHasLargeText } from '@/constants/theme';

import type { MoveStop } from '../shared/useDriverMove';
import { formatVehicleNames } from './formatVehicleNames';
import { listInspections } from './listInspections';
import { VehicleDamage } from './VehicleDamage';

interface DamageReviewProps extends MoveStop {
  /** Receives the layout of the damaged vehicles' cards, if there are any. */
  onDamageLayout: ViewProps['onLayout'];
}

/** What the signer confirms. Damage that was found at this stop is never collapsed. */
export function DamageReview({ move, stop, onDamageLayout }: DamageReviewProps) {
  const { t } = useTranslation(['capture', 'driver']);
  const hasColumns = useHasColumns();
  const hasLargeText = useHasLargeText();

  const inspections = listInspections(move, stop);
  const [damaged, undamaged] = partition(inspections, ({ foundMarks }) => foundMarks.length > 0);
  const undamagedTexts =
    damaged.length > 0
      ? { title: t(`signature.undamaged.${stop.kind}`, { count: undamaged.length }) }
      : {
          title: t(`signature.noDamage.${stop.kind}`),
          subtitle: formatVehicleNames(undamaged.map(({ vehicle }) => vehicle)),
        };

  return (
    <>
      {listUninspectedVehicles(move, stop.id).map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle}>
          <Chip tone="warning" label={t('driver:vehicle.needsCondition')} />
        </VehicleCard>
      ))}
      {damaged.length > 0 && (
        <View onLayout={onDamageLayout} style={styles.damaged}>
          {damaged.map((inspection) => (
            <Card key={inspection.vehicle.id} tone="danger">
              <VehicleDamage {...inspection} />
            </Card>
          ))}
        </View>
      )}
      {undamaged.length > 0 && (
        <Accordion
          key={String(hasColumns)}
          {...undamagedTexts}
          leading={!hasLargeText && <Icon name="check-circle" color="success" />}
          isInitiallyExpanded={hasColumns}
        >
          {undamaged.map((inspection) => (
            <VehicleDamage key={inspection.vehicle.id} {...inspection} />
          ))}
        </Accordion>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  damaged: { gap: SPACING.md },
});
