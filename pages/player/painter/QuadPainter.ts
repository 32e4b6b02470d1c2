import type { DrawBatch, DrawList } from '@glowsmith/engine/render/2d/DrawList';
import { INSTANCE_LENGTH } from '@glowsmith/engine/render/2d/DrawList';
import type { Lighting } from '@glowsmith/engine/render/2d/Lighting';
import { EDGE_TEXTURE } from '@glowsmith/engine/render/2d/textureSources';

import { createQuadProgram, TEXTURE_UNIT_COUNT } from './quadShaders';
import type { BitmapFinder } from './TextureCache';
import { TextureCache } from './TextureCache';

const STRIDE = INSTANCE_LENGTH * 4;
const ATTRIBUTE_COUNT = 5;
const UNIFORM_NAMES = [
  'projection',
  'textures',
  'isLit',
  'isAdditive',
  'ambientColor',
  'lightCount',
  'lightCircles',
  'lightColors',
] as const;

/** Paints draw lists with WebGL 2: one instanced call for each batch. */
export class QuadPainter {
  readonly textures: TextureCache;
  private readonly program: WebGLProgram;
  private readonly uniforms: Record<(typeof UNIFORM_NAMES)[number], WebGLUniformLocation | null>;
  private readonly vertexArray: WebGLVertexArrayObject;
  private readonly buffer: WebGLBuffer;

  constructor(
    private readonly gl: WebGL2RenderingContext,
    findBitmap: BitmapFinder,
  ) {
    this.textures = new TextureCache(gl, findBitmap);
    this.program = createQuadProgram(gl);
    this.uniforms = Object.fromEntries(
      UNIFORM_NAMES.map((name) => [name, gl.getUniformLocation(this.program, name)]),
    ) as typeof this.uniforms;
    this.buffer = gl.createBuffer();
    this.vertexArray = gl.createVertexArray();
    gl.useProgram(this.program);
    gl.uniform1iv(
      this.uniforms.textures,
      Array.from({ length: TEXTURE_UNIT_COUNT }, (_, unit) => unit),
    );
    gl.bindVertexArray(this.vertexArray);
    for (let location = 0; location < ATTRIBUTE_COUNT; location += 1) {
      gl.enableVertexAttribArray(location);
      gl.vertexAttribDivisor(location, 1);
    }
    gl.bindVertexArray(null);
  }

  /** `projection` is a column-major 3x2 matrix to clip space. Without `lighting`, nothing is lit. */
  paintList(list: DrawList, projection: Float32Array, lighting?: Lighting): void {
    const { gl, uniforms } = this;
    if (list.instanceCount === 0) return;
    gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
    gl.disable(gl.DEPTH_TEST);
    gl.disable(gl.CULL_FACE);
    gl.enable(gl.BLEND);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    gl.useProgram(this.program);
    gl.bindVertexArray(this.vertexArray);
    gl.bindBuffer(gl.ARRAY_BUFFER, this.buffer);
    gl.bufferData(
      gl.ARRAY_BUFFER,
      list.floats,
      gl.STREAM_DRAW,
      0,
      list.instanceCount * INSTANCE_LENGTH,
    );
    gl.uniformMatrix3x2fv(uniforms.projection, false, projection);
    if (lighting) {
      gl.uniform3fv(uniforms.ambientColor, lighting.ambientColor);
      gl.uniform1f(uniforms.lightCount, lighting.lightCount);
      gl.uniform3fv(uniforms.lightCircles, lighting.lightCircles);
      gl.uniform3fv(uniforms.lightColors, lighting.lightColors);
    }
    // A shadow map that three.js left on an unused unit would make the draw call invalid.
    for (let unit = list.batches[0].textureCount; unit < TEXTURE_UNIT_COUNT; unit += 1) {
      gl.activeTexture(gl.TEXTURE0 + unit);
      this.textures.bindTexture(EDGE_TEXTURE);
    }
    for (let index = 0; index < list.batchCount; index += 1)
      this.paintBatch(list.batches[index], !!lighting);
    gl.bindVertexArray(null);
  }

  private paintBatch(batch: DrawBatch, hasLighting: boolean): void {
    const { gl } = this;
    for (let unit = 0; unit < batch.textureCount; unit += 1) {
      gl.activeTexture(gl.TEXTURE0 + unit);
      this.textures.bindTexture(batch.textures[unit]);
    }
    gl.uniform1i(this.uniforms.isLit, Number(hasLighting && batch.isLit));
    gl.uniform1i(this.uniforms.isAdditive, Number(batch.isAdditive));
    // WebGL 2 has no base instance, so the attributes point at the batch's first one.
    const offset = batch.start * STRIDE;
    gl.vertexAttribPointer(0, 2, gl.FLOAT, false, STRIDE, offset);
    gl.vertexAttribPointer(1, 4, gl.FLOAT, false, STRIDE, offset + 8);
    gl.vertexAttribPointer(2, 4, gl.FLOAT, false, STRIDE, offset + 24);
    gl.vertexAttribPointer(3, 4, gl.UNSIGNED_BYTE, true, STRIDE, offset + 40);
    gl.vertexAttribIPointer(4, 1, gl.INT, STRIDE, offset + 44);
    gl.drawArraysInstanced(gl.TRIANGLE_STRIP, 0, 4, batch.count);
  }
}
