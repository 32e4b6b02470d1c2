export const MAX_LIGHT_COUNT = 16;

/**
 * The one lighting formula of 2D scenes, valid as GLSL ES and as SkSL. A lit pixel's colour is
 * multiplied by `getLight` at its world position. The uniforms are the fields of `Lighting`.
 */
export const LIGHTING_SHADER_SOURCE = `
uniform vec3 ambientColor;
uniform float lightCount;
uniform vec3 lightCircles[${MAX_LIGHT_COUNT}];
uniform vec3 lightColors[${MAX_LIGHT_COUNT}];

vec3 getLight(vec2 position) {
  vec3 light = ambientColor;
  for (int index = 0; index < ${MAX_LIGHT_COUNT}; index++) {
    if (float(index) >= lightCount) break;
    float reach = distance(position, lightCircles[index].xy) / lightCircles[index].z;
    float falloff = max(0.0, 1.0 - reach * reach);
    light += lightColors[index] * falloff * falloff;
  }
  return light;
}
`;
