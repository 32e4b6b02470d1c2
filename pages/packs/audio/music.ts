import type { Tone } from './synthesizer';
import { getNoteFrequency, mixTones } from './synthesizer';

interface Song {
  beatsPerMinute: number;
  leadWaveform: Tone['waveform'];
  /** Each bar has a chord and eight eighth notes of melody, as MIDI note numbers. 0 is a rest. */
  bars: { chord: number[]; melody: number[] }[];
}

const STEPS_PER_BAR = 8;
const C_MAJOR = [60, 64, 67];
const D_MINOR = [62, 65, 69];
const E_MINOR = [52, 55, 59];
const F_MAJOR = [53, 57, 60];
const G_MAJOR = [55, 59, 62];
const A_MINOR = [57, 60, 64];

export const SONGS: Record<string, Song> = {
  'music-meadow': {
    beatsPerMinute: 132,
    leadWaveform: 'square',
    bars: [
      { chord: C_MAJOR, melody: [72, 0, 76, 79, 0, 76, 79, 0] },
      { chord: G_MAJOR, melody: [74, 0, 71, 74, 0, 79, 0, 0] },
      { chord: A_MINOR, melody: [76, 0, 72, 76, 0, 81, 79, 76] },
      { chord: F_MAJOR, melody: [77, 0, 76, 0, 74, 0, 0, 0] },
      { chord: C_MAJOR, melody: [72, 0, 76, 79, 0, 84, 0, 79] },
      { chord: F_MAJOR, melody: [81, 0, 77, 81, 0, 79, 77, 0] },
      { chord: G_MAJOR, melody: [79, 0, 74, 0, 77, 76, 74, 0] },
      { chord: C_MAJOR, melody: [72, 0, 0, 67, 72, 0, 0, 0] },
    ],
  },
  'music-space': {
    beatsPerMinute: 144,
    leadWaveform: 'square',
    bars: [
      { chord: A_MINOR, melody: [69, 0, 0, 76, 0, 0, 74, 72] },
      { chord: A_MINOR, melody: [76, 0, 69, 0, 72, 0, 76, 0] },
      { chord: F_MAJOR, melody: [77, 0, 0, 72, 0, 0, 69, 72] },
      { chord: G_MAJOR, melody: [74, 0, 71, 0, 67, 0, 0, 0] },
      { chord: A_MINOR, melody: [69, 0, 0, 76, 0, 0, 79, 81] },
      { chord: F_MAJOR, melody: [81, 0, 77, 0, 72, 0, 77, 0] },
      { chord: D_MINOR, melody: [77, 0, 0, 74, 0, 0, 72, 74] },
      { chord: E_MINOR, melody: [76, 0, 71, 0, 67, 0, 71, 0] },
    ],
  },
  'music-clouds': {
    beatsPerMinute: 112,
    leadWaveform: 'triangle',
    bars: [
      { chord: F_MAJOR, melody: [81, 0, 0, 79, 77, 0, 72, 0] },
      { chord: C_MAJOR, melody: [76, 0, 79, 0, 0, 0, 72, 74] },
      { chord: D_MINOR, melody: [77, 0, 0, 76, 74, 0, 81, 0] },
      { chord: A_MINOR, melody: [76, 0, 72, 0, 0, 0, 0, 0] },
      { chord: F_MAJOR, melody: [81, 0, 0, 84, 81, 0, 77, 0] },
      { chord: C_MAJOR, melody: [79, 0, 76, 0, 0, 0, 79, 0] },
      { chord: G_MAJOR, melody: [74, 0, 0, 76, 79, 0, 71, 0] },
      { chord: C_MAJOR, melody: [72, 0, 0, 0, 0, 0, 76, 79] },
    ],
  },
};

const KICK_DRUM: Tone = {
  waveform: 'sine',
  frequency: 130,
  endFrequency: 40,
  durationSeconds: 0.13,
  volume: 0.35,
};
const SNARE_DRUM: Tone = {
  waveform: 'noise',
  frequency: 5000,
  durationSeconds: 0.09,
  volume: 0.09,
};
const HI_HAT: Tone = { waveform: 'noise', frequency: 11000, durationSeconds: 0.03, volume: 0.04 };
const DRUM_PATTERN = [KICK_DRUM, HI_HAT, SNARE_DRUM, HI_HAT];

/** Arranges the melody over a broken chord, a bass and drums, as a seamless loop. */
export function renderSong({ beatsPerMinute, leadWaveform, bars }: Song): Float32Array {
  const stepSeconds = 30 / beatsPerMinute;
  const createNote = (
    waveform: Tone['waveform'],
    note: number,
    stepCount: number,
    volume: number,
  ): Tone => ({
    waveform,
    frequency: getNoteFrequency(note),
    durationSeconds: stepCount * stepSeconds,
    volume,
  });
  const tones = bars.flatMap(({ chord, melody }, barIndex) =>
    melody.flatMap((note, stepIndex) => {
      const stepTones = [
        DRUM_PATTERN[stepIndex % DRUM_PATTERN.length],
        createNote('sine', chord[stepIndex % chord.length], 2, 0.1),
      ];
      if (stepIndex % 2 === 0) stepTones.push(createNote('triangle', chord[0] - 12, 2, 0.26));
      if (note > 0) stepTones.push(createNote(leadWaveform, note, 2.5, 0.17));
      return stepTones.map((tone) => ({
        ...tone,
        startSeconds: (barIndex * STEPS_PER_BAR + stepIndex) * stepSeconds,
      }));
    }),
  );
  return mixTones(tones, bars.length * STEPS_PER_BAR * stepSeconds);
}
