import type { JsonValue } from '../project/primitives';
import type { GameHost } from './GameHost';
import type { GameLog } from './GameLog';
import { MAX_SAVED_DATA_LENGTH } from './limits';
import { memoize } from './memoize';

/** Separates the creator's names from the keys that behaviors derive from ids. */
type SavedDataSection = 'value' | 'variable' | 'highScore' | 'collected' | 'checkpoint';

function memoizeKeys(section: SavedDataSection): (name: string) => string {
  return memoize((name: string) => `${section}:${name}`);
}

const KEY_GETTERS: Record<SavedDataSection, (name: string) => string> = {
  value: memoizeKeys('value'),
  variable: memoizeKeys('variable'),
  highScore: memoizeKeys('highScore'),
  collected: memoizeKeys('collected'),
  checkpoint: memoizeKeys('checkpoint'),
};

/** Data that outlasts a run. Changes reach the host at most once a frame. */
export class SavedData {
  private readonly values: Map<string, JsonValue>;
  private hasChanges = false;

  constructor(
    private readonly host: GameHost,
    private readonly log: GameLog,
  ) {
    this.values = new Map(Object.entries(host.loadSavedData()));
  }

  getValue(section: SavedDataSection, name: string): JsonValue | undefined {
    return this.values.get(KEY_GETTERS[section](name));
  }

  setValue(section: SavedDataSection, name: string, value: JsonValue): void {
    if (this.getValue(section, name) === value) return;
    this.values.set(KEY_GETTERS[section](name), value);
    this.hasChanges = true;
  }

  clear(): void {
    this.values.clear();
    this.hasChanges = true;
  }

  flush(): void {
    if (!this.hasChanges) return;
    this.hasChanges = false;
    const data = Object.fromEntries(this.values);
    if (JSON.stringify(data).length <= MAX_SAVED_DATA_LENGTH) this.host.storeSavedData(data);
    else this.log.warn('runtime.savedDataLimit', { max: MAX_SAVED_DATA_LENGTH });
  }
}
