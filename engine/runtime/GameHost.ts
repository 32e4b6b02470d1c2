import type { AudioChannel } from '../catalog/gameplay/soundFunctions';
import type { SourceLocation } from '../compiler/programInterface';
import type { ErrorCode } from '../errors/AppError';
import type { MessageParameters } from '../i18n/messages';
import type { JsonObject } from '../project/primitives';
import type { Entity } from './world/Entity';

export interface LogEntry {
  level: 'info' | 'warning' | 'error';
  message: string;
  /** Set if the engine wrote the entry. Show the translation of the code instead of `message`. */
  code?: ErrorCode;
  parameters?: MessageParameters;
  location?: SourceLocation;
}

export interface TriangleMesh {
  positions: Float32Array;
  indices: Uint32Array;
}

/** What a game needs from the page or program that runs it. Every call is synchronous. */
export interface GameHost {
  log(entry: LogEntry): void;
  /** Sounds overlap. `volume` is from 0 to 1, and `pitch` multiplies the playback rate. */
  playSound(assetId: string, volume: number, pitch: number): void;
  stopSounds(): void;
  /** Loops, and replaces any other music. */
  playMusic(assetId: string, volume: number): void;
  stopMusic(): void;
  setVolume(channel: AudioChannel, volume: number): void;
  vibrate(seconds: number): void;
  /** Called once. */
  loadSavedData(): JsonObject;
  storeSavedData(data: JsonObject): void;
  /** Returns a model in its rest pose, or null if it is not available. */
  getModelTriangles(assetId: string): TriangleMesh | null;
  /** Writes the matrix of a posed node, in the element's space. Returns whether the node exists. */
  getModelNodeMatrix?(entity: Entity, nodeName: string, target: Float64Array): boolean;
}
