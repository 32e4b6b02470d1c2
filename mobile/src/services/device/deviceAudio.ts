import { AppError } from '@glowsmith/engine/errors/AppError';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioPlayback } from '../AudioPlayback';
import { convertPathToUri } from './fileUris';

const STATUS_INTERVAL_MILLISECONDS = 100;

export const deviceAudio: AudioPlayback = {
  canPlayOgg: Platform.OS === 'android',
  async playFile(path, onStatus) {
    // The user asked for this sound, so the ring switch does not silence it.
    await setAudioModeAsync({ playsInSilentMode: true });
    const player = createAudioPlayer(
      { uri: convertPathToUri(path) },
      { updateInterval: STATUS_INTERVAL_MILLISECONDS },
    );
    let isReleased = false;

    function stop(): void {
      if (isReleased) return;
      isReleased = true;
      subscription.remove();
      // `remove` only unregisters the player, and `release` frees it.
      player.pause();
      player.remove();
      player.release();
    }

    // Both platforms report a file that they cannot decode only through this event.
    const subscription = player.addListener(
      'playbackStatusUpdate',
      ({ currentTime, duration, didJustFinish, error }) => {
        const hasFinished = didJustFinish || !!error;
        onStatus?.({
          positionSeconds: currentTime,
          durationSeconds: duration,
          hasFinished,
          ...(error && { error: new AppError('assets.unsupportedCodec', {}, { cause: error }) }),
        });
        if (hasFinished) stop();
      },
    );
    player.play();
    return { stop };
  },
};
