import { fireEvent, render, screen } from '@testing-library/react-native';
import { useAssets } from 'expo-asset';
import { createRef } from 'react';

import { ExpoWebView } from './ExpoWebView';

const mockPageWindow = { dispatchEvent: jest.fn() };

jest.mock('expo-asset', () => ({
  useAssets: jest.fn(() => [[{ localUri: 'file:///assets/map.html' }]]),
}));
jest.mock('react-native-webview', () => ({
  WebView: class extends require('react').Component {
    injectJavaScript = (script) =>
      require('node:vm').runInNewContext(script, { window: mockPageWindow, MessageEvent });
    render = () => require('react').createElement('View', { ...this.props, testID: 'webView' });
  },
}));

test("loads the asset's local file, with both platforms' file access", () => {
  render(<ExpoWebView htmlAsset={1} />);

  expect(screen.getByTestId('webView').props).toMatchObject({
    source: { uri: 'file:///assets/map.html' },
    allowingReadAccessToURL: 'file:///assets/map.html',
    allowFileAccess: true,
  });
});

test('delivers a message with quotes and line breaks as text', () => {
  const message = `"}));\nthrow new Error('executed');//`;
  const ref = createRef();
  render(<ExpoWebView ref={ref} htmlAsset={1} />);

  ref.current.postMessage(message);

  const [event] = mockPageWindow.dispatchEvent.mock.lastCall;
  expect(event.data).toBe(message);
});

test("passes the page's messages on", () => {
  const onMessage = jest.fn();
  render(<ExpoWebView htmlAsset={1} onMessage={onMessage} />);

  fireEvent(screen.getByTestId('webView'), 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('refuses navigation to a remote page', () => {
  render(<ExpoWebView htmlAsset={1} />);

  const { onShouldStartLoadWithRequest } = screen.getByTestId('webView').props;

  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts on %s', (eventName) => {
  render(<ExpoWebView htmlAsset={1} />);
  const terminatedView = screen.getByTestId('webView');

  fireEvent(terminatedView, eventName);

  expect(screen.getByTestId('webView')).not.toBe(terminatedView);
});

test('reports an asset that cannot be loaded', () => {
  useAssets.mockReturnValueOnce([undefined, new Error('No space left on device')]);
  const onError = jest.fn();

  render(<ExpoWebView htmlAsset={1} onError={onError} />);

  expect(onError).toHaveBeenCalledTimes(1);
});
