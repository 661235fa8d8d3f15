import { useNavigation } from '@react-navigation/native';
import { listNewMarks } from '@tiedown/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Columns } from '@/components/Columns';
import { DamageList } from '@/components/DamageList';
import { EmptyState } from '@/components/EmptyState';
import { PhotoGrid } from '@/components/PhotoGrid';
import { ReportReadings } from '@/components/ReportReadings';
import { Screen } from '@/components/Screen';
import { VehicleDiagram } from '@/components/VehicleDiagram';

import type { Inspection } from './inspection';

interface LockedConditionProps {
  inspection: Inspection;
  header: ReactNode;
}

/** A report after the customer's signature or departure. A later finding is an exception. */
export function LockedCondition({ inspection, header }: LockedConditionProps) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { move, stop, vehicle, report, pickupReport } = inspection;
  const newMarks = report && pickupReport && listNewMarks(pickupReport.marks, report.marks);

  function reportDamage() {
    navigation.navigate('Exception', {
      moveId: move.id,
      stopId: stop.id,
      vehicleId: vehicle.id,
      type: 'damage',
    });
  }

  return (
    <Screen
      isFullWidth
      header={header}
      banner={<Banner tone="neutral" icon="lock-outline" message={t('condition.locked')} />}
      footer={
        <Button
          variant="outline"
          icon="alert-outline"
          label={t('exception.title')}
          onPress={reportDamage}
        />
      }
    >
      {report ? (
        <Columns>
          <Column>
            <Card>
              <VehicleDiagram
                vehicleClass={vehicle.class}
                marks={report.marks}
                newMarks={newMarks}
              />
            </Card>
            {report.marks.length > 0 ? (
              <DamageList marks={report.marks} newMarks={newMarks} />
            ) : (
              <Chip tone="success" icon="check" label={t('damage.none')} />
            )}
          </Column>
          <Column>
            <ReportReadings report={report} />
            <PhotoGrid move={move} recordId={report.id} />
          </Column>
        </Columns>
      ) : (
        <EmptyState illustration="search" title={t('condition.noReport')} />
      )}
    </Screen>
  );
}
