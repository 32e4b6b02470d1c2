/**
 * Skia's web view marks its sRGB pixels as Display P3, which oversaturates them. A phone converts
 * colours properly, so the preview ignores that setting.
 */
export function keepCanvasesInSrgb(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    get: () => 'srgb',
    set: () => undefined,
  });
}
