import { getGridSpacing } from '@glowsmith/engine/editor/overlay/gridShapes';
import { snapValue } from '@glowsmith/engine/editor/gizmos/snapping';
import type { EditorState } from '@glowsmith/engine/editor/editorState';
import { BufferGeometry, Float32BufferAttribute, LineBasicMaterial, LineSegments } from 'three';

/** In cells. The lines fade out towards this distance from the centre. */
const RADIUS = 24;
/** In cells. The grid lies just below a floor at height 0, which would otherwise flicker. */
const DEPTH_OFFSET = 0.01;

function createGridGeometry(): BufferGeometry {
  const positions: number[] = [];
  const colors: number[] = [];
  function addVertex(x: number, z: number): void {
    positions.push(x, 0, z);
    colors.push(1, 1, 1, Math.max(0, 1 - Math.hypot(x, z) / RADIUS));
  }
  for (let line = -RADIUS; line <= RADIUS; line += 1) {
    for (let cell = -RADIUS; cell < RADIUS; cell += 4) {
      for (const along of [cell, cell + 4]) addVertex(line, along);
      for (const along of [cell, cell + 4]) addVertex(along, line);
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 4));
}

/** The grid of a perspective view. It follows the camera, and is part of the scene so that elements hide it. */
export class GroundGrid extends LineSegments<BufferGeometry, LineBasicMaterial> {
  constructor() {
    super(
      createGridGeometry(),
      new LineBasicMaterial({
        vertexColors: true,
        transparent: true,
        opacity: 0.25,
        depthWrite: false,
        fog: false,
      }),
    );
  }

  update({ camera, gridStep, showsGrid }: EditorState, color: string): void {
    const { target, pixelsPerMeter, isOrthographic } = camera;
    this.visible = showsGrid && !isOrthographic;
    const spacing = getGridSpacing(gridStep, pixelsPerMeter * 0.7);
    this.scale.setScalar(spacing);
    this.position.set(
      snapValue(target.x, spacing),
      -DEPTH_OFFSET * spacing,
      snapValue(target.z, spacing),
    );
    this.material.color.set(color);
    this.updateMatrixWorld();
  }

  override dispose(): void {
    this.geometry.dispose();
    this.material.dispose();
  }
}
