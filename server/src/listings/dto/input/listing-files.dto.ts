import { listingUploadSchema } from '@glowsmith/engine/store/listingRules';
import { z } from 'zod';

/** A file that multer has written to the storage's incoming directory. */
export type ReceivedFile = Pick<Express.Multer.File, 'path' | 'originalname' | 'size'>;

export interface ListingFiles {
  file?: ReceivedFile[];
  preview?: ReceivedFile[];
}

function describeFileField(description: string): z.ZodType {
  return z.unknown().meta({ type: 'string', format: 'binary', description }).optional();
}

/** multer takes the files out of the body. They are declared here for the OpenAPI page. */
export const multipartBodySchema = listingUploadSchema
  .extend({
    file: describeFileField('Required: a GLB, a resource pack, an image or a sound.'),
    preview: describeFileField('A PNG, JPEG or WebP image.'),
  })
  .transform(({ file, preview, ...upload }) => upload);
