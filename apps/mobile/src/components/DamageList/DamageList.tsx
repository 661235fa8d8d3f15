import type { DamageMark } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { MarkDot } from '@/components/MarkDot';
import { formatMark, joinDetails } from '@/formatting';

interface DamageListProps {
  marks: DamageMark[];
  /** At a drop-off, the elements of `marks` that are new. Each row then says which it is. */
  newMarks?: DamageMark[];
  onMarkPress?: (index: number) => void;
}

/** The marks of a report, numbered as on its `VehicleDiagram`. */
export function DamageList({ marks, newMarks, onMarkPress }: DamageListProps) {
  const { t } = useTranslation(['capture', 'common']);

  return (
    <View>
      {marks.map((mark, index) => {
        const isNew = newMarks?.includes(mark) ?? true;

        return (
          <ListRow
            key={index}
            isPadded={false}
            leading={<MarkDot number={index + 1} isHighlighted={isNew} />}
            title={formatMark(mark)}
            subtitle={joinDetails([
              mark.severity && t(`common:damageSeverity.${mark.severity}`),
              mark.note,
            ])}
            trailingLabel={
              newMarks && (
                <Chip
                  label={t(isNew ? 'damage.new' : 'damage.atPickup')}
                  tone={isNew ? 'danger' : 'neutral'}
                />
              )
            }
            hasChevron={onMarkPress && !newMarks}
            onPress={onMarkPress && (() => onMarkPress(index))}
          />
        );
      })}
    </View>
  );
}
