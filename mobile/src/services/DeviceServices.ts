import type { TcpListener } from '@glowsmith/engine/connector/TcpListener';
import type { FileSystem } from '@glowsmith/engine/files/FileSystem';
import type { ComponentType } from 'react';

import type { AppLifecycle } from './AppLifecycle';
import type { AudioPlayback } from './AudioPlayback';
import type { Billing } from './Billing';
import type { ClipboardService } from './ClipboardService';
import type { Cryptography } from './Cryptography';
import type { FilePicker } from './FilePicker';
import type { FileSharing } from './FileSharing';
import type { GlContext, GlViewProps } from './GlView';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { ScreenControl } from './ScreenControl';
import type { TextDirectionSupport } from './TextDirectionSupport';
import type { TiltSensor } from './TiltSensor';
import type { WebPageProps } from './WebPage';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface DeviceServices {
  fileSystem: FileSystem;
  /** Persistent and private to the app. An absolute path with no trailing slash. */
  documentDirectory: string;
  /** The system may empty this directory while the app is not running. */
  cacheDirectory: string;
  /** Returns a URI from which `expo-image` or `expo-video` can load the file at `path`. */
  getFileUri(path: string): Promise<string>;
  /** Returns the bytes of `assets/generated/<fileName>`, for example `player2d.zip`. */
  loadBundledFile(fileName: string): Promise<Uint8Array>;
  /** Returns what `FormData.append` takes to upload the file at `path` under `fileName`. */
  createFormFile(path: string, fileName: string): Blob;
  /** Null in a build that has no billing library. */
  billing: Billing | null;
  preferences: KeyValueStore;
  /** Keys match `[A-Za-z0-9._-]+`. */
  secureStore: KeyValueStore;
  WebPage: ComponentType<WebPageProps>;
  GlView: ComponentType<GlViewProps>;
  /** The context has no screen: it can only draw to render targets. */
  createOffscreenGlContext(): Promise<GlContext>;
  filePicker: FilePicker;
  sharing: FileSharing;
  screen: ScreenControl;
  haptics: Haptics;
  clipboard: ClipboardService;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  tcpListener: TcpListener;
  tiltSensor: TiltSensor;
  audio: AudioPlayback;
  cryptography: Cryptography;
  textDirection: TextDirectionSupport;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getDeviceLanguageTags(): string[];
  /** The origin of the Glowsmith server with no trailing slash, or null if the build has none. */
  serverUrl: string | null;
}
