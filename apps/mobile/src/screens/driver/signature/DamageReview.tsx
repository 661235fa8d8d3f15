import {
  findConditionReport,
  listDueVehicles,
  listNewDamage,
  type Move,
  type Stop,
} from '@tiedown/domain';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';

import { Accordion } from '@/components/Accordion';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';

import { VehicleDamage } from './VehicleDamage';

interface DamageReviewProps {
  move: Move;
  stop: Stop;
}

/** What the signer confirms. Damage that was found at this stop is never folded away. */
export function DamageReview({ move, stop }: DamageReviewProps) {
  const { t } = useTranslation('capture');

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
      {damaged.map((inspection) => (
        <Card key={inspection.vehicle.id} tone="danger">
          <VehicleDamage {...inspection} />
        </Card>
      ))}
      {undamaged.length > 0 && (
        <Accordion
          title={t(`signature.undamaged.${stop.kind}`, { count: undamaged.length })}
          leading={<Icon name="check-circle" color="success" />}
        >
          {undamaged.map((inspection) => (
            <VehicleDamage key={inspection.vehicle.id} {...inspection} />
          ))}
        </Accordion>
      )}
    </>
  );
}
