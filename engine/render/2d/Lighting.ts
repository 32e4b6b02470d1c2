import type { ElementProps } from '../../catalog/elements/elementKinds';
import { parseColor } from '../../math/color';
import type { Matrix4 } from '../../math/matrix4';
import type { SceneRecord } from '../../project/records/scene';
import { MAX_LIGHT_COUNT } from './lightingShader';

const scratchColor = parseColor('#000000');

function writeColor(target: Float32Array, offset: number, color: string, intensity: number): void {
  const { r, g, b, a } = parseColor(color, scratchColor);
  target[offset] = r * a * intensity;
  target[offset + 1] = g * a * intensity;
  target[offset + 2] = b * a * intensity;
}

/** The uniforms of `LIGHTING_SHADER_SOURCE`. */
export class Lighting {
  readonly ambientColor = new Float32Array([1, 1, 1]);
  /** x, y and range of each light, in metres. */
  readonly lightCircles = new Float32Array(MAX_LIGHT_COUNT * 3);
  readonly lightColors = new Float32Array(MAX_LIGHT_COUNT * 3);
  lightCount = 0;

  /** Removes the point lights and sets the ambient light. */
  reset(environment: SceneRecord['environment']): void {
    writeColor(this.ambientColor, 0, environment.ambientColor, environment.ambientIntensity);
    this.lightCount = 0;
  }

  /** A light beyond `MAX_LIGHT_COUNT` is ignored, so add only those that reach the view. */
  addLight(props: ElementProps<'light'>, matrices: Matrix4, offset = 0): void {
    if (this.lightCount === MAX_LIGHT_COUNT) return;
    const start = 3 * this.lightCount++;
    this.lightCircles[start] = matrices[offset + 12];
    this.lightCircles[start + 1] = matrices[offset + 13];
    this.lightCircles[start + 2] = props.range;
    writeColor(this.lightColors, start, props.color, props.intensity);
  }
}
