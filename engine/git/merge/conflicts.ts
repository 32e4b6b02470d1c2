import { z } from 'zod';

import { valueDifferenceSchema } from '../diff/recordStructure';

export type Side = 'mine' | 'theirs';

/** The three versions of something. `base` is what both sides started from. */
export type Versions<Value> = Record<'base' | Side, Value>;

/** A side decides only the parts that conflict. The other changes of both sides are kept. */
export const resolutionSchema = z.union([
  z.object({ side: z.enum(['mine', 'theirs']) }),
  z.object({ text: z.string() }),
]);
export type Resolution = z.infer<typeof resolutionSchema>;

const conflictDetailSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('records'), differences: z.array(valueDifferenceSchema) }),
  z.object({
    type: z.literal('text'),
    markedText: z.string(),
    hunks: z.array(z.object({ mine: z.string(), theirs: z.string() })),
  }),
  z.object({ type: z.literal('binary') }),
  z.object({ type: z.literal('deletion'), deletedBy: z.enum(['mine', 'theirs']) }),
]);
export type ConflictDetail = z.infer<typeof conflictDetailSchema>;

export const conflictSchema = z.object({
  path: z.string(),
  recordName: z.string().nullable(),
  detail: conflictDetailSchema,
  resolution: resolutionSchema.nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** An unresolved conflict is merged as 'mine', and that result is never committed. */
export function getResolvedSide(resolution: Resolution | null | undefined): Side {
  return resolution && 'side' in resolution ? resolution.side : 'mine';
}

/** Describes a conflict over a whole file, which one side may have deleted. */
export function describeFileConflict({ mine, theirs }: Versions<unknown>): ConflictDetail {
  return mine && theirs
    ? { type: 'binary' }
    : { type: 'deletion', deletedBy: mine ? 'theirs' : 'mine' };
}

/** Returns the side to take if at most one side changed or both agree, and otherwise null. */
export function findUncontestedSide<Value>(
  { base, mine, theirs }: Versions<Value>,
  isEqual: (first: Value, second: Value) => boolean,
): Side | null {
  if (isEqual(base, theirs) || isEqual(mine, theirs)) return 'mine';
  return isEqual(base, mine) ? 'theirs' : null;
}

export function mapVersions<Value, Result>(
  versions: Versions<Value>,
  convert: (value: Value) => Result,
): Versions<Result> {
  return {
    base: convert(versions.base),
    mine: convert(versions.mine),
    theirs: convert(versions.theirs),
  };
}

export async function loadVersions<Value, Result>(
  versions: Versions<Value>,
  load: (value: Value) => Promise<Result>,
): Promise<Versions<Result>> {
  return {
    base: await load(versions.base),
    mine: await load(versions.mine),
    theirs: await load(versions.theirs),
  };
}

export function hasConflictMarkers(text: string): boolean {
  return /^(<{7}|={7}|>{7})(\s|$)/m.test(text);
}
