import { normalizeSound } from '../../assets/sounds/normalizeSound';
import { localToolEncoder } from '../localToolEncoder';
import { SOUND_PRESETS, soundDocumentSchema } from './soundDocument';
import { generateSound, mutateSound, renderSound, soundTool, synthesizeSound } from './soundTool';

function createSound(parameters) {
  const { initialDocument } = soundTool;
  return {
    ...initialDocument,
    parameters: {
      ...initialDocument.parameters,
      p_env_sustain: 0.1,
      p_env_decay: 0.1,
      ...parameters,
    },
  };
}

test.each(SOUND_PRESETS)('the preset %s gives a valid document', (preset) => {
  expect(soundDocumentSchema.safeParse(generateSound(preset)).error).toBeUndefined();
});

test('the saved WAV has the recorded duration', async () => {
  const { bytes, fields } = await soundTool.createOutput(createSound({}), localToolEncoder);
  expect((await normalizeSound(bytes, 'WAV')).durationSeconds).toBeCloseTo(
    fields.durationSeconds,
    4,
  );
});

test('the duration is the sum of the stages of the envelope', () => {
  // A stage of value v lasts 100,000 v² samples.
  const sound = createSound({ p_env_attack: 0.1, p_env_sustain: 0.2, p_env_decay: 0.3 });
  expect(synthesizeSound(sound).durationSeconds).toBeCloseTo((1000 + 4000 + 9000) / 44100, 3);
});

test('a pitch below the frequency limit still sounds', () => {
  expect(
    synthesizeSound(createSound({ p_base_freq: 0.2, p_freq_limit: 0.5 })).durationSeconds,
  ).toBeCloseTo(2000 / 44100, 3);
});

test('a sustain of 0 gives a finite waveform', () => {
  expect(synthesizeSound(createSound({ p_env_sustain: 0 })).peaks.every(Number.isFinite)).toBe(
    true,
  );
});

test('the noise that was heard is the noise that is saved', async () => {
  const sound = { ...createSound({}), waveShape: 'noise' };
  const heardSound = await renderSound(sound, localToolEncoder);
  expect((await soundTool.createOutput(sound, localToolEncoder)).bytes).toEqual(heardSound.bytes);
});

test('a mutation changes parameters by at most 0.05', () => {
  const { parameters } = soundTool.initialDocument;
  const differences = Object.entries(mutateSound(soundTool.initialDocument).parameters).map(
    ([name, value]) => Math.abs(value - parameters[name]),
  );
  expect(Math.max(...differences)).toBeGreaterThan(0);
  expect(Math.max(...differences)).toBeLessThan(0.051);
});
