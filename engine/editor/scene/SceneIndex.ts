import isDeepEqual from 'fast-deep-equal';

import type { Bounds } from '../../math/elementBounds';
import { getLocalBounds, transformBounds } from '../../math/elementBounds';
import type { Matrix4 } from '../../math/matrix4';
import { composeTransform, multiplyMatrices } from '../../math/matrix4';
import type { LineMeasurer } from '../../math/textMetrics';
import type { ChangeSet, RecordChange } from '../../project/changeSet';
import { getChangedRecord } from '../../project/changeSet';
import { appendTreeKey, listAncestors } from '../../project/elementTree';
import type { Vector3 } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import { applyOverrides } from '../../project/records/elementOverrides';
import type { Steps } from '../../tasks/steps';
import type { PreviewPose } from '../canvasRequests';
import { LooseOctree } from '../geometry/LooseOctree';
import { ZERO_VECTOR } from '../geometry/vectors';
import { AssetUserIndex } from './AssetUserIndex';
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

/** Whether an asset only has another path, which changes no element's look. */
function isRenaming({ before, after }: RecordChange): boolean {
  return isDeepEqual(before && { ...before, path: '' }, after && { ...after, path: '' });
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
  /** Increases with each `applyChanges` and `setPose`. */
  revision = 0;
  private readonly entriesById = new Map<string, SceneEntry>();
  private readonly surfaceTree = new LooseOctree<string>();
  private readonly iconTree = new LooseOctree<string>();
  private readonly idsByKind = { camera: new Set<string>(), light: new Set<string>() };
  private readonly repeatingIds = new Set<string>();
  private readonly assetUsers: AssetUserIndex;
  private pose: PreviewPose | null = null;

  constructor(
    readonly reader: ProjectReader,
    readonly containerId: string,
    private readonly measureLine?: LineMeasurer,
    rootIds = reader.listChildIds(containerId),
  ) {
    this.assetUsers = new AssetUserIndex(reader);
    for (const id of rootIds) this.refreshEntry(id, true, new Set());
  }

  /** Returns an index that `addAllEntries` has yet to fill. */
  static createEmpty(
    reader: ProjectReader,
    containerId: string,
    measureLine?: LineMeasurer,
  ): SceneIndex {
    return new SceneIndex(reader, containerId, measureLine, []);
  }

  /** Takes one step for each element. `applyChanges` may be called between the steps. */
  *addAllEntries(): Steps {
    const pendingIds = [...this.reader.listChildIds(this.containerId)].reverse();
    const updatedIds = new Set<string>();
    for (let id = pendingIds.pop(); id !== undefined; id = pendingIds.pop()) {
      yield;
      this.updateEntry(id, updatedIds);
      for (const childId of [...this.reader.listChildIds(id)].reverse()) pendingIds.push(childId);
    }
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
    this.revision += 1;
    const updatedIds = new Set<string>();
    const assetIds: string[] = [];
    const elements: ElementRecord[] = [];
    for (const change of changes) {
      const record = getChangedRecord(change);
      if (record.recordType === 'asset' && !isRenaming(change)) assetIds.push(record.id);
      if (record.recordType !== 'element' || record.containerId !== this.containerId) continue;
      if (change.after) elements.push(record);
      else this.removeEntry(record.id, updatedIds);
    }
    for (const id of this.assetUsers.listUserIds(assetIds))
      elements.push(this.reader.getRecord('element', id));
    // A parent's entry must be current before its child's is computed.
    const idsByDepth: (string[] | undefined)[] = [];
    for (const element of elements)
      (idsByDepth[listAncestors(this.reader, element).length] ??= []).push(element.id);
    for (const ids of idsByDepth) {
      for (const id of ids ?? []) if (!updatedIds.has(id)) this.refreshEntry(id, false, updatedIds);
    }
    return updatedIds;
  }

  /** Returns the ids of the entries that were replaced. */
  setPose(pose: PreviewPose | null): Set<string> {
    const updatedIds = new Set<string>();
    const posedIds = [this.pose, pose].flatMap((item) => item?.elementId ?? []);
    this.pose = pose;
    this.revision += 1;
    for (const { id } of this.listEntries(posedIds)) this.refreshEntry(id, false, updatedIds);
    return updatedIds;
  }

  private removeEntry(id: string, updatedIds: Set<string>): void {
    const entry = this.entriesById.get(id);
    if (!entry) return;
    this.entriesById.delete(id);
    this.assetUsers.updateElement(id, entry.element, undefined);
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
      this.assetUsers.updateElement(id, previous?.element, entry.element);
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
      treeKey: appendTreeKey(parent?.treeKey ?? '', element),
    };
  }
}
