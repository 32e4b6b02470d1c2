import { strToU8 } from 'fflate';

import { ByteWriter } from '../../binary/ByteWriter';

const WIRE_TYPES = { varint: 0, lengthDelimited: 2 };

/** A number is an unsigned varint, and bytes are a nested message. */
type FieldValue = number | string | Uint8Array;

/**
 * Returns an encoder for the Protocol Buffers message whose fields have `fieldNumbers`.
 * An array is a repeated field, and an undefined value is left out.
 */
export function defineProtobufMessage<Name extends string>(
  fieldNumbers: Record<Name, number>,
): (values: Partial<Record<Name, FieldValue | FieldValue[]>>) => Uint8Array {
  return (values) => {
    const writer = new ByteWriter();
    for (const name of Object.keys(fieldNumbers) as Name[]) {
      const fieldValues: FieldValue | FieldValue[] = values[name] ?? [];
      for (const value of [fieldValues].flat()) writeField(writer, fieldNumbers[name], value);
    }
    return writer.toBytes();
  };
}

function writeField(writer: ByteWriter, fieldNumber: number, value: FieldValue): void {
  if (typeof value === 'number') {
    writer.writeVarint((fieldNumber << 3) | WIRE_TYPES.varint, value);
    return;
  }
  const bytes = typeof value === 'string' ? strToU8(value) : value;
  writer
    .writeVarint((fieldNumber << 3) | WIRE_TYPES.lengthDelimited, bytes.length)
    .writeBytes(bytes);
}
