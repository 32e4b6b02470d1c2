import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';

const LENGTH_DIGIT_COUNT = 4;

export const FLUSH_PACKET = '0000';

/** Returns `payload` as a pkt-line of Git's wire protocol. */
export function encodePacket(payload: Uint8Array): Uint8Array {
  const length = (payload.length + LENGTH_DIGIT_COUNT).toString(16);
  return concatBytes(strToU8(length.padStart(LENGTH_DIGIT_COUNT, '0')), payload);
}

/** Splits a stream of pkt-lines. A flush packet has an empty payload. Throws if one is incomplete. */
export function splitPackets(bytes: Uint8Array): { packet: Uint8Array; payload: Uint8Array }[] {
  const packets = [];
  for (let offset = 0; offset < bytes.length;) {
    const digits = strFromU8(bytes.subarray(offset, offset + LENGTH_DIGIT_COUNT), true);
    const end = offset + Math.max(parseInt(digits, 16), LENGTH_DIGIT_COUNT);
    if (!(end <= bytes.length)) throw new Error(`Invalid Git pkt-line at offset ${offset}`);
    const packet = bytes.subarray(offset, end);
    packets.push({ packet, payload: packet.subarray(LENGTH_DIGIT_COUNT) });
    offset = end;
  }
  return packets;
}
