import { AppError } from '@glowsmith/engine/errors/AppError';
import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import { useEffect, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';

import { useAssetFiles } from './useAssetFiles';

type Sound = AssetOfType<'sound'>;

export interface SoundPlayback {
  playingSound: Sound | null;
  positionSeconds: number;
  /** Stops `sound` if it is playing, and otherwise plays it in place of any other. */
  toggleSound(sound: Sound): void;
}

/** Playback stops when the component unmounts. */
export function useSoundPlayback(): SoundPlayback {
  const { audio } = useServices();
  const { getPath } = useAssetFiles();
  const { showError } = useToast();
  const [playingSound, setPlayingSound] = useState<Sound | null>(null);
  const [positionSeconds, setPositionSeconds] = useState(0);

  useEffect(() => {
    if (!playingSound) return;
    const playback = getPath(playingSound)
      .then((path) =>
        audio.playFile(path, (status) => {
          setPositionSeconds(status.positionSeconds);
          if (status.hasFinished) setPlayingSound(null);
        }),
      )
      .catch((cause: unknown) => {
        setPlayingSound(null);
        showError(
          cause instanceof AppError
            ? cause
            : new AppError('assets.unsupportedCodec', {}, { cause }),
        );
      });
    return () => void playback.then((sound) => sound?.stop());
  }, [audio, getPath, playingSound, showError]);

  return {
    playingSound,
    positionSeconds: playingSound ? positionSeconds : 0,
    toggleSound(sound) {
      setPositionSeconds(0);
      setPlayingSound(playingSound?.id === sound.id ? null : sound);
    },
  };
}
