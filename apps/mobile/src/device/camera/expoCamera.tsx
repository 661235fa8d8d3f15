import { type BarcodeSettings, Camera as ExpoCamera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';

import { createExpoPermission } from '../permission/expoPermission';
import { resizePicture } from './resizePicture';
import type { BarcodeViewProps, Camera, PhotoViewProps } from './types';

/** The symbologies of door labels, window stickers and auction tags. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'],
};

function BarcodeView({ isTorchOn, onBarcode, onError, style }: BarcodeViewProps) {
  return (
    <CameraView
      style={style}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android `data` is a display value that may omit part of the payload.
      onBarcodeScanned={({ raw, data }) => onBarcode(raw ?? data)}
      onMountError={onError}
    />
  );
}

function PhotoView({ ref, isTorchOn, onReady, onError, style }: PhotoViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error('takePicture requires a mounted PhotoView');

      const { uri } = await cameraRef.current.takePictureAsync();
      const picture = await resizePicture(uri);
      new File(uri).delete();

      return picture;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      enableTorch={isTorchOn}
      // The app is locked to portrait, but a whole side of a car needs the phone turned sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const expoCamera: Camera = {
  permission: createExpoPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  BarcodeView,
  PhotoView,
};
