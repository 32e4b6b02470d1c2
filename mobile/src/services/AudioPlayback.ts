import type { AppError } from '@glowsmith/engine/errors/AppError';

export interface PlaybackStatus {
  positionSeconds: number;
  durationSeconds: number;
  hasFinished: boolean;
  /** Set if playback finished because it failed. */
  error?: AppError;
}

export interface PlayingSound {
  /** Stops playback and releases the player. Calling it again has no effect. */
  stop(): void;
}

export interface AudioPlayback {
  canPlayOgg: boolean;
  /** Plays a file once. iOS picks the decoder by the extension of `path`. */
  playFile(path: string, onStatus?: (status: PlaybackStatus) => void): Promise<PlayingSound>;
}
