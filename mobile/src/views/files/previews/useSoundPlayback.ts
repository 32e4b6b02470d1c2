import { AppError } from '@glowsmith/engine/errors/AppError';
import { getExtension } from '@glowsmith/engine/files/paths';
import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import { useEffect, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useWorkerTasks } from '~/services/worker/workerTasks';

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
  const { cache, getPath, readBytes } = useAssetFiles();
  const runWorkerTask = useWorkerTasks();
  const { showError } = useToast();
  const [playingSound, setPlayingSound] = useState<Sound | null>(null);
  const [positionSeconds, setPositionSeconds] = useState(0);

  useEffect(() => {
    if (!playingSound) return;
    const needsConversion = !audio.canPlayOgg && getExtension(playingSound.path) === 'ogg';
    const playablePath = needsConversion
      ? cache.ensureFile(`${playingSound.contentHash}.wav`, async () =>
          runWorkerTask('convertSoundToWav', { bytes: await readBytes(playingSound) }),
        )
      : getPath(playingSound);
    const playback = playablePath
      .then((path) =>
        audio.playFile(path, (status) => {
          setPositionSeconds(status.positionSeconds);
          if (status.hasFinished) setPlayingSound(null);
          if (status.error) showError(status.error);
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
  }, [audio, cache, getPath, playingSound, readBytes, runWorkerTask, showError]);

  return {
    playingSound,
    positionSeconds: playingSound ? positionSeconds : 0,
    toggleSound(sound) {
      setPositionSeconds(0);
      setPlayingSound(playingSound?.id === sound.id ? null : sound);
    },
  };
}
