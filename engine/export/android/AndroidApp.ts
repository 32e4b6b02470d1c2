import { type ArchiveFile, createArchiveFile, moveIntoDirectory } from '../ArchiveFile';
import { GAME_ASSET_DIRECTORY, assetClientClass } from './dex/assetClientClass';
import { backCallbackClass } from './dex/backCallbackClass';
import { gameActivityClass } from './dex/gameActivityClass';
import { writeDex } from './dex/writeDex';

/** What an APK or an AAB is built from. */
export interface AndroidApp {
  appName: string;
  applicationId: string;
  versionName: string;
  versionCode: number;
  orientation: 'portrait' | 'landscape';
  /** A PNG, JPEG or WebP image. */
  icon: { extension: string; bytes: Uint8Array };
  /** The web game, with `index.html` at its root. */
  gameFiles: ArchiveFile[];
}

/** The app's only resource, `@mipmap/icon`, for the highest screen density. */
export const ICON_RESOURCE = {
  id: 0x7f010000,
  packageId: 0x7f,
  typeId: 1,
  typeName: 'mipmap',
  name: 'icon',
  density: 640,
};

export function getIconPath(app: AndroidApp): string {
  return `res/mipmap-xxxhdpi/icon.${app.icon.extension}`;
}

export function createPlayerDex(): Uint8Array {
  return writeDex([assetClientClass, backCallbackClass, gameActivityClass]);
}

/** Returns the icon and the game, at their paths in an APK and in an AAB's base module. */
export function listContentFiles(app: AndroidApp): ArchiveFile[] {
  return [
    createArchiveFile(getIconPath(app), app.icon.bytes),
    ...moveIntoDirectory(`assets/${GAME_ASSET_DIRECTORY}`, app.gameFiles),
  ];
}
