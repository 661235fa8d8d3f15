import { useMemo } from 'react';

import { useRuntime } from './useRuntime';

/** An image is imported first. Its file id then goes into a draft or a payload, which keeps it. */
export function useImageFiles() {
  const { images } = useRuntime();

  return useMemo(
    () => ({ ...images, findLocalUri: (fileId: string) => images.findImage(fileId)?.uri }),
    [images],
  );
}
