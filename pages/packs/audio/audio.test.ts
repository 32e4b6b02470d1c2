import { describe, expect, test } from '@jest/globals';

import { renderSong, SONGS } from './music';
import { SOUND_EFFECTS } from './soundEffects';
import { mixTones } from './synthesizer';

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const getPeak = (values) => values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
const getRmsDecibels = (samples) => 10 * Math.log10(getMean(samples.map((value) => value ** 2)));

describe.each(Object.keys(SOUND_EFFECTS))('the effect %s', (name) => {
  const samples = mixTones(SOUND_EFFECTS[name]);

  test('starts and ends in silence', () => {
    expect(getPeak([samples[0], samples.at(-1)])).toBeLessThan(0.001);
  });

  test('is between -24 and -16 dBFS, as the others are', () => {
    expect(Math.abs(getRmsDecibels(samples) + 20)).toBeLessThan(4);
  });
});

test.each(Object.keys(SONGS))('the tune %s loops without a click', (name) => {
  const samples = renderSong(SONGS[name]);
  expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThan(0.02);
});
