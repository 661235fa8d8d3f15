import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from './types';

const JPEG_QUALITY = 0.85;

export const expoViewCapture: ViewCapture = {
  async captureView(viewRef, { format, size }) {
    // view-shot reads the size as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;

    const pathOrUri = await captureRef(viewRef, {
      format,
      quality: JPEG_QUALITY,
      ...(size && { width: size.width / pixelsPerUnit, height: size.height / pixelsPerUnit }),
    });

    // iOS returns a path, not a URI.
    return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
  },
};
