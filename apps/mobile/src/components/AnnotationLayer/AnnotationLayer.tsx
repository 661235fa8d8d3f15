import { type Annotation, getAnnotationGeometry } from '@tiedown/domain';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/theme';

const VIEW_BOX_HEIGHT = 1_000;

interface AnnotationLayerProps {
  annotation: Annotation;
  /** Pass true over an image that covers its parent. By default the image fits inside it. */
  isCropped?: boolean;
}

/** Draws an annotation's shapes over the image that fills the same parent. */
export function AnnotationLayer({ annotation, isCropped }: AnnotationLayerProps) {
  const size = { width: VIEW_BOX_HEIGHT * annotation.aspectRatio, height: VIEW_BOX_HEIGHT };

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.width} ${size.height}`}
      preserveAspectRatio={isCropped ? 'xMidYMid slice' : 'xMidYMid meet'}
      style={styles.layer}
    >
      {annotation.shapes.map((shape, index) => {
        const geometry = getAnnotationGeometry(shape, size);
        const testID = `${shape.type}-annotation`;

        return geometry.type === 'path' ? (
          <Path
            key={index}
            testID={testID}
            d={geometry.data}
            fill="none"
            stroke={geometry.colour}
            strokeWidth={geometry.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <SvgText
            key={index}
            testID={testID}
            transform={`translate(${geometry.x} ${geometry.y})`}
            fill={geometry.colour}
            fontFamily={FONT_FAMILIES.bold}
            fontSize={geometry.fontSize}
          >
            {geometry.text}
          </SvgText>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
