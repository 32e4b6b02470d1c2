import type { ProjectStore } from '../../project/ProjectStore';
import type { Steps } from '../../tasks/steps';
import { runInSlices } from '../../tasks/steps';
import type { HierarchyOptions, HierarchyRow } from './hierarchyRows';
import { listHierarchyRows, listHierarchyRowsInSteps } from './hierarchyRows';
import { updateHierarchyRows } from './updateHierarchyRows';

/** The rows of a hierarchy, as an external store. They keep their identity while none changes. */
export class HierarchyRowSource {
  private rows: HierarchyRow[] = [];
  /** The store's revision that `rows` shows. */
  private revision: number | null = null;
  /** The argument of the latest `setOptions`. It differs from `options` while its rows are listed. */
  private requestedOptions: HierarchyOptions;
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly store: ProjectStore,
    readonly containerId: string,
    private options: HierarchyOptions,
  ) {
    this.requestedOptions = options;
  }

  /** Lists all rows again only after an edit that no subscription saw. */
  getRows = (): HierarchyRow[] => {
    if (this.revision !== this.store.revision)
      this.rows = listHierarchyRows(this.store, this.containerId, this.options);
    this.revision = this.store.revision;
    return this.rows;
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    const unsubscribeFromStore = this.store.subscribe((changes) => {
      const { store, containerId, options, rows } = this;
      if (this.revision === store.revision - 1) {
        this.rows = updateHierarchyRows(store, containerId, options, rows, changes);
        this.revision = store.revision;
      }
      listener();
    });
    return () => {
      this.listeners.delete(listener);
      unsubscribeFromStore();
    };
  };

  /**
   * Lists the rows for `options` in slices. The previous rows stay until then, and a later call
   * cancels this one. A small hierarchy has its new rows when the call returns.
   */
  async setOptions(options: HierarchyOptions): Promise<void> {
    if (options === this.requestedOptions) return;
    this.requestedOptions = options;
    await runInSlices(this.applyOptions(options));
  }

  private *applyOptions(options: HierarchyOptions): Steps {
    const { store, containerId } = this;
    const { revision } = store;
    const steps = listHierarchyRowsInSteps(store, containerId, options);
    let step = steps.next();
    for (; !step.done; step = steps.next()) {
      yield;
      if (options !== this.requestedOptions) return;
      // An edit has outdated the rows that are listed so far.
      if (revision !== store.revision) return yield* this.applyOptions(options);
    }
    this.options = options;
    this.rows = step.value;
    this.revision = revision;
    for (const listener of [...this.listeners]) listener();
  }
}
