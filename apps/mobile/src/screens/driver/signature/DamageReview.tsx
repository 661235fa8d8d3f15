import {
  findConditionReport,
  listDueVehicles,
  listNewDamage,
  listUninspectedVehicles,
} from '@tiedown/domain';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';

import { Accordion } from '@/components/Accordion';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { useHasColumns } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { VehicleCard } from '@/components/VehicleCard';

import type { MoveStop } from '../shared/useDriverMove';
import { VehicleDamage } from './VehicleDamage';

/** What the signer confirms. Damage that was found at this stop is never collapsed. */
export function DamageReview({ move, stop }: MoveStop) {
  const { t } = useTranslation(['capture', 'driver']);
  const hasColumns = useHasColumns();

  const inspections = listDueVehicles(move, stop.id).flatMap((vehicle) => {
    const report = findConditionReport(move, vehicle.id, stop.id);
    if (!report) return [];

    const foundMarks =
      stop.kind === 'pickup' ? report.marks : listNewDamage(move, vehicle, stop.id);

    return [{ vehicle, report, foundMarks }];
  });
  const [damaged, undamaged] = partition(inspections, ({ foundMarks }) => foundMarks.length > 0);

  return (
    <>
      {listUninspectedVehicles(move, stop.id).map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle}>
          <Chip tone="warning" label={t('driver:vehicle.needsCondition')} />
        </VehicleCard>
      ))}
      {damaged.map((inspection) => (
        <Card key={inspection.vehicle.id} tone="danger">
          <VehicleDamage {...inspection} />
        </Card>
      ))}
      {undamaged.length > 0 && (
        <Accordion
          title={t(`signature.undamaged.${stop.kind}`, { count: undamaged.length })}
          leading={<Icon name="check-circle" color="success" />}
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
