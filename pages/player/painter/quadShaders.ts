import { TRIANGLE_FLAG } from '@glowsmith/engine/render/2d/DrawList';
import { LIGHTING_SHADER_SOURCE } from '@glowsmith/engine/render/2d/lightingShader';

/** WebGL 2 guarantees 16 texture units. Each one costs a branch in the fragment shader. */
export const TEXTURE_UNIT_COUNT = 8;

const VERTEX_SHADER = `#version 300 es
layout(location = 0) in vec2 origin;
layout(location = 1) in vec4 edges;
layout(location = 2) in vec4 uvRange;
layout(location = 3) in vec4 color;
layout(location = 4) in int flags;
uniform mat3x2 projection;
out vec2 worldPosition;
out vec2 uv;
flat out vec4 tint;
flat out int textureIndex;

void main() {
  vec2 corner = vec2(gl_VertexID & 1, gl_VertexID >> 1);
  if (flags >= ${TRIANGLE_FLAG} && gl_VertexID == 3) corner.x = 0.0;
  worldPosition = origin + edges.xy * corner.x + edges.zw * corner.y;
  uv = mix(uvRange.xy, uvRange.zw, corner);
  tint = vec4(color.rgb * color.a, color.a);
  textureIndex = flags & ${TRIANGLE_FLAG - 1};
  gl_Position = vec4(projection * vec3(worldPosition, 1.0), 0.0, 1.0);
}`;

// GLSL ES indexes samplers by constants only.
const SAMPLE_BRANCHES = Array.from(
  { length: TEXTURE_UNIT_COUNT },
  (_, index) => `if (textureIndex == ${index}) texel = texture(textures[${index}], uv);`,
).join('\n  else ');

// Colours are premultiplied, so an alpha of 0 adds.
const FRAGMENT_SHADER = `#version 300 es
precision highp float;
uniform sampler2D textures[${TEXTURE_UNIT_COUNT}];
uniform bool isLit;
uniform bool isAdditive;
in vec2 worldPosition;
in vec2 uv;
flat in vec4 tint;
flat in int textureIndex;
out vec4 pixel;
${LIGHTING_SHADER_SOURCE}
void main() {
  vec4 texel = vec4(0.0);
  ${SAMPLE_BRANCHES}
  pixel = texel * tint;
  if (isLit) pixel.rgb = min(pixel.rgb * getLight(worldPosition), pixel.a);
  if (isAdditive) pixel.a = 0.0;
}`;

export function createQuadProgram(gl: WebGL2RenderingContext): WebGLProgram {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const) {
    const shader = gl.createShader(type)!;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS))
    throw new Error(`The quad program did not link: ${gl.getProgramInfoLog(program)}`);
  return program;
}
