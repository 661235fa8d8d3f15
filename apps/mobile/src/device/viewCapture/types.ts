import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface CaptureOptions {
  format: 'png' | 'jpg';
}

export interface ViewCapture {
  /**
   * Resolves to the URI of a temporary image with the view's size in pixels. The view needs
   * `collapsable={false}` and an opaque background, and its images must have loaded.
   */
  captureView: (viewRef: RefObject<View | null>, options: CaptureOptions) => Promise<string>;
}
