import type { PageChannel } from '@glowsmith/engine/channel/Channel';
import { Channel } from '@glowsmith/engine/channel/Channel';
import { READY_MESSAGE } from '@glowsmith/engine/channel/messages';
import type { EndpointHandlers, PageProtocol } from '@glowsmith/engine/channel/protocol';

declare global {
  interface Window {
    /** react-native-webview defines it before the page's script runs. */
    ReactNativeWebView: { postMessage(text: string): void };
  }
}

/** Opens the page's end of the channel, and tells the app that the page is ready. */
export function connectToApp<Protocol extends PageProtocol>(
  protocol: Protocol,
  handlers: EndpointHandlers<Protocol['page']>,
): PageChannel<Protocol> {
  const postText = (text: string): void => window.ReactNativeWebView.postMessage(text);
  const channel = new Channel<Protocol['page'], Protocol['app']>({
    local: protocol.page,
    remote: protocol.app,
    handlers,
    postText,
  });
  // Android dispatches the event on `document` without bubbling, and iOS on `window`.
  window.addEventListener('message', (event) => channel.receiveText(event.data), { capture: true });
  postText(READY_MESSAGE);
  return channel;
}
