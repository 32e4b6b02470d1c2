import type { Object3D, Vector3 } from 'three';
import { DirectionalLight, PointLight, SpotLight } from 'three';

import type { ModelLight, ModelLightType } from './modelLights';

/** Each light costs time in every lit fragment. Beyond these counts, those nearest to the camera shine. */
const MAX_LIGHT_COUNTS = { directional: 2, point: 8, spot: 4 };
const LIGHT_CLASSES = { directional: DirectionalLight, point: PointLight, spot: SpotLight };

type SceneLight = DirectionalLight | PointLight | SpotLight;

/** A light of one copy of a model, in world space. */
export interface PlacedLight {
  light: ModelLight;
  position: Vector3;
  direction: Vector3;
  range: number;
  /** From the camera to the edge of the range. */
  cameraDistance: number;
}

/** Selects, in each frame, the model lights of one type that shine, and shows them with reused three.js lights. */
export class ModelLightPool {
  private readonly sceneLights: SceneLight[] = [];
  /** Only the first `selectedCount` are current. */
  private readonly selection: PlacedLight[] = [];
  private selectedCount = 0;

  constructor(
    private readonly scene: Object3D,
    private readonly type: ModelLightType,
  ) {}

  addCandidate(placed: PlacedLight): void {
    const { selection } = this;
    const maxCount = MAX_LIGHT_COUNTS[this.type];
    const rank =
      this.type === 'directional'
        ? this.rankDirectionalLight(placed)
        : this.rankLightByDistance(placed);
    if (rank < 0 || rank >= maxCount) return;
    this.selectedCount = Math.min(this.selectedCount + 1, maxCount);
    for (let index = this.selectedCount - 1; index > rank; index -= 1)
      selection[index] = selection[index - 1];
    selection[rank] = placed;
  }

  sumStrengths(): number {
    let sum = 0;
    for (let index = 0; index < this.selectedCount; index += 1)
      sum += this.selection[index].light.strength;
    return sum;
  }

  /** Shows the selected lights, with their strengths multiplied by `factor`, and empties the selection. */
  showSelection(factor: number): void {
    const { sceneLights, selectedCount } = this;
    while (sceneLights.length > selectedCount) sceneLights.pop()!.removeFromParent();
    for (let index = 0; index < selectedCount; index += 1) {
      const { light, position, direction, range } = this.selection[index];
      const sceneLight = (sceneLights[index] ??= this.createLight());
      sceneLight.color.copy(light.color);
      sceneLight.intensity = light.strength * factor * Math.PI;
      sceneLight.position.copy(position);
      if ('target' in sceneLight) sceneLight.target.position.copy(direction);
      if ('distance' in sceneLight) sceneLight.distance = range;
      if (light.cone && sceneLight instanceof SpotLight) {
        sceneLight.angle = light.cone.angle;
        sceneLight.penumbra = light.cone.penumbra;
      }
    }
    this.selectedCount = 0;
  }

  /** Returns -1 for another copy of a selected sun: many copies of a model that has a sun give one. */
  private rankDirectionalLight({ light }: PlacedLight): number {
    for (let index = 0; index < this.selectedCount; index += 1)
      if (this.selection[index].light === light) return -1;
    return this.selectedCount;
  }

  /** Returns the index in the selection by distance, or -1 for a light without a range. */
  private rankLightByDistance({ range, cameraDistance }: PlacedLight): number {
    let rank = this.selectedCount;
    while (rank > 0 && cameraDistance < this.selection[rank - 1].cameraDistance) rank -= 1;
    return range > 0 ? rank : -1;
  }

  private createLight(): SceneLight {
    const light = new LIGHT_CLASSES[this.type]();
    // It fades towards its range like a light element, and not with the square of the distance.
    if ('decay' in light) light.decay = 0;
    if ('target' in light) light.add(light.target);
    this.scene.add(light);
    return light;
  }
}
