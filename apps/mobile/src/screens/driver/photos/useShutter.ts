import type { PhotoAngle } from '@tiedown/domain';
import { impactAsync } from 'expo-haptics';
import throttle from 'lodash/throttle';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';
import { StorageFullError } from '@/database/StorageFullError';
import type { PhotoViewHandle } from '@/device/camera/types';
import { useImageFiles } from '@/hooks/useImageFiles';
import { useSubmit } from '@/hooks/useSubmit';

import type { PhotoList } from './photoList';

const FIX_TIMEOUT_MS = 10_000;
/** One GPS fix serves every photo of a walk around the vehicle. */
const FIX_REUSE_MS = 30_000;

/** Returns a function that resolves to a recent fix. The first fix is requested on mounting. */
function useRecentFix() {
  const { location } = useServices();
  const getRecentFix = useMemo(
    () => throttle(() => location.getCurrentFix(FIX_TIMEOUT_MS), FIX_REUSE_MS, { trailing: false }),
    [location],
  );

  useEffect(() => {
    void getRecentFix();

    return () => getRecentFix.cancel();
  }, [getRecentFix]);

  return getRecentFix;
}

/** Takes a picture with the view that has `cameraRef`, stores it and adds it to `list`. */
export function useShutter(list: PhotoList, onPhotoAdded: () => void) {
  const { t } = useTranslation('capture');
  const { reportError } = useServices();
  const { importImage } = useImageFiles();
  const { getTimestamp } = useSubmit();
  const getRecentFix = useRecentFix();
  const cameraRef = useRef<PhotoViewHandle>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto(camera: PhotoViewHandle, angle: PhotoAngle | null) {
    const takenAt = getTimestamp();
    const { uri, width, height } = await camera.takePicture();
    const id = await importImage(uri);
    const annotationJson = list.canAnnotate ? { aspectRatio: width / height, shapes: [] } : null;

    list.addPhoto({
      id,
      takenAt,
      angle,
      annotationJson,
      flattenedFileId: null,
      lat: null,
      lon: null,
    });

    // The shutter never waits for the GPS.
    void getRecentFix().then((fix) => {
      if (fix) list.updatePhoto(id, { lat: fix.lat, lon: fix.lon });
    });
  }

  async function takePhoto(angle: PhotoAngle | null) {
    if (!cameraRef.current) return;

    void impactAsync();
    setIsCapturing(true);

    try {
      await capturePhoto(cameraRef.current, angle);
      onPhotoAdded();
    } catch (error) {
      const isStorageFull = error instanceof StorageFullError;
      if (!isStorageFull) reportError(error);
      showToast(t(isStorageFull ? 'camera.storageFull' : 'camera.failed'), 'error');
    } finally {
      setIsCapturing(false);
    }
  }

  return { cameraRef, isCapturing, takePhoto };
}
