import type { Steps } from '../../tasks/steps';
import { runAllSteps } from '../../tasks/steps';
import { encodeArrayItems } from './formatJson';

/** Ids are random and hexadecimal, so an array has at most 256 groups of similar size. */
const GROUP_PREFIX_LENGTH = 2;

interface RecordGroup {
  textsById: Map<string, string>;
  /** The joined texts as UTF-8, or null if one of them has changed. */
  bytes: Uint8Array | null;
}

function listSortedValues<Value>(valuesByKey: ReadonlyMap<string, Value>): Value[] {
  return [...valuesByKey.keys()].sort().map((key) => valuesByKey.get(key) as Value);
}

function encodeGroup(group: RecordGroup): Uint8Array {
  return (group.bytes ??= encodeArrayItems(listSortedValues(group.textsById)));
}

/**
 * The text of one array of a project file, with its records sorted by id. It is cached in groups
 * by id prefix, so that an edit formats one record and encodes one group.
 */
export class RecordArrayText {
  private readonly groupsByPrefix = new Map<string, RecordGroup>();
  private readonly outdatedIds: Set<string>;

  /** `formatRecord` returns null if the array no longer holds the record with `id`. */
  constructor(
    ids: readonly string[],
    private readonly formatRecord: (id: string) => string | null,
  ) {
    this.outdatedIds = new Set(ids);
  }

  markOutdated(id: string): void {
    this.outdatedIds.add(id);
  }

  /** Does in advance what `listEncodedRuns` would do. The steps can be abandoned, and records can change between them. */
  *prepareRuns(): Steps {
    yield* this.updateRecords();
    for (const group of this.groupsByPrefix.values()) {
      if (group.bytes) continue;
      encodeGroup(group);
      yield;
    }
  }

  /** Returns the array's content for `formatJson`. */
  listItemTexts(): string[] {
    return this.listCurrentGroups().flatMap(({ textsById }) => listSortedValues(textsById));
  }

  /** Returns the array's content for `encodeJson`. */
  listEncodedRuns(): Uint8Array[] {
    return this.listCurrentGroups().map(encodeGroup);
  }

  private listCurrentGroups(): RecordGroup[] {
    runAllSteps(this.updateRecords());
    return listSortedValues(this.groupsByPrefix);
  }

  private *updateRecords(): Steps {
    for (const id of this.outdatedIds) {
      this.updateRecord(id);
      this.outdatedIds.delete(id);
      yield;
    }
  }

  private updateRecord(id: string): void {
    const prefix = id.slice(0, GROUP_PREFIX_LENGTH);
    const textsById = this.groupsByPrefix.get(prefix)?.textsById ?? new Map<string, string>();
    const text = this.formatRecord(id);
    if (text === null) textsById.delete(id);
    else textsById.set(id, text);
    if (textsById.size === 0) this.groupsByPrefix.delete(prefix);
    else this.groupsByPrefix.set(prefix, { textsById, bytes: null });
  }
}
