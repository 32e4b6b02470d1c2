import { strFromU8, strToU8 } from 'fflate';

import { AppError } from '../../errors/AppError';
import { encodePacket, FLUSH_PACKET, splitPackets } from '../pack/packetLines';

/** The old id of a ref that does not exist yet. */
const ZERO_OID = '0'.repeat(40);

export interface RefUpdate {
  ref: string;
  oldOid: string | undefined;
  newOid: string;
}

/** Returns the chunks of a request to `git-receive-pack`. The remote refuses it unless `ref` is still at `oldOid`. */
export function encodePushRequest(
  { ref, oldOid = ZERO_OID, newOid }: RefUpdate,
  pack: Uint8Array,
): Uint8Array[] {
  const command = `${oldOid} ${newOid} ${ref}\0 report-status\n`;
  return [encodePacket(strToU8(command)), strToU8(FLUSH_PACKET), pack];
}

/** Throws `git.pushRefused` unless the remote reports that it unpacked the objects and updated `ref`. */
export function checkPushReport(report: Uint8Array, ref: string): void {
  const [unpackStatus = '', refStatus = ''] = splitPackets(report).map(({ payload }) =>
    strFromU8(payload).trim(),
  );
  if (unpackStatus !== 'unpack ok') throw new AppError('git.pushRefused', { detail: unpackStatus });
  if (refStatus !== `ok ${ref}`)
    throw new AppError('git.pushRefused', { detail: refStatus.replace(`ng ${ref} `, '') });
}
