import type { Document, Texture } from '@gltf-transform/core';
import { ImageUtils } from '@gltf-transform/core';
import { EXTTextureWebP } from '@gltf-transform/extensions';

import { getMimeType } from '../assetFormats';
import { encodePng } from '../images/encodePng';
import { checkPixelCount, fitTextureSize } from '../images/imageSize';
import { normalizeImage } from '../images/normalizeImage';
import { removeImageMetadata } from '../images/removeImageMetadata';
import type { ModelCodecs } from './ModelCodecs';

/** Returns PNG for a format that the editor's image decoder lacks, and other images unchanged. */
async function transcodeImage(bytes: Uint8Array, codecs: ModelCodecs): Promise<Uint8Array> {
  const mimeType = ImageUtils.getMimeType(bytes);
  if (mimeType !== 'image/ktx2' && mimeType !== 'image/avif') return bytes;
  const [width, height] = ImageUtils.getSize(bytes, mimeType) ?? [0, 0];
  checkPixelCount({ width, height });
  if (mimeType === 'image/avif')
    return codecs.resizeImage({
      bytes,
      ...fitTextureSize({ width, height }),
      outputExtension: 'png',
    });
  const image = await codecs.decodeKtx2(bytes);
  return encodePng(image.pixels, image);
}

function isUsed(texture: Texture, document: Document): boolean {
  return texture.listParents().some((parent) => parent !== document.getRoot());
}

/** Leaves every texture as a PNG, JPEG or WebP image that a phone can upload. */
export async function normalizeTextures(
  document: Document,
  codecs: ModelCodecs,
): Promise<{ hasChanges: boolean; scaledTextureCount: number }> {
  let hasChanges = false;
  let scaledTextureCount = 0;
  for (const texture of document.getRoot().listTextures()) {
    const bytes = texture.getImage();
    if (!bytes || !isUsed(texture, document)) {
      texture.dispose();
      continue;
    }
    const image = await normalizeImage(
      removeImageMetadata(await transcodeImage(bytes, codecs)),
      'GLB',
      codecs.resizeImage,
    );
    const mimeType = getMimeType(`texture.${image.extension}`);
    hasChanges ||= image.bytes !== bytes || mimeType !== texture.getMimeType();
    if (image.isScaledDown) scaledTextureCount += 1;
    if (image.extension === 'webp') document.createExtension(EXTTextureWebP).setRequired(true);
    texture.setImage(image.bytes).setMimeType(mimeType).setURI('');
  }
  return { hasChanges, scaledTextureCount };
}
