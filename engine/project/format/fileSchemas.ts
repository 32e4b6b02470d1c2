import { z } from 'zod';

import { assetSchema } from '../records/asset';
import { customBlockSchema, eventBlockSchema } from '../records/blocks';
import { uiThemeSchema } from '../records/interfaceStyles';
import { jointSchema } from '../records/joint';
import { projectSchema } from '../records/project';
import { prefabSchema, sceneSchema } from '../records/scene';
import { variableSchema } from '../records/variable';

export const FORMAT_VERSION = 1;

// A file implies the `recordType` and the `containerId` of the records in it.
export const storedVariableSchema = variableSchema.omit({ recordType: true, containerId: true });

export const storedJointSchema = jointSchema.omit({ recordType: true, containerId: true });
export const storedEventSchema = eventBlockSchema.omit({ recordType: true, containerId: true });
export const storedAssetSchema = z
  .looseObject({})
  .transform((asset): unknown => ({ ...asset, recordType: 'asset' }))
  .pipe(assetSchema);

/** An array that can be long. `parseArrayItems` validates its items in steps. */
const longArraySchema = z.custom<unknown[]>(Array.isArray, 'Expected an array');

const containerContentSchema = z.object({
  elements: longArraySchema,
  joints: longArraySchema,
  variables: longArraySchema,
  events: longArraySchema,
});
export type ContainerContent = z.infer<typeof containerContentSchema>;

export const formatVersionSchema = z.looseObject({ formatVersion: z.int().min(1) });

export const projectFileSchema = projectSchema.omit({ recordType: true }).extend({
  formatVersion: z.literal(FORMAT_VERSION),
  variables: z.array(storedVariableSchema),
  uiThemes: z.array(uiThemeSchema.omit({ recordType: true })),
});
export type ProjectFile = z.infer<typeof projectFileSchema>;

export const sceneFileSchema = sceneSchema
  .omit({ recordType: true })
  .extend(containerContentSchema.shape);
export const prefabFileSchema = prefabSchema
  .omit({ recordType: true })
  .extend(containerContentSchema.shape);
export const customBlockFileSchema = customBlockSchema.omit({ recordType: true });

export const assetIndexSchema = z.strictObject({ assets: longArraySchema });
