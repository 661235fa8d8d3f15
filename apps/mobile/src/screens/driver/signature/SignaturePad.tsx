import { buildStrokePath, LIGHT_PALETTE, type Point } from '@tiedown/domain';
import type { RefObject } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants/theme';

import { DrawingSurface } from '../capture/DrawingSurface';
import type { SignatureControl } from './signatureForm';

const PAD_WIDTH = 360;
const PAD_HEIGHT = 200;
const INK_WIDTH = 2.8;

function Ink({ strokes }: { strokes: Point[][] }) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PAD_WIDTH} ${PAD_HEIGHT}`} style={styles.ink}>
      {strokes.map((points, index) => (
        <Path
          key={index}
          d={buildStrokePath(points.map(([x, y]) => [x * PAD_WIDTH, y * PAD_HEIGHT]))}
          fill="none"
          stroke={LIGHT_PALETTE.textPrimary}
          strokeWidth={INK_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

interface SignaturePadProps {
  control: SignatureControl;
  /** Receives the view to capture: the ink on an opaque background, and nothing else. */
  inkRef: RefObject<View | null>;
  /** What the signer confirms. */
  statement: string;
}

/** Dark ink on white in both themes, because the image is printed on documents. */
export function SignaturePad({ control, inkRef, statement }: SignaturePadProps) {
  const { t } = useTranslation('capture');
  const { value: strokes, onChange } = useController({ control, name: 'strokes' }).field;

  return (
    <View style={styles.pad}>
      <View style={styles.signingArea}>
        <View ref={inkRef} collapsable={false} style={styles.paper}>
          <Ink strokes={strokes} />
        </View>
        {strokes.length === 0 && (
          <Text variant="detail" style={styles.prompt}>
            {t('signature.prompt')}
          </Text>
        )}
        <DrawingSurface
          label={t('signature.pad')}
          renderStroke={(points) => <Ink strokes={[points]} />}
          onStrokeEnd={(points) => onChange([...strokes, points])}
        />
      </View>
      <Text variant="detail" style={styles.statement}>
        {statement}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: LIGHT_PALETTE.borderStrong,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_PALETTE.background,
  },
  signingArea: { aspectRatio: PAD_WIDTH / PAD_HEIGHT, justifyContent: 'flex-end' },
  paper: { position: 'absolute', inset: 0, backgroundColor: LIGHT_PALETTE.background },
  ink: { pointerEvents: 'none' },
  prompt: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xs,
    color: LIGHT_PALETTE.textSecondary,
  },
  statement: {
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: LIGHT_PALETTE.borderStrong,
    color: LIGHT_PALETTE.textSecondary,
  },
});
