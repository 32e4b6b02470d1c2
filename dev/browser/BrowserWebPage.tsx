import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';

import type { WebPageProps } from '~/services/WebPage';

// It precedes the page's content-security policy, which would block it.
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView={postMessage(message){parent.postMessage(String(message),'*')}}</script>`;

/** A sandboxed iframe in place of a WebView. A `crash` event on it simulates the end of its process. */
export function BrowserWebPage({
  ref,
  html,
  accessibilityLabel,
  style,
  onMessage,
  onCrash,
}: WebPageProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => frameRef.current?.contentWindow?.postMessage(String(message), '*'),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow && typeof event.data === 'string')
      onMessage(event.data);
  });
  const handleCrash = useEffectEvent(onCrash);
  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener('message', (event) => handleMessage(event), {
      signal: controller.signal,
    });
    frameRef.current?.addEventListener('crash', () => handleCrash(), { signal: controller.signal });
    return () => controller.abort();
  }, []);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        srcDoc={source}
        sandbox="allow-scripts"
        allow="autoplay; gamepad"
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}
