import { z } from 'zod';

import { bytesSchema } from '../channel/messages';

const contentSchema = z.object({ content: bytesSchema });
const codedEntrySchema = z.object({ bytes: bytesSchema, crc32: z.int() });
const signingKeySchema = z.object({ privateKey: bytesSchema, certificate: bytesSchema });

/** The steps of `ExportWorker` that run in the worker page. */
export const exportTasks = {
  computeCrc32: { parameters: contentSchema, result: z.int() },
  deflateEntry: { parameters: contentSchema, result: codedEntrySchema },
  inflateEntry: {
    parameters: z.object({ compressedBytes: bytesSchema, sizeBytes: z.int() }),
    result: codedEntrySchema,
  },
  drawDefaultIcon: { parameters: z.null(), result: bytesSchema },
  createKeystore: {
    parameters: z.object({ ownerName: z.string(), alias: z.string(), password: z.string() }),
    result: bytesSchema,
  },
  unlockKeystore: {
    parameters: z.object({
      keystore: bytesSchema,
      credentials: z.object({
        storePassword: z.string(),
        alias: z.string(),
        keyPassword: z.string(),
      }),
    }),
    result: signingKeySchema,
  },
  signContent: {
    parameters: z.object({ key: signingKeySchema, content: bytesSchema }),
    result: bytesSchema,
  },
};
