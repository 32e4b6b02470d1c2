import { z } from 'zod';

import { vector3Schema } from '../../project/primitives';

export interface ModelInspectionRequest {
  jsonChunk: Uint8Array;
  /** The length of the binary chunk, or 0. */
  binaryLength: number;
}

export interface ModelConversionRequest {
  bytes: Uint8Array;
  /** The content of each file that `inspectModel` names. */
  externalFiles: { uri: string; bytes: Uint8Array }[];
}

export const modelSummarySchema = z.object({
  triangleCount: z.int(),
  textureCount: z.int(),
  bounds: z.object({ min: vector3Schema, max: vector3Schema }),
  /** `name` is unique and not empty. `sourceName` is the name in the imported file. */
  clips: z.array(
    z.object({ name: z.string(), sourceName: z.string(), durationSeconds: z.number() }),
  ),
  scaledTextureCount: z.int(),
});
export type ModelSummary = z.infer<typeof modelSummarySchema>;
export type ModelBounds = ModelSummary['bounds'];

export interface ModelConversion {
  /** Null if the input already is plain and self-contained. */
  convertedBytes: Uint8Array | null;
  summary: ModelSummary;
}
