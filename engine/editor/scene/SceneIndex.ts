import type { Bounds } from '../../math/elementBounds';
import { getLocalBounds, transformBounds } from '../../math/elementBounds';
import type { Matrix4 } from '../../math/matrix4';
import { composeTransform, multiplyMatrices } from '../../math/matrix4';
import type { LineMeasurer } from '../../math/textMetrics';
import type { ChangeSet } from '../../project/changeSet';
import { getChangedRecord } from '../../project/changeSet';
import { listAncestors } from '../../project/elementTree';
import type { Vector3 } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import { applyOverrides } from '../../project/records/elementOverrides';
import type { Steps } from '../../tasks/steps';
import type { PreviewPose } from '../canvasRequests';
import { LooseOctree } from '../geometry/LooseOctree';
import { ZERO_VECTOR } from '../geometry/vectors';
import { getRepeatAxes } from './parallaxCopies';

/** An element with what it inherits from its ancestors. An entry is replaced whenever any of it changes. */
export interface SceneEntry {
  id: string;
  /** The record, with the preview pose applied. */
  element: ElementRecord;
  worldMatrix: Matrix4;
  /** False for a light, camera, emitter or empty element, whose bounds are a point and which shows as an icon. */
  hasSurface: boolean;
  localBounds: Bounds;
  worldBounds: Bounds;
  isVisible: boolean;
  isLocked: boolean;
  /** Sorts as a string in tree order. */
  treeKey: string;
}

const POINT_BOUNDS: Bounds = { min: ZERO_VECTOR, max: ZERO_VECTOR };

/** Higher layers come later, and then tree order applies. */
export function compareDrawOrder(first: SceneEntry, second: SceneEntry): number {
  return first.element.layer - second.element.layer || (first.treeKey < second.treeKey ? -1 : 1);
}

export function getWorldPosition({ worldMatrix }: SceneEntry): Vector3 {
  return { x: worldMatrix[12], y: worldMatrix[13], z: worldMatrix[14] };
}

export function applyPose(
  element: ElementRecord,
  { transform, opacity, tint }: PreviewPose,
): ElementRecord {
  const props = Object.fromEntries(
    Object.entries({ opacity, tint }).filter(
      ([key, value]) => value !== undefined && key in element.props,
    ),
  );
  return { ...element, ...applyOverrides(element, { transform, props }) } as ElementRecord;
}

function affectsChildren(previous: SceneEntry | undefined, entry: SceneEntry): boolean {
  return (
    previous?.element.transform !== entry.element.transform ||
    previous.treeKey !== entry.treeKey ||
    previous.isVisible !== entry.isVisible ||
    previous.isLocked !== entry.isLocked
  );
}

/**
 * The world-space state of a scene or prefab, without its interface widgets. An update costs in
 * proportion to the elements that it affects.
 */
export class SceneIndex {
  private readonly entriesById = new Map<string, SceneEntry>();
  private readonly surfaceTree = new LooseOctree<string>();
  private readonly iconTree = new LooseOctree<string>();
  private readonly idsByKind = { camera: new Set<string>(), light: new Set<string>() };
  private readonly repeatingIds = new Set<string>();
  private pose: PreviewPose | null = null;

  constructor(
    readonly reader: ProjectReader,
    readonly containerId: string,
    private readonly measureLine?: LineMeasurer,
    rootIds = reader.listChildIds(containerId),
  ) {
    for (const id of rootIds) this.refreshEntry(id, true, new Set());
  }

  /** Like the constructor, with one step for each element. */
  static *createInSteps(
    reader: ProjectReader,
    containerId: string,
    measureLine?: LineMeasurer,
  ): Steps<SceneIndex> {
    const index = new SceneIndex(reader, containerId, measureLine, []);
    const pendingIds = [...reader.listChildIds(containerId)].reverse();
    for (let id = pendingIds.pop(); id !== undefined; id = pendingIds.pop()) {
      yield;
      index.updateEntry(id, new Set());
      for (const childId of [...reader.listChildIds(id)].reverse()) pendingIds.push(childId);
    }
    return index;
  }

  findEntry(id: string | null): SceneEntry | undefined {
    return id === null ? undefined : this.entriesById.get(id);
  }

  listAllIds(): string[] {
    return [...this.entriesById.keys()];
  }

  /** Skips the ids that have no entry. */
  listEntries(ids: readonly string[]): SceneEntry[] {
    return ids.flatMap((id) => this.entriesById.get(id) ?? []);
  }

  /** In tree order, hidden ones included. */
  listEntriesOfKind(kind: 'camera' | 'light'): SceneEntry[] {
    return this.listEntries([...this.idsByKind[kind]]).sort((first, second) =>
      first.treeKey < second.treeKey ? -1 : 1,
    );
  }

  /** Lists the sprites and tile maps that a parallax behavior repeats, hidden ones included. */
  listRepeatingEntries(): SceneEntry[] {
    return this.listEntries([...this.repeatingIds]);
  }

  /** Lists the visible sprites, meshes and tile maps whose world bounds pass `intersects`. */
  querySurfaces(intersects: (bounds: Bounds) => boolean): SceneEntry[] {
    return this.listEntries(this.surfaceTree.queryItems(intersects));
  }

  /** Like `querySurfaces`, for the other kinds. A group has no icon, because its children show it. */
  queryIcons(intersects: (bounds: Bounds) => boolean): SceneEntry[] {
    return this.listEntries(this.iconTree.queryItems(intersects)).filter(
      ({ id, element }) => element.kind !== 'empty' || !this.reader.hasChildren(id),
    );
  }

  /** Call it after the store has applied `changes`. Returns the ids of the entries that were added, replaced or removed. */
  applyChanges(changes: ChangeSet): Set<string> {
    const updatedIds = new Set<string>();
    const elements = this.listAssetUsers(changes);
    for (const change of changes) {
      const record = getChangedRecord(change);
      if (record.recordType !== 'element' || record.containerId !== this.containerId) continue;
      if (change.after) elements.push(record);
      else this.removeEntry(record.id, updatedIds);
    }
    // A parent's entry must be current before its child's is computed.
    const depths = new Map(
      elements.map((element) => [element.id, listAncestors(this.reader, element).length]),
    );
    for (const [id] of [...depths].sort((first, second) => first[1] - second[1])) {
      if (!updatedIds.has(id)) this.refreshEntry(id, false, updatedIds);
    }
    return updatedIds;
  }

  /** Returns the ids of the entries that were replaced. */
  setPose(pose: PreviewPose | null): Set<string> {
    const updatedIds = new Set<string>();
    const posedIds = [this.pose, pose].flatMap((item) => item?.elementId ?? []);
    this.pose = pose;
    for (const { id } of this.listEntries(posedIds)) this.refreshEntry(id, false, updatedIds);
    return updatedIds;
  }

  /** Lists the elements that show a changed asset, or a sheet whose image is one. */
  private listAssetUsers(changes: ChangeSet): ElementRecord[] {
    const assetIds = new Set<unknown>(
      changes
        .filter((change) => getChangedRecord(change).recordType === 'asset')
        .map(({ id }) => id),
    );
    if (assetIds.size === 0) return [];
    for (const asset of this.reader.listRecords('asset')) {
      if (asset.type === 'animation' && assetIds.has(asset.imageId)) assetIds.add(asset.id);
    }
    return this.reader
      .listInContainer('element', this.containerId)
      .filter(({ props }) => Object.values(props).some((value) => assetIds.has(value)));
  }

  private removeEntry(id: string, updatedIds: Set<string>): void {
    if (!this.entriesById.delete(id)) return;
    this.surfaceTree.removeItem(id);
    this.iconTree.removeItem(id);
    this.idsByKind.camera.delete(id);
    this.idsByKind.light.delete(id);
    this.repeatingIds.delete(id);
    updatedIds.add(id);
  }

  private refreshEntry(id: string, hasParentChanged: boolean, updatedIds: Set<string>): void {
    const areChildrenOutdated = this.updateEntry(id, updatedIds);
    if (!hasParentChanged && !areChildrenOutdated) return;
    for (const childId of this.reader.listChildIds(id))
      this.refreshEntry(childId, true, updatedIds);
  }

  /** Updates this entry alone, and returns whether that outdates the entries of its children. */
  private updateEntry(id: string, updatedIds: Set<string>): boolean {
    const record = this.reader.findRecord('element', id);
    // A pose can end while the store is still notifying its listeners of the element's removal.
    if (!record) return false;
    const parent = this.findEntry(record.parentId);
    const previous = this.entriesById.get(id);
    const isWidget = record.kind === 'ui' || (record.parentId !== null && !parent);
    const entry = isWidget ? null : this.createEntry(record, parent, previous);
    if (entry) {
      const tree = entry.hasSurface ? this.surfaceTree : this.iconTree;
      if (entry.isVisible) tree.setItem(id, entry.worldBounds);
      else tree.removeItem(id);
      if (record.kind === 'camera' || record.kind === 'light') this.idsByKind[record.kind].add(id);
      if (entry.hasSurface && getRepeatAxes(record) !== 'none') this.repeatingIds.add(id);
      else this.repeatingIds.delete(id);
      this.entriesById.set(id, entry);
      updatedIds.add(id);
    } else {
      this.removeEntry(id, updatedIds);
    }
    return !entry || affectsChildren(previous, entry);
  }

  private createEntry(
    record: ElementRecord,
    parent: SceneEntry | undefined,
    previous: SceneEntry | undefined,
  ): SceneEntry {
    const element = this.pose?.elementId === record.id ? applyPose(record, this.pose) : record;
    const localMatrix = composeTransform(element.transform);
    const worldMatrix = parent
      ? multiplyMatrices(parent.worldMatrix, localMatrix, localMatrix)
      : localMatrix;
    const hasSurface =
      element.kind === 'sprite' || element.kind === 'mesh' || element.kind === 'tilemap';
    // A tile map's bounds take long to compute, and depend on no other record.
    const reusedBounds =
      element.kind === 'tilemap' && previous?.element.props === element.props
        ? previous.localBounds
        : undefined;
    const localBounds =
      reusedBounds ??
      (hasSurface ? getLocalBounds(this.reader, element, this.measureLine) : POINT_BOUNDS);
    return {
      id: element.id,
      element,
      worldMatrix,
      hasSurface,
      localBounds,
      worldBounds: transformBounds(worldMatrix, localBounds),
      isVisible: element.visible && (parent?.isVisible ?? true),
      isLocked: element.locked || (parent?.isLocked ?? false),
      // A space sorts before every character of an order.
      treeKey: `${parent?.treeKey ?? ''}${element.order} ${element.id} `,
    };
  }
}
