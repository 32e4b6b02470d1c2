import type { ImageResizer } from '../images/ImageResizer';
import type { ImageSize } from '../images/imageSize';

export interface PixelImage extends ImageSize {
  /** RGBA rows from the top, with straight alpha. */
  pixels: Uint8Array;
}

/** The decoders that need WebAssembly or the platform. Each loads when a model first needs it. */
export interface ModelCodecs {
  loadDracoDecoder(): Promise<unknown>;
  loadMeshoptDecoder(): Promise<unknown>;
  decodeKtx2(bytes: Uint8Array): Promise<PixelImage>;
  resizeImage: ImageResizer;
}
