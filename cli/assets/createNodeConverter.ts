import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { ResizeRequest } from '@glowsmith/engine/assets/images/ImageResizer';
import { JPEG_QUALITY } from '@glowsmith/engine/assets/images/ImageResizer';
import type { AssetConverter } from '@glowsmith/engine/assets/import/decodeAssetFile';
import { inspectModel } from '@glowsmith/engine/assets/models/checkModelStructure';
import { convertModel } from '@glowsmith/engine/assets/models/convertModel';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { createModelCodecs } from '@glowsmith/pages/worker/codecs/createModelCodecs';
import sharp from 'sharp';

const require = createRequire(import.meta.url);

function resizeImage({
  bytes,
  width,
  height,
  outputExtension,
}: ResizeRequest): Promise<Uint8Array> {
  const image = sharp(bytes, { autoOrient: true }).resize(width, height, { fit: 'fill' });
  const encoder =
    outputExtension === 'jpg' ? image.jpeg({ quality: JPEG_QUALITY * 100 }) : image.png();
  return encoder.toBuffer().catch((cause: unknown) => {
    throw new AppError('assets.damagedFile', { format: outputExtension.toUpperCase() }, { cause });
  });
}

/** Runs the worker page's model decoders in this process. sharp takes the place of its canvas. */
export function createNodeConverter(): AssetConverter {
  const readPackageFile = (specifier: string): Buffer => readFileSync(require.resolve(specifier));
  const codecs = createModelCodecs({
    dracoBinary: readPackageFile('draco3dgltf/draco_decoder_gltf.wasm'),
    basisSource: readPackageFile('three/examples/jsm/libs/basis/basis_transcoder.js').toString(),
    basisBinary: readPackageFile('three/examples/jsm/libs/basis/basis_transcoder.wasm'),
    resizeImage,
  });
  return { resizeImage, inspectModel, convertModel: (request) => convertModel(request, codecs) };
}
