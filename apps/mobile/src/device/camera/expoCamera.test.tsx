import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { expoCamera } from './expoCamera';

let mockSensorSize;
const mockDeleteFile = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends require('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/original.jpg' });
    render = () => require('react').createElement('View', { ...this.props, testID: 'preview' });
  },
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));

// Given one edge, the manipulator derives the other from the aspect ratio.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let size = mockSensorSize;
      const release = () => {};
      const saveAsync = async () => ({ uri: 'file:///cache/resized.jpg', ...size });

      return {
        release,
        renderAsync: async () => ({ ...size, release, saveAsync }),
        resize({ width, height }) {
          const scale = width ? width / size.width : height / size.height;
          size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
        },
      };
    },
  },
}));

const { BarcodeView, PhotoView, permission } = expoCamera;

function takePicture(width, height) {
  mockSensorSize = { width, height };
  const ref = createRef();
  render(<PhotoView ref={ref} />);

  return ref.current.takePicture();
}

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s for the response %j', async (expectedStatus, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await permission.getStatus()).toBe(expectedStatus);
});

test('reports a refused prompt as denied even if the system would prompt again', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await permission.request()).toBe('denied');
});

test('scans the symbologies of VIN labels', () => {
  render(<BarcodeView />);

  expect(screen.getByTestId('preview')).toHaveProp('barcodeScannerSettings', {
    barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'],
  });
});

test('switches the torch on', () => {
  render(<BarcodeView isTorchOn />);

  expect(screen.getByTestId('preview')).toHaveProp('enableTorch', true);
});

test.each([
  ['iOS', { data: 'VIN,2003' }],
  ['Android', { data: 'VIN', raw: 'VIN,2003' }],
])('passes on the whole payload of an %s scan', (_platform, result) => {
  const onBarcode = jest.fn();
  render(<BarcodeView onBarcode={onBarcode} />);

  fireEvent(screen.getByTestId('preview'), 'barcodeScanned', result);

  expect(onBarcode).toHaveBeenCalledWith('VIN,2003');
});

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [1600, 1200, { width: 1600, height: 1200 }],
])('limits a %i × %i picture to 2,048 px', async (width, height, expectedSize) => {
  expect(await takePicture(width, height)).toMatchObject(expectedSize);
});

test('deletes the full-size file after resizing', async () => {
  await takePicture(4032, 3024);

  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/original.jpg']]);
});
