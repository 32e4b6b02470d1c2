import { z } from 'zod';

import { assetSchema } from '../records/asset';
import { customBlockSchema, eventBlockSchema } from '../records/blocks';
import { uiThemeSchema } from '../records/interfaceStyles';
import { jointSchema } from '../records/joint';
import { projectSchema } from '../records/project';
import { prefabSchema, sceneSchema } from '../records/scene';
import { storedElementSchema } from '../records/storedElement';
import { variableSchema } from '../records/variable';

export const FORMAT_VERSION = 1;

// A file implies the `recordType` and the `containerId` of the records in it.
const storedVariableSchema = variableSchema.omit({ recordType: true, containerId: true });

const containerContentSchema = z.object({
  elements: z.array(storedElementSchema),
  joints: z.array(jointSchema.omit({ recordType: true, containerId: true })),
  variables: z.array(storedVariableSchema),
  events: z.array(eventBlockSchema.omit({ recordType: true, containerId: true })),
});
export type ContainerContent = z.infer<typeof containerContentSchema>;

export const formatVersionSchema = z.object({ formatVersion: z.int().min(1) });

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

export const assetIndexSchema = z.strictObject({
  assets: z.array(
    z
      .looseObject({})
      .transform((asset): unknown => ({ ...asset, recordType: 'asset' }))
      .pipe(assetSchema),
  ),
});
