import type { Color, Matrix4, Object3D } from 'three';
import { DirectionalLight, PointLight, SpotLight } from 'three';

export type ModelLightType = 'directional' | 'point' | 'spot';

/** A light of a GLB, in the units of a light element. It shines along its node's -z. */
export interface ModelLight {
  type: ModelLightType;
  nodeName: string;
  /** In the model's space and rest pose. */
  matrix: Matrix4;
  color: Color;
  /** At 1, a surface that faces the light shows its own colour. */
  strength: number;
  /** In the model's space. A directional light ignores it. */
  range: number;
  /** The half angle of a spot light's cone in radians, and the share of it that fades. */
  cone: { angle: number; penumbra: number } | null;
}

type PunctualLight = DirectionalLight | PointLight | SpotLight;

/** Blender multiplies its watts by this to export lux and candela. Other exporters write display values. */
const LUMENS_PER_WATT = 683;
/** A file with a higher intensity is taken to be in lux and candela. */
const MAX_DISPLAY_INTENSITY = 200;
/** There is no tone mapping, so a stronger light would clip the colours that it falls on. */
const MAX_STRENGTH = 0.6;
/** A light without a range ends where the inverse-square law leaves this strength. */
const CUTOFF_STRENGTH = 0.1;

function isPunctualLight(object: Object3D): object is PunctualLight {
  return (
    object instanceof DirectionalLight ||
    object instanceof PointLight ||
    object instanceof SpotLight
  );
}

function convertLight(light: PunctualLight, exposure: number): ModelLight {
  const strengthAtOneMeter = (light.intensity * exposure) / Math.PI;
  const isDirectional = light instanceof DirectionalLight;
  const isSpot = light instanceof SpotLight;
  return {
    type: isDirectional ? 'directional' : isSpot ? 'spot' : 'point',
    nodeName: light.name,
    matrix: light.matrixWorld.clone(),
    color: light.color,
    strength: Math.min(strengthAtOneMeter, MAX_STRENGTH),
    range: isDirectional ? 0 : light.distance || Math.sqrt(strengthAtOneMeter / CUTOFF_STRENGTH),
    cone: isSpot ? { angle: light.angle, penumbra: light.penumbra } : null,
  };
}

/**
 * Returns the lights below `root`, whose world matrices must be up to date, and switches their nodes
 * off: `ModelLighting` decides which lights of which copies shine.
 */
export function extractModelLights(root: Object3D): ModelLight[] {
  const lights = root.getObjectsByProperty('isLight', true).filter(isPunctualLight);
  for (const light of lights) light.layers.disableAll();
  const isPhotometric = lights.some(({ intensity }) => intensity > MAX_DISPLAY_INTENSITY);
  return lights
    .filter(({ intensity }) => intensity > 0)
    .map((light) => convertLight(light, isPhotometric ? 1 / LUMENS_PER_WATT : 1));
}
