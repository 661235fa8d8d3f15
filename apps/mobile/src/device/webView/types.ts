import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewHandle {
  /** Dispatches a `message` event, whose `data` is `message`, on the page's `window`. */
  postMessage: (message: string) => void;
}

/**
 * The page is hidden from screen readers. It is reloaded if its process is killed, so it should
 * announce each load with a message.
 */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** The imported asset module of one self-contained HTML file. */
  htmlAsset: number;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Called when the page fails to load, or crashes Android's renderer. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}
