import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface CaptureOptions {
  format: 'png' | 'jpg';
  /** The image's size in pixels. Defaults to the view's size on screen. */
  size?: { width: number; height: number };
}

export interface ViewCapture {
  /**
   * Resolves to the URI of a temporary image. The view needs `collapsable={false}` and an opaque
   * background, and its images must have loaded.
   */
  captureView: (viewRef: RefObject<View | null>, options: CaptureOptions) => Promise<string>;
}
