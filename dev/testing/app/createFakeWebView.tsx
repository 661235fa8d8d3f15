import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '@/device/webView/types';

/**
 * Stands in for the map page: it announces its load and records the app's messages. A test sends
 * others with `fireEvent(screen.getByTestId('web-view'), 'message', text)`.
 */
export function createFakeWebView() {
  const webViewMessages: string[] = [];

  function WebView({ ref, ...props }: WebViewProps) {
    useImperativeHandle(ref, () => ({ postMessage: (message) => webViewMessages.push(message) }));

    const announceLoad = useEffectEvent(() => {
      props.onMessage(JSON.stringify({ type: 'ready' }));
      props.onMessage(JSON.stringify({ type: 'rendered' }));
    });
    useEffect(() => announceLoad(), []);

    return <View testID="web-view" {...props} />;
  }

  return { WebView, webViewMessages };
}
