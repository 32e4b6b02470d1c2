import type { Camera, DirectionalLight, PointLight, SpotLight } from 'three';
import { Quaternion, Vector3 } from 'three';

const DIRECTIONAL_MAP_SIZE = 2048;
const LOCAL_MAP_SIZE = 512;
const MIN_SHADOW_RADIUS = 16;
const MAX_SHADOW_RADIUS = 128;
const SHADOW_INTENSITY = 0.9;

const LIGHT_AXIS = new Vector3(0, 0, 1);
const focus = new Vector3();
const forward = new Vector3();
const rotation = new Quaternion();

export function configureShadow(light: DirectionalLight | PointLight | SpotLight): void {
  light.shadow.mapSize.setScalar(
    'isDirectionalLight' in light ? DIRECTIONAL_MAP_SIZE : LOCAL_MAP_SIZE,
  );
  light.shadow.intensity = SHADOW_INTENSITY;
  light.shadow.normalBias = 0.03;
  light.shadow.radius = 2;
  light.shadow.camera.near = 0.1;
}

/**
 * Aims a directional light from `directionToLight`, a unit vector, and centres its shadow map on
 * the ground that `camera` looks at. The light's target must be in the scene.
 */
export function fitDirectionalLight(
  light: DirectionalLight,
  directionToLight: Vector3,
  camera: Camera,
): void {
  focus.setFromMatrixPosition(camera.matrixWorld);
  forward.setFromMatrixColumn(camera.matrixWorld, 2).negate();
  const groundDistance = Math.abs(focus.y) / Math.max(0.35, -forward.y);
  // The radius changes in steps and the centre by whole texels, so that shadow edges do not crawl.
  const radius = Math.min(
    MAX_SHADOW_RADIUS,
    MIN_SHADOW_RADIUS *
      1.5 ** Math.max(0, Math.ceil(Math.log(groundDistance / MIN_SHADOW_RADIUS) / Math.log(1.5))),
  );
  const texelSize = (2 * radius) / DIRECTIONAL_MAP_SIZE;
  focus.addScaledVector(forward, Math.max(groundDistance, radius * 0.7));
  rotation.setFromUnitVectors(directionToLight, LIGHT_AXIS);
  focus.applyQuaternion(rotation).divideScalar(texelSize).round().multiplyScalar(texelSize);
  focus.applyQuaternion(rotation.invert());

  light.target.position.copy(focus);
  light.position.copy(focus).addScaledVector(directionToLight, 3 * radius);
  const shadowCamera = light.shadow.camera;
  shadowCamera.up.set(0, 1, 0).applyQuaternion(rotation);
  if (shadowCamera.right === radius) return;
  shadowCamera.left = shadowCamera.bottom = -radius;
  shadowCamera.right = shadowCamera.top = radius;
  shadowCamera.far = 6 * radius;
  shadowCamera.updateProjectionMatrix();
  light.shadow.normalBias = 2 * texelSize;
}
