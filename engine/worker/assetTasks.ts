import { z } from 'zod';

import { modelSummarySchema } from '../assets/models/modelConversion';
import { bytesSchema } from '../channel/messages';

export const assetTasks = {
  inspectModel: {
    parameters: z.object({ jsonChunk: bytesSchema, binaryLength: z.int() }),
    result: z.array(z.string()),
  },
  convertModel: {
    parameters: z.object({
      bytes: bytesSchema,
      externalFiles: z.array(z.object({ uri: z.string(), bytes: bytesSchema })),
    }),
    result: z.object({ convertedBytes: bytesSchema.nullable(), summary: modelSummarySchema }),
  },
  resizeImage: {
    parameters: z.object({
      bytes: bytesSchema,
      width: z.int().positive(),
      height: z.int().positive(),
      outputExtension: z.enum(['png', 'jpg']),
    }),
    result: bytesSchema,
  },
};
