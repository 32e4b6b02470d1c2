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

/** Returns a version 4 UUID. Ids are not secrets, and Hermes has no `crypto` global. */
export function createId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder) => {
    const digit = Math.floor(Math.random() * 16);
    return (placeholder === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
