import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebPageHandle {
  /** A message sent before the page has added its listener is lost: wait for its first message. */
  postMessage(message: string): void;
}

/**
 * An offline page with no file access. The page sends with `window.ReactNativeWebView.postMessage`.
 * It receives `message` events on `window` (iOS) or on `document` (Android); a capturing listener
 * on `window` gets both.
 */
export interface WebPageProps {
  ref?: Ref<WebPageHandle>;
  html: string;
  /** Names the page for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  onMessage(message: string): void;
  /** The system ended the page's process. Change the component's `key` to load it again. */
  onCrash(): void;
}
