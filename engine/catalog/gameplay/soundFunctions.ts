import { defineFunctionGroup } from './functionGroups';

const SOUND = { name: 'sound', type: 'sound' } as const;
const VOLUME = { name: 'volume', type: 'number', default: 1 } as const;
const OPTIONAL_VOLUME = { ...VOLUME, isOptional: true } as const;

export const AUDIO_CHANNELS = ['master', 'music', 'effects'] as const;
export type AudioChannel = (typeof AUDIO_CHANNELS)[number];

export const soundFunctions = defineFunctionGroup({
  category: 'sound',
  className: 'Audio',
  icon: 'volume-2',
  functions: {
    playSound: {
      memberName: 'play',
      parameters: [
        SOUND,
        OPTIONAL_VOLUME,
        { name: 'pitch', type: 'number', default: 1, isOptional: true },
      ],
    },
    stopSounds: { icon: 'volume-x' },
    playMusic: { parameters: [SOUND, OPTIONAL_VOLUME], icon: 'audio-lines' },
    stopMusic: { icon: 'volume-x' },
    setVolume: {
      parameters: [
        { name: 'channel', type: 'option', options: AUDIO_CHANNELS, default: 'master' },
        VOLUME,
      ],
    },
  },
});
