import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Returns an expo-image source for a file: the phone's copy if it has one, or else the server's. */
export function useImageSource(fileId: string, size: 'thumbnail' | 'full' = 'full'): ImageSource {
  const { api, images, credentials } = useRuntime();
  const token = useStore(credentials.store, (state) => state.token);

  return useMemo(() => {
    const localImage = images.findImage(fileId);
    if (localImage) return { uri: localImage.uri };

    return {
      uri: api.getUri({ url: `/files/${fileId}`, params: size === 'thumbnail' ? { size } : {} }),
      headers: token === null ? undefined : { Authorization: `Bearer ${token}` },
    };
  }, [api, images, token, fileId, size]);
}
