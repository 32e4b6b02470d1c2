import { capitalize } from '../../gameplayNames';

/** The primitive types that have boxes, streams or overloads of their own. */
export const NUMBER_TYPES = ['byte', 'short', 'int', 'long', 'float', 'double'];
export const PRIMITIVE_TYPES = [...NUMBER_TYPES, 'char', 'boolean'];

const BOX_NAMES: Record<string, string> = { int: 'Integer', char: 'Character' };

export function getBoxName(primitive: string): string {
  return BOX_NAMES[primitive] ?? capitalize(primitive);
}

export const STREAM_TYPES = ['int', 'long', 'double'].map((type) => ({
  type,
  prefix: capitalize(type),
  box: getBoxName(type),
}));

export type StreamType = (typeof STREAM_TYPES)[number];
