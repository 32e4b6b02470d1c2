import type { Camera, Object3D } from 'three';
import { Matrix4, Vector3 } from 'three';

import { MATRIX_LENGTH } from '../../math/matrix4';
import type { PlacedLight } from './ModelLightPool';
import { ModelLightPool } from './ModelLightPool';
import type { ModelLight, ModelLightType } from './modelLights';

/** The strength of a scene's sun, which the suns of its models share with it. */
export const SUN_STRENGTH = 0.55;

/** One copy of a model that has lights. */
export interface ModelLightSource {
  readonly lights: readonly ModelLight[];
  /** The world matrix of the copy. */
  readonly matrix: Matrix4;
  /** Writes the posed matrix of a node in the model's space. Returns false in the rest pose. */
  readPosedMatrix?(nodeName: string, target: Float64Array): boolean;
}

const posedElements = new Float64Array(MATRIX_LENGTH);
const worldMatrix = new Matrix4();
const cameraPosition = new Vector3();

function placeLight(source: ModelLightSource, placed: PlacedLight): void {
  const { light, position, direction } = placed;
  if (source.readPosedMatrix?.(light.nodeName, posedElements)) worldMatrix.fromArray(posedElements);
  else worldMatrix.copy(light.matrix);
  worldMatrix.premultiply(source.matrix);
  position.setFromMatrixPosition(worldMatrix);
  direction.setFromMatrixColumn(worldMatrix, 2).negate().normalize();
  placed.range = light.range * source.matrix.getMaxScaleOnAxis();
  placed.cameraDistance = position.distanceTo(cameraPosition) - placed.range;
}

/** Lights a scene with the lights of the models in it. They cast no shadows. */
export class ModelLighting {
  private readonly placedLightsBySource = new Map<ModelLightSource, PlacedLight[]>();
  private readonly pools: Record<ModelLightType, ModelLightPool>;
  private isLit = false;

  constructor(scene: Object3D) {
    this.pools = {
      directional: new ModelLightPool(scene, 'directional'),
      point: new ModelLightPool(scene, 'point'),
      spot: new ModelLightPool(scene, 'spot'),
    };
  }

  addSource(source: ModelLightSource): void {
    this.placedLightsBySource.set(
      source,
      source.lights.map((light) => ({
        light,
        position: new Vector3(),
        direction: new Vector3(),
        range: 0,
        cameraDistance: 0,
      })),
    );
  }

  removeSource(source: ModelLightSource): void {
    this.placedLightsBySource.delete(source);
  }

  /**
   * Call it before each frame. All suns together are no brighter than a scene's own, so this returns
   * the factor by which that one must be dimmed.
   */
  placeLights(camera: Camera, hasSun: boolean): number {
    if (!this.isLit && this.placedLightsBySource.size === 0) return 1;
    this.isLit = this.placedLightsBySource.size > 0;
    cameraPosition.setFromMatrixPosition(camera.matrixWorld);
    this.placedLightsBySource.forEach(this.placeSource);

    const { directional, point, spot } = this.pools;
    const totalSunStrength = directional.sumStrengths() + (hasSun ? SUN_STRENGTH : 0);
    const sunFactor = Math.min(1, SUN_STRENGTH / totalSunStrength);
    directional.showSelection(sunFactor);
    point.showSelection(1);
    spot.showSelection(1);
    return sunFactor;
  }

  private readonly placeSource = (placedLights: PlacedLight[], source: ModelLightSource): void => {
    for (let index = 0; index < placedLights.length; index += 1) {
      const placed = placedLights[index];
      placeLight(source, placed);
      this.pools[placed.light.type].addCandidate(placed);
    }
  };
}
