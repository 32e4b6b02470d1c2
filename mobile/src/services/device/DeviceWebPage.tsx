import type { ReactElement } from 'react';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from '../WebPage';

/** The library opens an origin outside this list in the system browser, so none is outside it. */
const ALL_ORIGINS = ['*'];

export function DeviceWebPage({
  ref,
  html,
  accessibilityLabel,
  style,
  onMessage,
  onCrash,
}: WebPageProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );
  return (
    <WebView
      ref={webViewRef}
      source={source}
      aria-label={accessibilityLabel}
      containerStyle={style}
      style={styles.page}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={() => onCrash()}
      onContentProcessDidTerminate={() => onCrash()}
      mediaPlaybackRequiresUserAction={false}
      keyboardDisplayRequiresUserAction={false}
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
