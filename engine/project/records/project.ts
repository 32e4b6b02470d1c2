import { z } from 'zod';

import { DIMENSIONS, idSchema, ORIENTATIONS, SCRIPT_MODES } from '../primitives';
import { DEFAULT_THEME_KEY, THEME_KEYS } from './interfaceStyles';

export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_COLLISION_GROUP_COUNT = 16;
/** Design pixels in one metre, for a camera at zoom 1. */
export const DESIGN_PIXELS_PER_METER = 100;
export const DESIGN_LENGTH_LIMITS = { min: 16, max: 8192 };
/** On another aspect ratio: show more of the world, add bars, or crop. */
export const SCALING_MODES = ['expand', 'letterbox', 'crop'] as const;

const keyCodesSchema = z.array(z.string());

/**
 * A named input. On-screen widgets refer to it by name. Keys are `KeyboardEvent.code` values, and
 * gamepad buttons and sticks are indices of the standard gamepad layout.
 */
export const inputActionSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('button'),
    name: z.string().min(1),
    keys: keyCodesSchema,
    gamepadButtons: z.array(z.int().min(0)),
  }),
  z.strictObject({
    type: z.literal('stick'),
    name: z.string().min(1),
    keys: z.strictObject({
      left: keyCodesSchema,
      right: keyCodesSchema,
      up: keyCodesSchema,
      down: keyCodesSchema,
    }),
    gamepadStick: z.int().min(0).max(1).nullable(),
    usesTilt: z.boolean(),
  }),
]);
export type InputAction = z.infer<typeof inputActionSchema>;

const designLengthSchema = z.int().min(DESIGN_LENGTH_LIMITS.min).max(DESIGN_LENGTH_LIMITS.max);
const collisionGroupIndexSchema = z
  .int()
  .min(0)
  .max(MAX_COLLISION_GROUP_COUNT - 1);

export const projectSchema = z.strictObject({
  recordType: z.literal('project'),
  id: idSchema,
  name: z.string().min(1),
  dimension: z.enum(DIMENSIONS),
  scriptMode: z.enum(SCRIPT_MODES),
  orientation: z.enum(ORIENTATIONS),
  mainSceneId: idSchema,
  createdAt: z.iso.datetime(),
  designResolution: z.strictObject({ width: designLengthSchema, height: designLengthSchema }),
  scalingMode: z.enum(SCALING_MODES),
  themeKey: z.enum(THEME_KEYS).default(DEFAULT_THEME_KEY),
  inputActions: z.array(inputActionSchema),
  tags: z.array(z.string().min(1)),
  collisionGroups: z.array(z.string().min(1)).min(1).max(MAX_COLLISION_GROUP_COUNT),
  /** Pairs of group indices that pass through each other. */
  ignoredCollisionPairs: z.array(z.tuple([collisionGroupIndexSchema, collisionGroupIndexSchema])),
  /** Directories below `assets/` that exist even while they are empty. */
  assetDirectories: z.array(z.string()),
});
export type ProjectRecord = z.infer<typeof projectSchema>;
