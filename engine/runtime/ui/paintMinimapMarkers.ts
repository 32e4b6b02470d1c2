import type { Vector3 } from '../../project/primitives';
import type { MarkerKind, MarkerPainter } from '../../ui/WidgetNode';
import type { TileRectangle } from '../physics/tileRectangles';
import { mergeSolidTiles } from '../physics/tileRectangles';
import { copyVector, createVector, setVector } from '../vectorMath';
import type { Entity, EntityOfKind } from '../world/Entity';

const center = createVector();
const firstCorner = createVector();
const secondCorner = createVector();
const rectanglesByChunks = new WeakMap<object, TileRectangle[]>();

/** Paints the box between the two corners, which are in the space of `entity`. A 3D world is seen from above. */
function paintCorners(
  kind: MarkerKind,
  entity: Entity,
  range: number,
  paintMarker: MarkerPainter,
): void {
  entity.convertPointToWorld(firstCorner);
  entity.convertPointToWorld(secondCorner);
  const is2d = entity.world.dimension === '2d';
  const firstY = is2d ? firstCorner.y : firstCorner.z;
  const secondY = is2d ? secondCorner.y : secondCorner.z;
  const x = (firstCorner.x + secondCorner.x) / 2 - center.x;
  const y = ((firstY + secondY) / 2 - (is2d ? center.y : center.z)) * (is2d ? -1 : 1);
  const scale = 1 / (2 * range);
  paintMarker(
    kind,
    x * scale,
    y * scale,
    Math.abs(secondCorner.x - firstCorner.x) * scale,
    Math.abs(secondY - firstY) * scale,
  );
}

function paintTiles(
  tilemap: EntityOfKind<'tilemap'>,
  range: number,
  paintMarker: MarkerPainter,
): void {
  const { chunks, cellSize } = tilemap.props;
  const rectangles = rectanglesByChunks.get(chunks) ?? mergeSolidTiles(tilemap.props);
  rectanglesByChunks.set(chunks, rectangles);
  for (let index = 0; index < rectangles.length; index += 1) {
    const { startColumn, endColumn, startRow, endRow } = rectangles[index];
    setVector(firstCorner, startColumn * cellSize.x, startRow * cellSize.y, 0);
    setVector(secondCorner, endColumn * cellSize.x, endRow * cellSize.y, 0);
    paintCorners('terrain', tilemap, range, paintMarker);
  }
}

function paintTagged(
  { world, props }: EntityOfKind<'ui'>,
  tag: string,
  kind: MarkerKind,
  paintMarker: MarkerPainter,
): void {
  for (let node = world.tags.getFirstNode(tag); node; node = node.next) {
    const entity = node.item;
    if (!entity.isShown) continue;
    if (kind === 'terrain' && entity.is('tilemap')) {
      paintTiles(entity, props.mapRange, paintMarker);
      continue;
    }
    const { min, max } = entity.getBounds();
    copyVector(firstCorner, min);
    copyVector(secondCorner, max);
    paintCorners(kind, entity, props.mapRange, paintMarker);
  }
}

function readMapCenter({ world }: Entity, target: Entity | null): Vector3 {
  const { worldMatrix } = world.camera.view;
  return target
    ? target.getPosition(center)
    : setVector(center, worldMatrix[12], worldMatrix[13], worldMatrix[14]);
}

/** Paints the tagged elements around a minimap's target. `mapRange` spans half of the map's width. */
export function paintMinimapMarkers(minimap: EntityOfKind<'ui'>, paintMarker: MarkerPainter): void {
  const { props } = minimap;
  const target = minimap.scope.findEntity(props.mapTarget);
  readMapCenter(minimap, target);
  paintTagged(minimap, props.terrainTag, 'terrain', paintMarker);
  paintTagged(minimap, props.goalTag, 'goal', paintMarker);
  paintTagged(minimap, props.dangerTag, 'danger', paintMarker);
  paintMarker('target', 0, 0, 0, 0);
}
