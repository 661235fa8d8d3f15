import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { expoViewCapture } from './expoViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/tmp/view.png', 'file:///tmp/view.png'])('returns %s as a URI', async (location) => {
  captureRef.mockResolvedValue(location);

  expect(await expoViewCapture.captureView({}, { format: 'png' })).toBe('file:///tmp/view.png');
});

test("converts the size from pixels to the platform's unit", async () => {
  captureRef.mockResolvedValue('/tmp/view.jpg');
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await expoViewCapture.captureView({}, { format: 'jpg', size: { width: 1200, height: 900 } });

  const [, { width }] = captureRef.mock.lastCall;
  expect(width).toBe(Platform.select({ ios: 400, android: 1200 }));
});
