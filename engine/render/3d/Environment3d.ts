import type { Camera, Scene, Texture } from 'three';
import { DirectionalLight, Fog, HemisphereLight, Vector3 } from 'three';

import type { SceneRecord } from '../../project/records/scene';
import { createGradientTexture, getBackgroundColors } from '../background';
import { applySampling } from './AssetCache3d';
import { createRgbaTexture } from './loadModel';
import { ModelLighting, SUN_STRENGTH } from './ModelLighting';
import { setHexColor } from './setHexColor';
import { configureShadow, fitDirectionalLight } from './shadows';

const DIRECTION_TO_SUN = new Vector3(0.4, 0.82, 0.41).normalize();
// With this and the sun at their defaults, a surface that faces up shows its own colour.
const AMBIENT_STRENGTH = 0.55;
/** The ambient light from below, relative to that from above. */
const GROUND_BOUNCE = 0.45;

/** A scene's background, ambient light, sun and fog, and the lights that its models bring. */
export class Environment3d {
  hasShadows = true;
  readonly modelLighting: ModelLighting;
  private readonly ambientLight = new HemisphereLight();
  private readonly sun = new DirectionalLight(0xfffaf0);
  private background: Texture | null = null;

  constructor(private readonly scene: Scene) {
    this.modelLighting = new ModelLighting(scene);
    configureShadow(this.sun);
    scene.add(this.ambientLight, this.sun, this.sun.target);
  }

  applyScene(sceneRecord: SceneRecord): void {
    const { environment } = sceneRecord;
    const { ambientLight, scene } = this;
    ambientLight.intensity =
      setHexColor(ambientLight.color, environment.ambientColor) *
      environment.ambientIntensity *
      AMBIENT_STRENGTH *
      Math.PI;
    ambientLight.groundColor.copy(ambientLight.color).multiplyScalar(GROUND_BOUNCE);
    this.sun.visible = environment.hasSun;
    this.sun.castShadow = this.hasShadows = environment.hasShadows;

    const { min, max } = environment.fogRange;
    scene.fog = environment.hasFog ? new Fog(0, min, Math.max(max, min + 0.01)) : null;
    if (scene.fog) setHexColor(scene.fog.color, environment.fogColor);

    // three.js puts the first row of a background at the bottom.
    const [topColor, bottomColor] = getBackgroundColors(sceneRecord);
    const gradient = createGradientTexture(bottomColor, topColor);
    this.background?.dispose();
    scene.background = this.background = applySampling(createRgbaTexture(gradient.image), gradient);
  }

  /** Call it before each frame. */
  placeLights(camera: Camera): void {
    const sunFactor = this.modelLighting.placeLights(camera, this.sun.visible);
    this.sun.intensity = sunFactor * SUN_STRENGTH * Math.PI;
    fitDirectionalLight(this.sun, DIRECTION_TO_SUN, camera);
  }

  dispose(): void {
    this.background?.dispose();
    this.sun.dispose();
  }
}
