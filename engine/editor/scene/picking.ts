import { listAncestors } from '../../project/elementTree';
import type { Dimension, Vector2, Vector3 } from '../../project/primitives';
import { getBoundsCenter } from '../geometry/boxes';
import { getRayPoint } from '../geometry/rays';
import type { ScreenRectangle } from '../geometry/screenPoints';
import { containsPoint, getScreenDistance } from '../geometry/screenPoints';
import { createFrustumTest } from '../viewport/createFrustumTest';
import type { Projection } from '../viewport/Projection';
import type { ModelRaycaster } from './raycastSurface';
import { raycastSurface } from './raycastSurface';
import type { SceneEntry, SceneIndex } from './SceneIndex';
import { compareDrawOrder } from './SceneIndex';

export interface PickingContext {
  index: SceneIndex;
  projection: Projection;
  dimension: Dimension;
  raycastModel?: ModelRaycaster;
}

export interface SceneHit {
  entry: SceneEntry;
  position: Vector3;
  /** For an icon or a small element, the distance in dp from its centre to the touch. */
  centerDistance: number | null;
}

/** In dp. An element that appears narrower than this is touchable as if it had this size. */
const MIN_TARGET_SIZE = 36;

function growToTargetSize({ left, top, right, bottom }: ScreenRectangle): ScreenRectangle {
  const paddingX = Math.max(0, MIN_TARGET_SIZE - (right - left)) / 2;
  const paddingY = Math.max(0, MIN_TARGET_SIZE - (bottom - top)) / 2;
  return {
    left: left - paddingX,
    top: top - paddingY,
    right: right + paddingX,
    bottom: bottom + paddingY,
  };
}

function findHit(
  { projection, raycastModel }: PickingContext,
  entry: SceneEntry,
  point: Vector2,
): SceneHit | null {
  const center = getBoundsCenter(entry.worldBounds);
  const rectangle = projection.projectBounds(entry.worldBounds);
  const isSmall =
    Math.min(rectangle.right - rectangle.left, rectangle.bottom - rectangle.top) < MIN_TARGET_SIZE;
  if (isSmall && projection.isInFront(center)) {
    const centerDistance = getScreenDistance(projection.projectPoint(center), point);
    return containsPoint(growToTargetSize(rectangle), point)
      ? { entry, position: center, centerDistance }
      : null;
  }
  const ray = projection.getRay(point);
  const distance = raycastSurface(entry, ray, raycastModel);
  return distance === null
    ? null
    : { entry, position: getRayPoint(ray, distance), centerDistance: null };
}

/** Lists the visible, unlocked elements at `point`, from the front to the back. */
export function listHits(context: PickingContext, point: Vector2): SceneHit[] {
  const { index, projection, dimension } = context;
  const intersects = createFrustumTest(
    projection,
    growToTargetSize({ left: point.x, right: point.x, top: point.y, bottom: point.y }),
  );
  const findHits = (entries: SceneEntry[]): SceneHit[] =>
    entries.flatMap((entry) => (!entry.isLocked && findHit(context, entry, point)) || []);
  const surfaceHits = findHits(index.querySurfaces(intersects)).sort(
    (first, second) =>
      (dimension === '3d'
        ? projection.getDepth(first.position) - projection.getDepth(second.position)
        : 0) || compareDrawOrder(second.entry, first.entry),
  );
  const hits = [...findHits(index.queryIcons(intersects)), ...surfaceHits];
  // Enlarged targets overlap their neighbours, so the nearest one of those in front wins.
  const firstLargeIndex = hits.findIndex(({ centerDistance }) => centerDistance === null);
  const smallHits = hits.splice(0, firstLargeIndex < 0 ? hits.length : firstLargeIndex);
  return [
    ...smallHits.sort(
      (first, second) => (first.centerDistance ?? 0) - (second.centerDistance ?? 0),
    ),
    ...hits,
  ];
}

/** Returns the id that a touch on `entry` selects first: that of the outermost prefab instance around it, or its own. */
export function getSelectionTargetId({ reader }: SceneIndex, { id, element }: SceneEntry): string {
  if (element.templateElementId === null) return id;
  // The root of a prefab that is being edited is never the target, even if it is an instance itself.
  const instanceRoots = listAncestors(reader, element).filter(
    (ancestor) =>
      ancestor.prefabId !== null &&
      (ancestor.parentId !== null || reader.findRecord('scene', ancestor.containerId)),
  );
  return instanceRoots.at(-1)?.id ?? id;
}

/** Lists the visible, unlocked elements that lie wholly inside `rectangle`. */
export function listEnclosedIds(
  { index, projection }: PickingContext,
  rectangle: ScreenRectangle,
): string[] {
  const intersects = createFrustumTest(projection, rectangle);
  const entries = [...index.querySurfaces(intersects), ...index.queryIcons(intersects)].filter(
    ({ isLocked, worldBounds }) => {
      const { left, top, right, bottom } = projection.projectBounds(worldBounds);
      return (
        !isLocked &&
        containsPoint(rectangle, { x: left, y: top }) &&
        containsPoint(rectangle, { x: right, y: bottom })
      );
    },
  );
  return [
    ...new Set(entries.sort(compareDrawOrder).map((entry) => getSelectionTargetId(index, entry))),
  ];
}
