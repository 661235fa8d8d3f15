import {
  getOutline,
  getOutlinePathStyle,
  OUTLINE_HEIGHT,
  OUTLINE_WIDTH,
  type VehicleClass,
} from '@tiedown/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, usePalette } from '@/constants/theme';

/** The baselines of the captions, between the top view and each side view. */
const CAPTIONS = [
  { side: 'right', y: 92 },
  { side: 'left', y: 216 },
] as const;

interface OutlineDrawingProps {
  vehicleClass: VehicleClass;
  hasCaptions: boolean;
}

export const OutlineDrawing = memo(function OutlineDrawing({
  vehicleClass,
  hasCaptions,
}: OutlineDrawingProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${OUTLINE_WIDTH} ${OUTLINE_HEIGHT}`}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {getOutline(vehicleClass).paths.map(({ role, data }, index) => (
          <Path key={index} d={data} {...getOutlinePathStyle(role, palette)} />
        ))}
      </G>
      {hasCaptions &&
        CAPTIONS.map(({ side, y }) => (
          <SvgText
            key={side}
            transform={`translate(2 ${y})`}
            fontFamily={FONT_FAMILIES.medium}
            fontSize={12}
            fill={palette.textSecondary}
          >
            {t(`photoAngle.${side}`)}
          </SvgText>
        ))}
    </Svg>
  );
});
