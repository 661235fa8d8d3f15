import { captureRef } from 'react-native-view-shot';

import { expoViewCapture } from './expoViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/tmp/view.png', 'file:///tmp/view.png'])('returns %s as a URI', async (location) => {
  captureRef.mockResolvedValue(location);

  expect(await expoViewCapture.captureView({}, { format: 'png' })).toBe('file:///tmp/view.png');
});
