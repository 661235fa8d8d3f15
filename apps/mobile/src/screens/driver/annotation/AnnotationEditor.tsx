import { usePreventRemove } from '@react-navigation/native';
import type { Annotation, CapturedPhoto } from '@tiedown/domain';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnnotationLayer } from '@/components/AnnotationLayer';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { StoredImage } from '@/components/StoredImage';
import { usePalette } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { DrawingSurface } from '../capture/DrawingSurface';
import { AnnotationToolbar } from './AnnotationToolbar';
import { useFlattening } from './useFlattening';
import { useShapeEditing } from './useShapeEditing';

interface AnnotationEditorProps {
  photo: CapturedPhoto;
  annotation: Annotation;
  /** Called for every shape, so that the draft has it however the editor closes. */
  onChange: (changes: Partial<CapturedPhoto>) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function AnnotationEditor({
  photo,
  annotation,
  onChange,
  onRemove,
  onClose,
}: AnnotationEditorProps) {
  const { t } = useTranslation('capture');
  const palette = usePalette();
  const container = useLayoutSize();
  const [isFinishing, setIsFinishing] = useState(false);
  const { canvasRef, flattenPhoto, imageProps } = useFlattening(photo, annotation);

  const { aspectRatio } = annotation;
  const canvasWidth = Math.min(container.width, container.height * aspectRatio);

  const editing = useShapeEditing(annotation.shapes, (shapes) => {
    // A shape that arrived during flattening would be missing from the flattened image.
    if (!isFinishing) onChange({ annotationJson: { aspectRatio, shapes }, flattenedFileId: null });
  });

  async function finishEditing() {
    if (isFinishing) return;

    setIsFinishing(true);
    onChange({ flattenedFileId: await flattenPhoto() });
    onClose();
  }

  usePreventRemove(true, () => void finishEditing());

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={
        <Header
          title={t('annotation.title')}
          subtitle={t(
            editing.isFull ? 'annotation.full' : `annotation.instruction.${editing.tool}`,
          )}
          onBack={() => void finishEditing()}
          actions={[{ icon: 'trash-can-outline', label: t('photos.remove'), onPress: onRemove }]}
        />
      }
      footer={
        <AnnotationToolbar editing={editing} isFinishing={isFinishing} onDone={finishEditing} />
      }
    >
      <View onLayout={container.onLayout} style={styles.container}>
        <View
          ref={canvasRef}
          collapsable={false}
          style={{ width: canvasWidth, aspectRatio, backgroundColor: palette.background }}
        >
          <StoredImage fileId={photo.id} size="full" {...imageProps} />
          <AnnotationLayer annotation={annotation} />
          <DrawingSurface
            label={t('annotation.canvas')}
            renderStroke={(points) => (
              <AnnotationLayer
                annotation={{ aspectRatio, shapes: compact([editing.buildShape(points)]) }}
              />
            )}
            onStrokeEnd={editing.addStroke}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
