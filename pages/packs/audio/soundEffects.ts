import type { Tone } from './synthesizer';
import { getNoteFrequency } from './synthesizer';

function createGlide(
  waveform: Tone['waveform'],
  frequency: number,
  endFrequency: number,
  durationSeconds: number,
  volume = 0.5,
): Tone {
  return { waveform, frequency, endFrequency, durationSeconds, volume };
}

function createArpeggio(waveform: Tone['waveform'], notes: number[], stepSeconds: number): Tone[] {
  return notes.map((note, index) => ({
    waveform,
    frequency: getNoteFrequency(note),
    startSeconds: index * stepSeconds,
    durationSeconds: stepSeconds * (index === notes.length - 1 ? 5 : 2),
    volume: 0.3,
  }));
}

export const SOUND_EFFECTS: Record<string, Tone[]> = {
  click: [createGlide('sine', 900, 600, 0.06)],
  jump: [createGlide('square', 260, 720, 0.18, 0.25)],
  flap: [createGlide('noise', 1500, 5000, 0.12, 0.15), createGlide('sine', 320, 620, 0.12, 0.4)],
  spring: [createGlide('triangle', 150, 950, 0.35)],
  coin: createArpeggio('square', [83, 88], 0.06),
  powerup: createArpeggio('triangle', [72, 76, 79, 84, 88], 0.06),
  pop: [createGlide('sine', 620, 110, 0.16, 0.38)],
  hurt: [createGlide('square', 380, 90, 0.3, 0.35), createGlide('noise', 3000, 600, 0.15, 0.25)],
  laser: [createGlide('square', 1300, 320, 0.12, 0.2)],
  launch: [createGlide('noise', 800, 6000, 0.3, 0.25), createGlide('triangle', 180, 480, 0.2)],
  crack: [createGlide('noise', 5000, 700, 0.18, 0.3), createGlide('triangle', 210, 90, 0.1, 0.25)],
  explosion: [createGlide('noise', 2200, 120, 0.6, 0.35), createGlide('sine', 110, 35, 0.45, 0.3)],
  win: createArpeggio('square', [67, 72, 76, 79, 76, 79, 84], 0.11),
  lose: createArpeggio('triangle', [67, 63, 60, 55], 0.19),
};
