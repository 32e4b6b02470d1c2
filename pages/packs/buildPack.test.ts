import { BUNDLED_PACK_KEYS } from '@glowsmith/engine/assets/packs/bundledPackKeys';
import { parsePackManifest } from '@glowsmith/engine/assets/packs/packManifest';
import { normalizeSound } from '@glowsmith/engine/assets/sounds/normalizeSound';
import { unzipSync } from 'fflate';

import { encodeWav, mixTones } from './audio/synthesizer';
import { buildPack } from './buildPack';

test.each(BUNDLED_PACK_KEYS)(
  'the %s pack holds its entries, a preview and the CC0 licence',
  async (packKey) => {
    const files = unzipSync(await buildPack(packKey));
    const { license, entries } = parsePackManifest(files['pack.json']);
    expect(license).toBe('CC0-1.0');
    expect(Object.keys(files)).toEqual([
      'pack.json',
      ...entries.map(({ path }) => path),
      'preview.png',
    ]);
  },
);

test.each(['puzzle', 'islands', 'sounds'])(
  'two builds of the %s pack have the same bytes',
  async (packKey) => {
    expect(Buffer.compare(await buildPack(packKey), await buildPack(packKey))).toBe(0);
  },
);

test('a synthesized sound lasts until its last tone ends', async () => {
  const samples = mixTones([
    { waveform: 'sine', frequency: 440, startSeconds: 0.5, durationSeconds: 1, volume: 1 },
  ]);
  expect((await normalizeSound(encodeWav(samples), 'WAV')).durationSeconds).toBeCloseTo(1.5);
});
