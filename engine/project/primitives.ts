import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { z } from 'zod';

export const DIMENSIONS = ['2d', '3d'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export const SCRIPT_LANGUAGES = ['csharp', 'java', 'cpp'] as const;
export type ScriptLanguage = (typeof SCRIPT_LANGUAGES)[number];

export const SCRIPT_MODES = ['blocks', ...SCRIPT_LANGUAGES] as const;
export type ScriptMode = (typeof SCRIPT_MODES)[number];

export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

/** Ids name files, so the pattern excludes every path character. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const vector2Schema = z.strictObject({ x: z.number(), y: z.number() });
export type Vector2 = z.infer<typeof vector2Schema>;

export const vector3Schema = z.strictObject({ x: z.number(), y: z.number(), z: z.number() });
export type Vector3 = z.infer<typeof vector3Schema>;

/** `#RRGGBB` or `#RRGGBBAA`, in sRGB. */
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}([0-9a-f]{2})?$/i);

export type JsonValue = null | boolean | number | string | JsonValue[] | JsonObject;
export interface JsonObject {
  [key: string]: JsonValue;
}
export const jsonValueSchema = z.json() as z.ZodType<JsonValue>;

const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** Returns four hexadecimal digits: `fixedBits` combined with `randomBitCount` random low bits. */
function createHexGroup(randomBitCount = 16, fixedBits = 0): string {
  const value = fixedBits | (Math.random() * (1 << randomBitCount));
  return HEX_BY_BYTE[value >> 8] + HEX_BY_BYTE[value & 0xff];
}

/** Returns a version 4 UUID. Ids are not secrets, and Hermes has no `crypto` global. */
export function createId(): string {
  const prefix = `${createHexGroup()}${createHexGroup()}-${createHexGroup()}`;
  const versionAndVariant = `${createHexGroup(12, 0x4000)}-${createHexGroup(14, 0x8000)}`;
  return `${prefix}-${versionAndVariant}-${createHexGroup()}${createHexGroup()}${createHexGroup()}`;
}

/** Returns the same UUID for the same text. It identifies records that are stored as plain files. */
export function deriveId(text: string): string {
  const digest = bytesToHex(sha256(strToU8(text)));
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** A fractional index: siblings sort by this string, so moving one rewrites no other. */
export const orderSchema = z.string().regex(/^[0-9A-Za-z]{2,}$/);

export function compareOrder(
  first: { id: string; order: string },
  second: { id: string; order: string },
): number {
  if (first.order !== second.order) return first.order < second.order ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** Returns an order between two neighbours. Equal neighbours, which a merge can produce, tie. */
export function createOrderBetween(previous: string | undefined, next: string | undefined): string {
  return previous !== undefined && previous === next
    ? previous
    : generateKeyBetween(previous, next);
}

/** Returns `count` ascending orders between two neighbours. Their length grows with the logarithm of `count`. */
export function createOrdersBetween(
  previous: string | undefined,
  next: string | undefined,
  count: number,
): string[] {
  return previous !== undefined && previous === next
    ? new Array<string>(count).fill(previous)
    : generateNKeysBetween(previous, next, count);
}
