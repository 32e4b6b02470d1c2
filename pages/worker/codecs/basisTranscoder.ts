import type { PixelImage } from '@glowsmith/engine/assets/models/ModelCodecs';

const RGBA32_FORMAT = 13;
const DEFAULT_CHANNEL = -1;

interface Ktx2File {
  isValid(): boolean;
  startTranscoding(): boolean;
  getWidth(): number;
  getHeight(): number;
  transcodeImage(
    target: Uint8Array,
    level: number,
    layer: number,
    face: number,
    format: number,
    flags: number,
    firstChannel: number,
    secondChannel: number,
  ): boolean;
  close(): void;
  delete(): void;
}

export interface BasisTranscoder {
  initializeBasis(): void;
  KTX2File: new (bytes: Uint8Array) => Ktx2File;
}

/**
 * three.js ships the transcoder as a classic script that defines `BASIS`, so it is evaluated as
 * its KTX2Loader does. Hiding `process` keeps the script from loading Node modules.
 */
export async function loadBasisTranscoder(
  source: string,
  wasmBinary: Uint8Array,
): Promise<BasisTranscoder> {
  const createModule = new Function('process', `${source}; return BASIS;`)();
  const transcoder: BasisTranscoder = await createModule({ wasmBinary });
  transcoder.initializeBasis();
  return transcoder;
}

/** Returns the largest mip level of an ETC1S or UASTC texture. */
export function decodeKtx2(transcoder: BasisTranscoder, bytes: Uint8Array): PixelImage {
  // The transcoder calls the array's constructor, which for a Node Buffer is deprecated.
  const file = new transcoder.KTX2File(new Uint8Array(bytes));
  try {
    if (!file.isValid() || !file.startTranscoding())
      throw new Error('bytes is not a Basis Universal KTX2 file');
    const [width, height] = [file.getWidth(), file.getHeight()];
    const pixels = new Uint8Array(width * height * 4);
    if (!file.transcodeImage(pixels, 0, 0, 0, RGBA32_FORMAT, 0, DEFAULT_CHANNEL, DEFAULT_CHANNEL))
      throw new Error(`Transcoding a ${width}x${height} KTX2 image failed`);
    return { width, height, pixels };
  } finally {
    file.close();
    file.delete();
  }
}
