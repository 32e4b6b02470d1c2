import { createHash, randomFillSync } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { fileURLToPath } from 'node:url';

// Each mock keeps the limits and failures that the module's Android and iOS sources have.

export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    events: new EventEmitter(),
    keepAwakeTags: new Set(),
    keychain: new Map(),
    orientationLock: 'DEFAULT',
    audioPlayerCount: 0,
    clipboardText: '',
  });
}

function addListener(eventName, listener) {
  phone.events.on(eventName, listener);
  return { remove: () => phone.events.off(eventName, listener) };
}

export const audioMock = {
  setAudioModeAsync: async () => undefined,
  createAudioPlayer() {
    let isReleased = false;
    const requireNativeObject = () => {
      if (isReleased) throw new Error('Cannot use shared object that was already released');
    };
    phone.audioPlayerCount += 1;
    return {
      addListener,
      play: requireNativeObject,
      pause: requireNativeObject,
      remove: requireNativeObject,
      release() {
        isReleased = true;
        phone.audioPlayerCount -= 1;
      },
    };
  },
};

export const clipboardMock = {
  setStringAsync: async (text) => Boolean((phone.clipboardText = text)),
};

export const cryptoMock = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) =>
    new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  getRandomValues: (bytes) => randomFillSync(bytes),
};

export const hapticsMock = {
  ImpactFeedbackStyle: { Medium: 'medium', Heavy: 'heavy' },
  async impactAsync(style) {
    if (style !== 'heavy') throw new Error('The method is not available on this device');
    phone.events.emit('impact');
  },
};

export const keepAwakeMock = {
  activateKeepAwakeAsync: async (tag = 'default') => void phone.keepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag = 'default') => void phone.keepAwakeTags.delete(tag),
};

export const networkMock = {
  getNetworkStateAsync: async () => phone.networkState,
  addNetworkStateListener: (listener) => addListener('network', listener),
  getIpAddressAsync: async () => '0.0.0.0',
};

export const orientationMock = {
  OrientationLock: { PORTRAIT: 'PORTRAIT', PORTRAIT_UP: 'PORTRAIT_UP', LANDSCAPE: 'LANDSCAPE' },
  async lockAsync(lock) {
    if (lock === 'PORTRAIT')
      throw new Error('This device does not support the requested orientation');
    phone.orientationLock = lock;
  },
  unlockAsync: async () => void (phone.orientationLock = 'DEFAULT'),
};

export const secureStoreMock = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async (key) => phone.keychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void phone.keychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const sensorsMock = {
  Accelerometer: {
    setUpdateInterval: () => undefined,
    addListener: (listener) => addListener('acceleration', listener),
  },
};

export const sharingMock = {
  isAvailableAsync: async () => true,
  shareAsync: async (uri) => void (phone.sharedPath = fileURLToPath(uri)),
};
