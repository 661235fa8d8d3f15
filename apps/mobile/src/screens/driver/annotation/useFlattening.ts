import type { Annotation, CapturedPhoto } from '@tiedown/domain';
import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useImageFiles } from '@/hooks/useImageFiles';

/** Captures the view that has `canvasRef` as one image of the photo and its annotations. */
export function useFlattening(photo: CapturedPhoto, annotation: Annotation) {
  const { viewCapture, reportError } = useServices();
  const { importImage } = useImageFiles();
  const canvasRef = useRef<View>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [isDisplayed, setIsDisplayed] = useState(false);

  /** Resolves to null if no image can be made. Viewers then draw the shapes over the original. */
  async function flattenPhoto(): Promise<string | null> {
    if (photo.flattenedFileId) return photo.flattenedFileId;
    if (annotation.shapes.length === 0 || !hasLoaded || !isDisplayed) return null;

    try {
      return await importImage(await viewCapture.captureView(canvasRef, { format: 'jpg' }));
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  return {
    canvasRef,
    flattenPhoto,
    // An image is loaded before it is on screen, and iOS also reports an empty view as displayed.
    imageProps: { onLoad: () => setHasLoaded(true), onDisplay: () => setIsDisplayed(true) },
  };
}
