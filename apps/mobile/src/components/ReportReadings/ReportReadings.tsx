import type { ConditionReport } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { formatFuelLevel, formatMeterReading } from '@/formatting';

/** The meter reading, fuel level and notes of a report, each only if it was recorded. */
export function ReportReadings({ report }: { report: ConditionReport }) {
  const { t } = useTranslation('capture');
  const meterReading = formatMeterReading(report);

  return (
    <>
      {(meterReading !== null || report.fuelPct !== null) && (
        <ChipRow>
          {meterReading !== null && <Chip icon="speedometer" label={meterReading} />}
          {report.fuelPct !== null && (
            <Chip
              icon="gas-station-outline"
              label={t('condition.fuelLevel', { level: formatFuelLevel(report.fuelPct) })}
            />
          )}
        </ChipRow>
      )}
      {report.notes ? (
        <Text variant="detail" color="textSecondary">
          {report.notes}
        </Text>
      ) : null}
    </>
  );
}
