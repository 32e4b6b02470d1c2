import { strFromU8, strToU8 } from 'fflate';
import forge from 'node-forge';

// node-forge holds bytes in strings, one character for each byte.

export function toBinaryString(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

export function fromBinaryString(binaryString: string): Uint8Array {
  return strToU8(binaryString, true);
}

export function toForgeAsn1(derBytes: Uint8Array): forge.asn1.Asn1 {
  return forge.asn1.fromDer(toBinaryString(derBytes));
}

export function fromForgeAsn1(value: forge.asn1.Asn1): Uint8Array {
  return fromBinaryString(forge.asn1.toDer(value).getBytes());
}
