import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayback } from '../AudioPlayback';
import { convertPathToUri } from './fileUris';

const STATUS_INTERVAL_MILLISECONDS = 100;

export const deviceAudio: AudioPlayback = {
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

    const subscription = player.addListener(
      'playbackStatusUpdate',
      ({ currentTime, duration, didJustFinish }) => {
        onStatus?.({
          positionSeconds: currentTime,
          durationSeconds: duration,
          hasFinished: didJustFinish,
        });
        if (didJustFinish) stop();
      },
    );
    player.play();
    return { stop };
  },
};
