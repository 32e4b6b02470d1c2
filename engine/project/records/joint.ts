import { z } from 'zod';

import { jointProperties } from '../../catalog/elements/joint';
import { createValuesSchema } from '../../catalog/propertySchemas';
import { idSchema } from '../primitives';

export const JOINT_TYPES = ['revolute', 'distance', 'prismatic', 'weld'] as const;
export type JointType = (typeof JOINT_TYPES)[number];

export const jointSchema = z.strictObject({
  recordType: z.literal('joint'),
  id: idSchema,
  containerId: idSchema,
  aId: idSchema,
  bId: idSchema,
  type: z.enum(JOINT_TYPES),
  params: createValuesSchema(jointProperties),
});
export type JointRecord = z.infer<typeof jointSchema>;
