import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Permission } from '../permission/types';

interface CameraViewProps {
  isTorchOn: boolean;
  /** Called when the preview cannot start, for example while another app holds the camera. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface BarcodeViewProps extends CameraViewProps {
  /** Receives the raw payload, and again about every 500 ms while the barcode stays in view. */
  onBarcode: (payload: string) => void;
}

/** A JPEG in the cache directory, whose longer edge is at most `MAX_PHOTO_EDGE_PX`. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoViewHandle {
  /** Rejects before `onReady`. */
  takePicture: () => Promise<Picture>;
}

export interface PhotoViewProps extends CameraViewProps {
  ref: Ref<PhotoViewHandle>;
  onReady: () => void;
}

/** The device runs one preview at a time, so a screen unmounts its view when it loses focus. */
export interface Camera {
  permission: Permission;
  BarcodeView: ComponentType<BarcodeViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
