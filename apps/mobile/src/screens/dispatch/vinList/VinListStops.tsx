import { STOP_KINDS, type StopPlan, type VehiclePlan } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips } from '@/components/FilterChips';
import { SectionHeader } from '@/components/SectionHeader';

import { formatStopLabel } from '../form/formatStopLabel';

export type VehicleStopIds = Pick<VehiclePlan, 'pickupStopId' | 'dropoffStopId'>;

interface VinListStopsProps {
  stops: StopPlan[];
  value: VehicleStopIds;
  onChange: (value: VehicleStopIds) => void;
}

/** Chooses the pick-up and the drop-off of all the listed vehicles, where the move has several. */
export function VinListStops({ stops, value, onChange }: VinListStopsProps) {
  const { t } = useTranslation('moveForm');

  return STOP_KINDS.map((kind) => {
    const field = `${kind}StopId` as const;
    const options = stops
      .filter((stop) => stop.kind === kind)
      .map((stop) => ({ value: stop.id, label: formatStopLabel(stop) }));
    if (options.length < 2) return null;

    return (
      <View key={kind}>
        <SectionHeader title={t(`fields.${field}`)} />
        <FilterChips
          isWrapping
          label={t(`fields.${field}`)}
          options={options}
          value={value[field]}
          onChange={(stopId) => onChange({ ...value, [field]: stopId })}
        />
      </View>
    );
  });
}
