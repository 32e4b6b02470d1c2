import { AppError } from '@glowsmith/engine/errors/AppError';
import * as Clipboard from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';

import type { ClipboardService } from '../ClipboardService';
import type { FileSharing } from '../FileSharing';
import type { KeyValueStore } from '../KeyValueStore';
import { convertPathToUri } from './fileUris';

/** Keeps keys and tokens out of backups that restore to another device. */
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export const deviceSharing: FileSharing = {
  async shareFile(path, mimeType) {
    if (!(await Sharing.isAvailableAsync())) throw new AppError('device.sharingUnavailable');
    await Sharing.shareAsync(convertPathToUri(path), { mimeType });
  },
};

export const deviceClipboard: ClipboardService = {
  async writeText(text) {
    await Clipboard.setStringAsync(text);
  },
};
