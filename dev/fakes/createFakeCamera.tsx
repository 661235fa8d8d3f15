import { type ComponentType, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { BarcodeViewProps, PhotoViewProps, Picture } from '@/device/camera/types';

import { createFakePermission } from './createFakePermission';

export interface ViewfinderProps {
  mode: 'barcode' | 'photo';
}

export interface CameraSource {
  takePicture: () => Promise<Picture>;
  Viewfinder?: ComponentType<ViewfinderProps>;
}

export function createFakeCamera({ takePicture, Viewfinder }: CameraSource) {
  let mountedView: Partial<BarcodeViewProps> | null = null;

  function Preview({ mode, ...props }: ViewfinderProps & Partial<BarcodeViewProps>) {
    useEffect(() => {
      if (mountedView) throw new Error('Only one camera view may be mounted at a time');

      mountedView = props;

      return () => {
        mountedView = null;
      };
    });

    return <View style={props.style}>{Viewfinder ? <Viewfinder mode={mode} /> : null}</View>;
  }

  function BarcodeView(props: BarcodeViewProps) {
    return <Preview mode="barcode" {...props} />;
  }

  function PhotoView({ ref, onReady, ...props }: PhotoViewProps) {
    const notifyReady = useEffectEvent(onReady);
    useEffect(() => notifyReady(), []);
    useImperativeHandle(ref, () => ({ takePicture }));

    return <Preview mode="photo" {...props} />;
  }

  return {
    permission: createFakePermission(),
    BarcodeView,
    PhotoView,
    isActive: () => mountedView !== null,
    isScanning: () => mountedView?.onBarcode !== undefined,
    isTorchOn: () => mountedView?.isTorchOn ?? false,
    failPreview: () => mountedView?.onError?.(),

    /** Delivers one camera frame that contains a barcode. */
    showBarcode(payload: string) {
      if (!mountedView?.onBarcode) throw new Error('showBarcode requires a mounted BarcodeView');

      mountedView.onBarcode(payload);
    },
  };
}
