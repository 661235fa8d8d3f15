import {
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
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

const getWebView = () => screen.getByTestId('webView', { includeHiddenElements: true });

test("loads the asset's local file, with both platforms' file access", () => {
  render(<ExpoWebView htmlAsset={1} />);

  expect(getWebView().props).toMatchObject({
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

  fireEvent(getWebView(), 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('hides the page from screen readers', () => {
  render(<ExpoWebView htmlAsset={1} />);

  expect(isHiddenFromAccessibility(getWebView())).toBe(true);
});

test('refuses navigation to a remote page', () => {
  render(<ExpoWebView htmlAsset={1} />);

  const { onShouldStartLoadWithRequest } = getWebView().props;

  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts on %s', (eventName) => {
  render(<ExpoWebView htmlAsset={1} />);
  const terminatedView = getWebView();

  fireEvent(terminatedView, eventName, { nativeEvent: { didCrash: false } });

  expect(getWebView()).not.toBe(terminatedView);
});

test('reports a renderer crash without reloading the page', () => {
  const onError = jest.fn();
  render(<ExpoWebView htmlAsset={1} onError={onError} />);
  const crashedView = getWebView();

  fireEvent(crashedView, 'renderProcessGone', { nativeEvent: { didCrash: true } });

  expect(onError).toHaveBeenCalledTimes(1);
  expect(getWebView()).toBe(crashedView);
});

test('reports an asset that cannot be loaded', () => {
  useAssets.mockReturnValueOnce([undefined, new Error('No space left on device')]);
  const onError = jest.fn();

  render(<ExpoWebView htmlAsset={1} onError={onError} />);

  expect(onError).toHaveBeenCalledTimes(1);
});
