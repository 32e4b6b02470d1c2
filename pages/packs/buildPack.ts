import { readFile } from 'node:fs/promises';

import type { BundledPackKey } from '@glowsmith/engine/assets/packs/bundledPackKeys';
import type { PackFile } from '@glowsmith/engine/assets/packs/writeResourcePack';
import { writeResourcePack } from '@glowsmith/engine/assets/packs/writeResourcePack';
import { translateMessage } from '@glowsmith/engine/i18n/createTranslator';
import { bundledPackMessages } from '@glowsmith/engine/locales/bundledPacks';

import { renderSong, SONGS } from './audio/music';
import { SOUND_EFFECTS } from './audio/soundEffects';
import { encodeWav, mixTones } from './audio/synthesizer';
import { robot, slime } from './models/characters';
import { SCENERY } from './models/scenery';
import { writeModel } from './models/writeModel';
import { rasterizeArt } from './rasterizeArt';

function synthesizeSounds(): PackFile[] {
  return [
    ...Object.entries(SOUND_EFFECTS).map(([name, tones]) => ({
      path: `${name}.wav`,
      bytes: encodeWav(mixTones(tones)),
    })),
    ...Object.entries(SONGS).map(([name, song]) => ({
      path: `${name}.wav`,
      bytes: encodeWav(renderSong(song)),
    })),
  ];
}

function writeModels(): Promise<PackFile[]> {
  const models: typeof SCENERY = [robot, slime, ...SCENERY];
  return Promise.all(
    models.map(async (model) => ({
      path: `${model.name}.glb`,
      bytes: await writeModel(model),
      defaultScale: 1,
      colliderShape: model.colliderShape,
    })),
  );
}

async function generateFiles(packKey: BundledPackKey): Promise<PackFile[]> {
  if (packKey === 'sounds') return synthesizeSounds();
  return packKey === 'islands' ? writeModels() : rasterizeArt(packKey);
}

/** Returns the pack's ZIP file. The same sources give the same bytes. */
export async function buildPack(packKey: BundledPackKey): Promise<Uint8Array> {
  const details = {
    title: translateMessage(bundledPackMessages[packKey], 'en'),
    description: translateMessage(bundledPackMessages[`${packKey}.description`], 'en'),
    author: 'Glowsmith',
    license: 'CC0-1.0',
  };
  const preview = await readFile(
    new URL(`../../mobile/assets/packs/${packKey}.png`, import.meta.url),
  );
  return writeResourcePack(details, await generateFiles(packKey), preview);
}
