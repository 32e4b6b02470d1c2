import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { GLView } from 'expo-gl';
import { getLocales } from 'expo-localization';

import type { DeviceServices } from '../DeviceServices';
import { deviceAudio } from './deviceAudio';
import { deviceCryptography } from './deviceCryptography';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileSystem, loadBundledFile } from './deviceFileSystem';
import { deviceLifecycle, deviceNetwork, deviceTiltSensor } from './deviceEvents';
import { deviceHaptics, deviceScreen } from './deviceFeedback';
import { deviceClipboard, deviceSecureStore, deviceSharing } from './deviceSystemServices';
import { DeviceGlView } from './DeviceGlView';
import { deviceTcpListener } from './deviceTcpListener';
import { DeviceWebPage } from './DeviceWebPage';
import { convertPathToUri } from './fileUris';

export function createDeviceServices(serverUrl: string | null): DeviceServices {
  return {
    fileSystem: deviceFileSystem,
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    getFileUri: async (path) => convertPathToUri(path),
    loadBundledFile,
    // React Native streams a part that has a `uri` from disk. It has no Blob for a file.
    createFormFile: (path, name) =>
      ({ uri: convertPathToUri(path), name, type: 'application/octet-stream' }) as unknown as Blob,
    billing: null,
    preferences: AsyncStorage,
    secureStore: deviceSecureStore,
    WebPage: DeviceWebPage,
    GlView: DeviceGlView,
    createOffscreenGlContext: () => GLView.createContextAsync(),
    filePicker: deviceFilePicker,
    sharing: deviceSharing,
    screen: deviceScreen,
    haptics: deviceHaptics,
    clipboard: deviceClipboard,
    network: deviceNetwork,
    lifecycle: deviceLifecycle,
    tcpListener: deviceTcpListener,
    tiltSensor: deviceTiltSensor,
    audio: deviceAudio,
    cryptography: deviceCryptography,
    textDirection: {
      getViewProps: (direction) => ({ style: { direction } }),
      // React Native swaps left and right alignment inside a right-to-left view.
      textAlign: { start: 'left', end: 'right' },
    },
    getDeviceLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    serverUrl,
  };
}
