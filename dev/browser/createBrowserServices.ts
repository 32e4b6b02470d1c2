import type { DeviceServices } from '~/services/DeviceServices';
import type { KeyValueStore } from '~/services/KeyValueStore';
import { resolveBundledAsset } from '~/services/resolveBundledAsset';
import type { TextDirectionSupport } from '~/services/TextDirectionSupport';
import { formatHex } from '~/utils/formatHex';

import { createFakeBilling, FAKE_PAYMENT_QUESTION } from '../fakeBilling';
import { SERVER_PORT } from '../ports';
import {
  browserLifecycle,
  browserNetwork,
  browserScreen,
  browserTiltSensor,
} from './browserEvents';
import { createBrowserAudio, createBrowserFilePicker, createBrowserSharing } from './browserMedia';
import { BrowserFileSystem } from './BrowserFileSystem';
import { BrowserGlView } from './BrowserGlView';
import { browserTcpListener } from './browserTcpListener';
import { BrowserWebPage } from './BrowserWebPage';
import { createOffscreenGlContext } from './createOffscreenGlContext';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  PREFERENCE_PREFIX,
  SECURE_STORE_PREFIX,
  SERVER_URL_KEY,
} from './storageLayout';

function createLocalStorageStore(prefix: string, keyPattern: RegExp): KeyValueStore {
  function getStorageKey(key: string): string {
    if (!keyPattern.test(key)) throw new Error(`Key "${key}" does not match ${keyPattern}`);
    return prefix + key;
  }
  return {
    getItem: async (key) => localStorage.getItem(getStorageKey(key)),
    setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
    removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
  };
}

// react-native-web takes a `dir` prop and logical alignments, which React Native's types lack.
const textDirection = {
  getViewProps: (dir: string) => ({ dir }),
  textAlign: { start: 'start', end: 'end' },
} as unknown as TextDirectionSupport;

/** Stand-ins for the phone's services, with the phone's limits. */
export async function createBrowserServices(): Promise<DeviceServices> {
  const fileSystem = await BrowserFileSystem.open();
  await fileSystem.remove(CACHE_DIRECTORY);
  await fileSystem.makeDirectory(CACHE_DIRECTORY);
  await fileSystem.makeDirectory(DOCUMENT_DIRECTORY);
  return {
    fileSystem,
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getFileUri: async (path) => URL.createObjectURL(fileSystem.getBlob(path)),
    loadBundledFile,
    createFormFile: (path, fileName) => new File([fileSystem.getBlob(path)], fileName),
    billing: createFakeBilling(async () => confirm(FAKE_PAYMENT_QUESTION)),
    preferences: createLocalStorageStore(PREFERENCE_PREFIX, /./),
    secureStore: createLocalStorageStore(SECURE_STORE_PREFIX, /^[\w.-]+$/),
    WebPage: BrowserWebPage,
    GlView: BrowserGlView,
    createOffscreenGlContext,
    filePicker: createBrowserFilePicker(fileSystem),
    sharing: createBrowserSharing(fileSystem),
    screen: browserScreen,
    // A desktop has no vibration motor.
    haptics: { play: () => undefined, vibrate: () => undefined },
    clipboard: {
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    network: browserNetwork,
    lifecycle: browserLifecycle,
    tcpListener: browserTcpListener,
    tiltSensor: browserTiltSensor,
    audio: createBrowserAudio(fileSystem),
    cryptography: {
      computeSha256: async (bytes) =>
        formatHex(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)),
      computeSha1: async (bytes) =>
        formatHex(await crypto.subtle.digest('SHA-1', bytes as Uint8Array<ArrayBuffer>)),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    textDirection,
    getDeviceLanguageTags: () => [...navigator.languages],
    serverUrl: localStorage.getItem(SERVER_URL_KEY) ?? `http://${location.hostname}:${SERVER_PORT}`,
  };
}

async function loadBundledFile(fileName: string): Promise<Uint8Array> {
  const response = await fetch(resolveBundledAsset(fileName).uri);
  if (!response.ok) throw new Error(`Fetching ${fileName} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
