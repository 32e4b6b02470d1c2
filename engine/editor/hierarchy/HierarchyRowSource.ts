import type { ProjectStore } from '../../project/ProjectStore';
import type { HierarchyOptions, HierarchyRow } from './hierarchyRows';
import { listHierarchyRows } from './hierarchyRows';
import { updateHierarchyRows } from './updateHierarchyRows';

/** The rows of a hierarchy, as an external store. They keep their identity while none changes. */
export class HierarchyRowSource {
  private rows: HierarchyRow[] = [];
  /** The store's revision that `rows` shows. */
  private revision: number | null = null;

  constructor(
    private readonly store: ProjectStore,
    private readonly containerId: string,
    private readonly options: HierarchyOptions,
  ) {}

  /** Lists all rows again only after an edit that no subscription saw. */
  getRows = (): HierarchyRow[] => {
    if (this.revision !== this.store.revision)
      this.rows = listHierarchyRows(this.store, this.containerId, this.options);
    this.revision = this.store.revision;
    return this.rows;
  };

  subscribe = (listener: () => void): (() => void) =>
    this.store.subscribe((changes) => {
      const { store, containerId, options, rows } = this;
      if (this.revision === store.revision - 1) {
        this.rows = updateHierarchyRows(store, containerId, options, rows, changes);
        this.revision = store.revision;
      }
      listener();
    });
}
