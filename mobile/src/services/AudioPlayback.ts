export interface PlaybackStatus {
  positionSeconds: number;
  durationSeconds: number;
  hasFinished: boolean;
}

export interface PlayingSound {
  /** Stops playback and releases the player. Calling it again has no effect. */
  stop(): void;
}

export interface AudioPlayback {
  /** Plays a file once. iOS picks the decoder by the extension of `path`, and has none for Ogg. */
  playFile(path: string, onStatus?: (status: PlaybackStatus) => void): Promise<PlayingSound>;
}
