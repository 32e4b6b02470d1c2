import type { ProjectStore } from '@glowsmith/engine/project/ProjectStore';
import type { AnyRecord } from '@glowsmith/engine/project/records/recordTypes';

export const GUIDE_STEPS = [
  {
    key: 'addElement',
    icon: 'plus',
    isCompletedBy: (record: AnyRecord) => record.recordType === 'element',
  },
  {
    key: 'addBehavior',
    icon: 'wand-sparkles',
    isCompletedBy: (record: AnyRecord) =>
      record.recordType === 'element' && record.behaviors.length > 0,
  },
  {
    key: 'addLogic',
    icon: 'puzzle',
    isCompletedBy: ({ recordType }: AnyRecord) =>
      recordType === 'eventBlock' || recordType === 'script',
  },
  { key: 'play', icon: 'play', isCompletedBy: () => false },
] as const;

/** The first incomplete step of the guide, as an external store. An edit costs in proportion to its changes. */
export class GuideProgress {
  /** For each step, the number of records that complete it. */
  private readonly recordCounts = GUIDE_STEPS.map(() => 0);
  /** The store's revision that `recordCounts` describes. */
  private revision: number | null = null;

  constructor(private readonly store: ProjectStore) {}

  /** Counts all records again only after an edit that no subscription saw. */
  getStepIndex = (): number => {
    if (this.revision !== this.store.revision) {
      this.recordCounts.fill(0);
      for (const record of this.store.listAllRecords()) this.countRecord(record, 1);
      this.revision = this.store.revision;
    }
    return this.recordCounts.indexOf(0);
  };

  subscribe = (listener: () => void): (() => void) =>
    this.store.subscribe((changes) => {
      if (this.revision === this.store.revision - 1) {
        for (const { before, after } of changes) {
          if (before) this.countRecord(before, -1);
          if (after) this.countRecord(after, 1);
        }
        this.revision = this.store.revision;
      }
      listener();
    });

  private countRecord(record: AnyRecord, difference: 1 | -1): void {
    GUIDE_STEPS.forEach(({ isCompletedBy }, index) => {
      if (isCompletedBy(record)) this.recordCounts[index] += difference;
    });
  }
}
