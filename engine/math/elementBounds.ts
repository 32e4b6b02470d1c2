import type { ElementKind, ElementProps } from '../catalog/elements/elementKinds';
import type { Vector2, Vector3 } from '../project/primitives';
import type { ProjectReader } from '../project/ProjectReader';
import { findTileExtent } from '../project/tileExtent';
import type { Matrix4 } from './matrix4';
import { transformPoint } from './matrix4';
import { CAPSULE_RADIUS, TORUS_TUBE_RADIUS } from './primitiveGeometry';
import type { LineMeasurer } from './textMetrics';
import { estimateLineWidth, getSpriteFontStyle, measureText } from './textMetrics';

export interface Bounds {
  min: Vector3;
  max: Vector3;
}

/** What an element looks like: a record, or an element of a running game. */
export type ElementAppearance = {
  [Kind in ElementKind]: { kind: Kind; props: ElementProps<Kind> };
}[ElementKind];

function createCenteredBounds(halfX: number, halfY: number, halfZ: number): Bounds {
  return { min: { x: -halfX, y: -halfY, z: -halfZ }, max: { x: halfX, y: halfY, z: halfZ } };
}

/** Returns the size in metres. Text takes the size of its lines. */
export function getSpriteSize(
  reader: ProjectReader,
  props: ElementProps<'sprite'>,
  measureLine: LineMeasurer,
): Vector2 {
  if (props.appearance !== 'text') return props.size;
  const { x, y } = measureText(props.text, getSpriteFontStyle(reader, props), measureLine);
  return { x: x * props.fontSize, y: y * props.fontSize };
}

function getSpriteBounds({ pivot, flipX, flipY }: ElementProps<'sprite'>, size: Vector2): Bounds {
  // A flip mirrors the sprite about its pivot.
  const left = (flipX ? pivot.x - 1 : -pivot.x) * size.x;
  const bottom = (flipY ? pivot.y - 1 : -pivot.y) * size.y;
  return { min: { x: left, y: bottom, z: 0 }, max: { x: left + size.x, y: bottom + size.y, z: 0 } };
}

function getMeshBounds(reader: ProjectReader, props: ElementProps<'mesh'>): Bounds {
  if (props.source === 'model') {
    const model = reader.findRecord('asset', props.model);
    return model?.type === 'glb' ? model.bounds : createCenteredBounds(0.5, 0.5, 0.5);
  }
  if (props.primitive === 'plane') return createCenteredBounds(0.5, 0, 0.5);
  if (props.primitive === 'torus') return createCenteredBounds(0.5, TORUS_TUBE_RADIUS, 0.5);
  if (props.primitive === 'capsule')
    return createCenteredBounds(CAPSULE_RADIUS, 0.5, CAPSULE_RADIUS);
  return createCenteredBounds(0.5, 0.5, 0.5);
}

function getTilemapBounds({ chunks, cellSize }: ElementProps<'tilemap'>): Bounds {
  const extent = findTileExtent(chunks);
  if (!extent) return { min: { x: 0, y: 0, z: 0 }, max: { ...cellSize, z: 0 } };
  return {
    min: { x: extent.minColumn * cellSize.x, y: extent.minRow * cellSize.y, z: 0 },
    max: { x: (extent.maxColumn + 1) * cellSize.x, y: (extent.maxRow + 1) * cellSize.y, z: 0 },
  };
}

/**
 * Returns the box that an element covers in its own space. Sprites, tile maps and planes have no
 * thickness. An element that draws nothing of its own covers a cube of 1 m.
 */
export function getLocalBounds(
  reader: ProjectReader,
  element: ElementAppearance,
  measureLine: LineMeasurer = estimateLineWidth,
): Bounds {
  switch (element.kind) {
    case 'sprite':
      return getSpriteBounds(element.props, getSpriteSize(reader, element.props, measureLine));
    case 'mesh':
      return getMeshBounds(reader, element.props);
    case 'tilemap':
      return getTilemapBounds(element.props);
    default:
      return createCenteredBounds(0.5, 0.5, 0.5);
  }
}

/** Returns the axis-aligned box around `bounds` after `matrix` is applied. */
export function transformBounds(matrix: Matrix4, { min, max }: Bounds): Bounds {
  const center = transformPoint(matrix, {
    x: (min.x + max.x) / 2,
    y: (min.y + max.y) / 2,
    z: (min.z + max.z) / 2,
  });
  const [x, y, z] = [0, 1, 2].map(
    (row) =>
      (Math.abs(matrix[row]) * (max.x - min.x) +
        Math.abs(matrix[4 + row]) * (max.y - min.y) +
        Math.abs(matrix[8 + row]) * (max.z - min.z)) /
      2,
  );
  return {
    min: { x: center.x - x, y: center.y - y, z: center.z - z },
    max: { x: center.x + x, y: center.y + y, z: center.z + z },
  };
}
