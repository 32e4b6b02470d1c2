/**
 * Skia's web view marks its sRGB pixels as Display P3, which oversaturates them. A phone converts
 * colours properly, so the preview ignores that setting.
 */
function keepCanvasesInSrgb(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    get: () => 'srgb',
    set: () => undefined,
  });
}

/**
 * React's development build lists each changed prop for the browser's profiler. Every Skia object
 * refers to CanvasKit, and listing its heap byte by byte would freeze the page.
 */
function hideCanvasKitFromProfiler(): void {
  const canvasKit: object = Reflect.get(globalThis, 'CanvasKit');
  for (const key of Object.keys(canvasKit))
    Object.defineProperty(canvasKit, key, { enumerable: false });
}

/** Call it once CanvasKit has loaded. */
export function adaptSkiaWeb(): void {
  keepCanvasesInSrgb();
  hideCanvasKitFromProfiler();
}
