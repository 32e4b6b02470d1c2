import type { Camera, Object3D } from 'three';
import { DirectionalLight, Matrix4, PointLight, SpotLight, Vector3 } from 'three';

import { MATRIX_LENGTH } from '../../math/matrix4';
import type { ModelLight, ModelLightType } from './modelLights';

/** The strength of a scene's sun, which the suns of its models share with it. */
export const SUN_STRENGTH = 0.55;
/** Each light costs time in every lit fragment. Beyond these counts, those nearest to the camera shine. */
const MAX_MODEL_LIGHT_COUNTS = { directional: 2, point: 8, spot: 4 };

const LIGHT_CLASSES = { directional: DirectionalLight, point: PointLight, spot: SpotLight };

/** One copy of a model that has lights. */
export interface ModelLightSource {
  readonly lights: readonly ModelLight[];
  /** The world matrix of the copy. */
  readonly matrix: Matrix4;
  /** Writes the posed matrix of a node in the model's space. Returns false in the rest pose. */
  readPosedMatrix?(nodeName: string, target: Float64Array): boolean;
}

interface PlacedLight {
  light: ModelLight;
  position: Vector3;
  direction: Vector3;
  range: number;
  /** From the camera to the edge of the range. */
  cameraDistance: number;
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

/** Many copies of a model that was exported with a sun give one sun. */
function selectDistinctLights(placedLights: PlacedLight[]): PlacedLight[] {
  const seenLights = new Set<ModelLight>();
  return placedLights.filter(({ light }) => !seenLights.has(light) && seenLights.add(light));
}

/** Lights a scene with the lights of the models in it. They cast no shadows. */
export class ModelLighting {
  private readonly placedLightsBySource = new Map<ModelLightSource, PlacedLight[]>();
  private readonly pools: Record<ModelLightType, (DirectionalLight | PointLight | SpotLight)[]> = {
    directional: [],
    point: [],
    spot: [],
  };
  private isLit = false;

  constructor(private readonly scene: Object3D) {}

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
    for (const [source, placedLights] of this.placedLightsBySource)
      for (const placed of placedLights) placeLight(source, placed);

    const suns = this.selectLights('directional');
    const totalSunStrength = suns.reduce(
      (sum, { light }) => sum + light.strength,
      hasSun ? SUN_STRENGTH : 0,
    );
    const sunFactor = Math.min(1, SUN_STRENGTH / totalSunStrength);
    this.showLights('directional', suns, sunFactor);
    this.showLights('point', this.selectLights('point'), 1);
    this.showLights('spot', this.selectLights('spot'), 1);
    return sunFactor;
  }

  private selectLights(type: ModelLightType): PlacedLight[] {
    const candidates = [...this.placedLightsBySource.values()]
      .flat()
      .filter(({ light, range }) => light.type === type && (type === 'directional' || range > 0));
    const ranked =
      type === 'directional'
        ? selectDistinctLights(candidates)
        : candidates.sort((first, second) => first.cameraDistance - second.cameraDistance);
    return ranked.slice(0, MAX_MODEL_LIGHT_COUNTS[type]);
  }

  private showLights(type: ModelLightType, placedLights: PlacedLight[], factor: number): void {
    const pool = this.pools[type];
    for (const unusedLight of pool.splice(placedLights.length)) unusedLight.removeFromParent();
    placedLights.forEach(({ light, position, direction, range }, index) => {
      const sceneLight = (pool[index] ??= this.createLight(type));
      sceneLight.color.copy(light.color);
      sceneLight.intensity = light.strength * factor * Math.PI;
      sceneLight.position.copy(position);
      if ('target' in sceneLight) sceneLight.target.position.copy(direction);
      if ('distance' in sceneLight) Object.assign(sceneLight, light.cone, { distance: range });
    });
  }

  private createLight(type: ModelLightType): DirectionalLight | PointLight | SpotLight {
    const light = new LIGHT_CLASSES[type]();
    // It fades towards its range like a light element, and not with the square of the distance.
    if ('decay' in light) light.decay = 0;
    if ('target' in light) light.add(light.target);
    this.scene.add(light);
    return light;
  }
}
