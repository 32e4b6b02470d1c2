import { z } from 'zod';

import { bytesSchema } from '../channel/messages';
import { definePageProtocol } from '../channel/protocol';
import { idSchema, jsonValueSchema } from '../project/primitives';
import type { AnyRecord } from '../project/records/recordTypes';

/** How often a running game reports its status, which also shows that it still responds. */
export const STATUS_INTERVAL_MILLISECONDS = 250;

export const PLAYER_FAILURE_CODES = [
  'player.contextLost',
  'player.webGlUnavailable',
  'player.webAssemblyUnavailable',
  'player.gameFailed',
] as const;
export type PlayerFailureCode = (typeof PLAYER_FAILURE_CODES)[number];

/** The app's store has validated each record, so the page checks the envelope alone. */
const recordSchema = z.custom<AnyRecord>(
  (value) => typeof value === 'object' && value !== null && 'recordType' in value && 'id' in value,
);

export const savedDataSchema = z.record(z.string(), jsonValueSchema);

const logEntrySchema = z.object({
  level: z.enum(['info', 'warning', 'error']),
  /** What the script printed, or an English description if there is a `code`. */
  message: z.string(),
  /** The key of a translated error message. */
  code: z.string().optional(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  location: z
    .union([z.object({ path: z.string(), line: z.number() }), z.object({ blockId: z.string() })])
    .nullish(),
});
export type PlayerLogEntry = z.infer<typeof logEntrySchema>;

const variableSnapshotSchema = z.object({
  scope: z.enum(['global', 'scene', 'element']),
  ownerName: z.string(),
  name: z.string(),
  valueText: z.string(),
});
export type VariableSnapshot = z.infer<typeof variableSnapshotSchema>;

const debugOptionsSchema = z.object({
  isPaused: z.boolean(),
  showsColliders: z.boolean(),
  reportsVariables: z.boolean(),
});
export type DebugOptions = z.infer<typeof debugOptionsSchema>;

const statusSchema = z.object({
  framesPerSecond: z.number(),
  /** Those since the previous report. */
  logEntries: z.array(logEntrySchema),
  /** Null unless `reportsVariables` is set. */
  variables: z.array(variableSnapshotSchema).nullable(),
  /** The widgets that the play toolbar should not cover, in the page's pixels. */
  widgetFrames: z.array(
    z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
  ),
});
export type PlayerStatus = z.infer<typeof statusSchema>;

export const playerProtocol = definePageProtocol({
  page: {
    requests: {
      /** Returns those content hashes of `records` whose files the page does not hold. */
      updateRecords: {
        parameters: z.object({ records: z.array(recordSchema), removedIds: z.array(z.string()) }),
        result: z.array(z.string()),
      },
      storeAsset: {
        parameters: z.object({ contentHash: z.string(), bytes: bytesSchema }),
        result: z.void(),
      },
      /** Replaces a running game. Resolves when the first frame is drawn. */
      startGame: {
        parameters: z.object({ sceneId: idSchema, code: z.string(), savedData: savedDataSchema }),
        result: z.void(),
      },
    },
    events: {
      stopGame: z.void(),
      stepGame: z.void(),
      setDebugOptions: debugOptionsSchema,
      setAppActive: z.boolean(),
      /** The direction of gravity in g, on the axes of the device held in portrait. */
      setGravity: z.object({ x: z.number(), y: z.number() }),
    },
  },
  app: {
    requests: {},
    events: {
      reportStatus: statusSchema,
      reportFailure: z.object({ code: z.enum(PLAYER_FAILURE_CODES), detail: z.string() }),
      storeSavedData: savedDataSchema,
      vibrate: z.object({ durationMilliseconds: z.number().min(0) }),
    },
  },
});
export type PlayerProtocol = typeof playerProtocol;
