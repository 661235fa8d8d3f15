import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from './types';

const JPEG_QUALITY = 0.85;

export const expoViewCapture: ViewCapture = {
  async captureView(viewRef, { format }) {
    const pathOrUri = await captureRef(viewRef, { format, quality: JPEG_QUALITY });

    // iOS returns a path, not a URI.
    return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
  },
};
