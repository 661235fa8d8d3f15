import {
  type DamageMark,
  getMarkPosition,
  OUTLINE_HEIGHT,
  OUTLINE_WIDTH,
  type VehicleClass,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkDot } from '@/components/MarkDot';

import { OutlineDrawing } from './OutlineDrawing';

export interface VehicleDiagramProps {
  vehicleClass: VehicleClass;
  marks: DamageMark[];
  /** At a drop-off, the elements of `marks` that are new. The others are then grey. */
  newMarks?: DamageMark[];
  /** For a diagram under about 200 points wide: small dots and no captions. */
  isCompact?: boolean;
}

/** A vehicle's outline with its damage marks. It is as wide as its parent. */
export function VehicleDiagram({
  vehicleClass,
  marks,
  newMarks = marks,
  isCompact = false,
}: VehicleDiagramProps) {
  const { t } = useTranslation('capture');

  return (
    <View
      accessible
      role="img"
      aria-label={t('damage.diagram', { count: marks.length })}
      style={styles.diagram}
    >
      <OutlineDrawing vehicleClass={vehicleClass} hasCaptions={!isCompact} />
      {marks.map((mark, index) => {
        const { x, y } = getMarkPosition(vehicleClass, mark);

        return (
          <View
            key={index}
            style={[
              styles.anchor,
              { left: `${(x / OUTLINE_WIDTH) * 100}%`, top: `${(y / OUTLINE_HEIGHT) * 100}%` },
            ]}
          >
            <MarkDot
              number={isCompact ? undefined : index + 1}
              isHighlighted={newMarks.includes(mark)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', aspectRatio: OUTLINE_WIDTH / OUTLINE_HEIGHT },
  anchor: {
    position: 'absolute',
    width: 32,
    height: 32,
    margin: -16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
