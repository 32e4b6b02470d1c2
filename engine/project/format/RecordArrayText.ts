import type { Steps } from '../../tasks/steps';
import { runAllSteps } from '../../tasks/steps';
import { joinArrayItems } from './formatJson';

/** Ids are random and hexadecimal, so an array has at most 256 groups of similar size. */
const GROUP_PREFIX_LENGTH = 2;

interface RecordGroup {
  textsById: Map<string, string>;
  /** The joined texts, or null if one of them has changed. */
  text: string | null;
}

/**
 * The text of one array of a project file, with its records sorted by id. It is cached in groups
 * by id prefix, so that an edit formats one record and joins one group.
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

  /** Formats what is outdated. The steps can be abandoned, and records can change between them. */
  *updateTexts(): Steps {
    for (const id of this.outdatedIds) {
      this.updateRecord(id);
      this.outdatedIds.delete(id);
      yield;
    }
    for (const group of this.groupsByPrefix.values()) {
      if (group.text !== null) continue;
      const ids = [...group.textsById.keys()].sort();
      group.text = joinArrayItems(ids.map((id) => group.textsById.get(id) as string));
      yield;
    }
  }

  /** Returns the runs of items that make up the array, for `formatJson`. */
  listItemTexts(): string[] {
    runAllSteps(this.updateTexts());
    return [...this.groupsByPrefix.keys()]
      .sort()
      .map((prefix) => this.groupsByPrefix.get(prefix)?.text as string);
  }

  private updateRecord(id: string): void {
    const prefix = id.slice(0, GROUP_PREFIX_LENGTH);
    const textsById = this.groupsByPrefix.get(prefix)?.textsById ?? new Map<string, string>();
    const text = this.formatRecord(id);
    if (text === null) textsById.delete(id);
    else textsById.set(id, text);
    if (textsById.size === 0) this.groupsByPrefix.delete(prefix);
    else this.groupsByPrefix.set(prefix, { textsById, text: null });
  }
}
