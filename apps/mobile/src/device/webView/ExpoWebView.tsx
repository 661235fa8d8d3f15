import { useAssets } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from './types';

// A URL outside the whitelist would open in the browser, so all pass it and are then refused.
const ALL_ORIGINS = ['*'];

export function ExpoWebView({ ref, htmlAsset, onMessage, onError, style }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [assets, assetError] = useAssets(htmlAsset);
  const uri = assets?.[0]?.localUri;
  // Android cannot reuse a WebView whose process is gone, so a new key replaces it.
  const [instanceKey, replaceInstance] = useReducer((key: number) => key + 1, 0);

  const notifyError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (assetError) notifyError();
  }, [assetError]);

  useImperativeHandle(ref, () => ({
    // WebView's own postMessage dispatches on `document` on Android and on `window` on iOS.
    postMessage(message) {
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: message })}));`,
      );
    },
  }));

  return (
    // On Android an accessible parent does not keep a screen reader out of the page.
    <View aria-hidden style={style}>
      {uri ? (
        <WebView
          key={instanceKey}
          ref={webViewRef}
          source={{ uri }}
          style={styles.webView}
          allowFileAccess
          allowingReadAccessToURL={uri}
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
          setSupportMultipleWindows={false}
          setBuiltInZoomControls={false}
          // Android would scale the page's text by the system font size, beyond its fixed markers.
          textZoom={100}
          scrollEnabled={false}
          nestedScrollEnabled
          onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
          onError={onError}
          onContentProcessDidTerminate={replaceInstance}
          // Reloading a page that crashed its renderer could repeat the crash without end.
          onRenderProcessGone={({ nativeEvent }) =>
            nativeEvent.didCrash ? onError?.() : replaceInstance()
          }
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
