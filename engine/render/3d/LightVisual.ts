import type { Camera, Object3D } from 'three';
import { DirectionalLight, PointLight, SpotLight, Vector3 } from 'three';

import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { Matrix4 } from '../../math/matrix4';
import type { ElementVisual, VisibleElementOfKind } from './ElementVisual';
import { setHexColor } from './setHexColor';
import { configureShadow, fitDirectionalLight } from './shadows';

const LIGHT_CLASSES = { directional: DirectionalLight, point: PointLight, spot: SpotLight };

/** At intensity 1, a surface that faces the light shows its own colour. The light fades out towards its range. */
export class LightVisual implements ElementVisual<VisibleElementOfKind<'light'>> {
  readonly kind = 'light';
  castsShadow = false;
  light: DirectionalLight | PointLight | SpotLight | null = null;
  private readonly position = new Vector3();
  private readonly backward = new Vector3();

  constructor(private readonly parent: Object3D) {}

  setAppearance({ props }: VisibleElementOfKind<'light'>): boolean {
    const LightClass = LIGHT_CLASSES[props.lightType];
    if (!(this.light instanceof LightClass)) {
      this.dispose();
      this.light = new LightClass();
      configureShadow(this.light);
      this.parent.add(this.light);
      if ('target' in this.light) this.parent.add(this.light.target);
    }
    const { light } = this;
    light.intensity = setHexColor(light.color, props.color) * props.intensity * Math.PI;
    this.castsShadow = props.castsShadow;
    if (light instanceof DirectionalLight) return true;
    light.distance = props.range;
    light.decay = 0;
    if (light instanceof SpotLight) {
      light.angle = (props.coneAngle * RADIANS_PER_DEGREE) / 2;
      light.penumbra = props.softness;
    }
    return true;
  }

  setMatrix(matrices: Matrix4, offset: number): void {
    this.position.fromArray(matrices, offset + 12);
    this.backward.fromArray(matrices, offset + 8).normalize();
  }

  /** Call it before each frame. */
  placeLight(camera: Camera): void {
    const { light } = this;
    if (light instanceof DirectionalLight) fitDirectionalLight(light, this.backward, camera);
    else light?.position.copy(this.position);
    if (light instanceof SpotLight) light.target.position.subVectors(this.position, this.backward);
  }

  dispose(): void {
    if (this.light && 'target' in this.light) this.light.target.removeFromParent();
    this.light?.removeFromParent().dispose();
  }
}
