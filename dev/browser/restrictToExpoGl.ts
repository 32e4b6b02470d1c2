import type { GlContext } from '~/services/GlView';

/** The methods that expo-gl declares with UNIMPL_NATIVE_METHOD. */
const UNIMPLEMENTED_METHOD_NAMES = [
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'renderbufferStorageMultisample',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'fenceSync',
  'isSync',
  'deleteSync',
  'clientWaitSync',
  'waitSync',
  'getSyncParameter',
  'getActiveUniformBlockParameter',
  'compressedTexImage2D',
  'compressedTexSubImage2D',
  'getTexParameter',
  'compressedTexImage3D',
  'compressedTexSubImage3D',
];

/** Makes `context` fail, or misbehave, wherever expo-gl does on a phone. */
export function restrictToExpoGl(context: WebGL2RenderingContext): GlContext {
  const bufferSubData = context.bufferSubData.bind(context);
  const pixelStorei = context.pixelStorei.bind(context);
  const getExtension = context.getExtension.bind(context);
  const failingMethods = UNIMPLEMENTED_METHOD_NAMES.map((name) => [
    name,
    () => {
      throw new Error(`EXGL: ${name}() isn't implemented yet!`);
    },
  ]);
  return Object.assign(context, Object.fromEntries(failingMethods), {
    /** expo-gl ignores the source range and uploads the whole array. */
    bufferSubData: (target: number, offset: number, data: BufferSource) =>
      bufferSubData(target, offset, data),
    pixelStorei(parameter: number, value: number | boolean) {
      if (parameter === context.UNPACK_FLIP_Y_WEBGL || parameter === context.UNPACK_ALIGNMENT)
        pixelStorei(parameter, value);
    },
    /** OpenGL ES has none of the extensions that only WebGL defines. */
    getExtension: (name: string) => (name.startsWith('WEBGL_') ? null : getExtension(name)),
    endFrameEXP: () => context.flush(),
  });
}
