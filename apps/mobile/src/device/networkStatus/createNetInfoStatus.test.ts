import NetInfo from '@react-native-community/netinfo';

import { createNetInfoStatus } from './createNetInfoStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('probes our own server', () => {
  createNetInfoStatus('https://api.example.com');

  expect(NetInfo.configure.mock.calls).toMatchObject([
    [{ reachabilityUrl: 'https://api.example.com/health' }],
  ]);
});

test('reports a change of connection but not of signal strength', () => {
  const listener = jest.fn();
  createNetInfoStatus('https://api.example.com').onChange(listener);
  const [[emitState]] = NetInfo.addEventListener.mock.calls;

  emitState({ type: 'wifi', isConnected: true, details: { strength: 80 } });
  emitState({ type: 'wifi', isConnected: true, details: { strength: 60 } });
  emitState({ type: 'cellular', isConnected: true });

  expect(listener).toHaveBeenCalledTimes(2);
});
