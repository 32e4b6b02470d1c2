import { z } from 'zod';

import type { ReplayEvent } from './inputEvents';

const frame = z.int().min(0);
const index = z.int().min(0);
const isDown = z.boolean();
const axes = { x: z.number().min(-1).max(1), y: z.number().min(-1).max(1) };

const replayEventSchema: z.ZodType<ReplayEvent> = z.discriminatedUnion('type', [
  z.strictObject({
    frame,
    type: z.literal('pointer'),
    phase: z.enum(['press', 'move', 'release', 'cancel']),
    id: index.default(0),
    x: z.number(),
    y: z.number(),
  }),
  z.strictObject({ frame, type: z.literal('key'), code: z.string(), isDown }),
  z.strictObject({ frame, type: z.literal('gamepadButton'), index, isDown }),
  z.strictObject({ frame, type: z.literal('gamepadStick'), index, ...axes }),
  z.strictObject({ frame, type: z.literal('tilt'), ...axes }),
  z.strictObject({ frame, type: z.literal('button'), action: z.string(), isDown }),
  z.strictObject({ frame, type: z.literal('stick'), action: z.string(), ...axes }),
]);

/** Recorded input. Pointer positions are in pixels of the design resolution. */
export const replaySchema = z.strictObject({
  randomSeed: z.int().optional(),
  events: z.array(replayEventSchema),
});
export type Replay = z.infer<typeof replaySchema>;
