import type { GlContext } from '../../mobile/src/services/GlView';

const PARAMETERS: Record<string, unknown> = {
  VERSION: 'WebGL 2.0',
  SCISSOR_BOX: [0, 0, 8, 8],
  VIEWPORT: [0, 0, 8, 8],
};

/** A context in which every call succeeds and draws nothing. A constant's value is its name. */
export function createNullContext(): GlContext {
  const members: Record<string, unknown> = {
    drawingBufferWidth: 8,
    drawingBufferHeight: 8,
    getParameter: (name: string) => PARAMETERS[name] ?? 16,
    getExtension: () => null,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramParameter: (_program: unknown, name: string) => (name === 'LINK_STATUS' ? true : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
  };
  return new Proxy(members, {
    get: (target, name: string) => (target[name] ??= /^[A-Z]/.test(name) ? name : () => ({})),
  }) as unknown as GlContext;
}
