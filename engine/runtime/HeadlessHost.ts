import type { JsonObject } from '../project/primitives';
import type { GameHost, LogEntry, TriangleMesh } from './GameHost';

/** A host without a display or sound. It keeps the log and the saved data in memory. */
export class HeadlessHost implements GameHost {
  readonly logEntries: LogEntry[] = [];
  savedData: JsonObject = {};

  constructor(private readonly trianglesByAssetId: ReadonlyMap<string, TriangleMesh> = new Map()) {}

  log(entry: LogEntry): void {
    this.logEntries.push(entry);
  }

  loadSavedData(): JsonObject {
    return this.savedData;
  }

  storeSavedData(data: JsonObject): void {
    this.savedData = data;
  }

  getModelTriangles(assetId: string): TriangleMesh | null {
    return this.trianglesByAssetId.get(assetId) ?? null;
  }

  playSound(): void {}
  stopSounds(): void {}
  playMusic(): void {}
  stopMusic(): void {}
  setVolume(): void {}
  vibrate(): void {}
}
