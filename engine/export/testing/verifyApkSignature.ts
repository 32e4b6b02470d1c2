import { createHash, verify, X509Certificate } from 'node:crypto';

// A verifier for APK Signature Scheme v2 on Node's OpenSSL. It shares no code with the signer.

function readPrefixedItems(buffer) {
  const items = [];
  for (let offset = 0; offset < buffer.length; offset += 4 + buffer.readUInt32LE(offset)) {
    items.push(buffer.subarray(offset + 4, offset + 4 + buffer.readUInt32LE(offset)));
  }
  return items;
}

function hashWithCount(prefix, count, content) {
  const header = Buffer.of(prefix, 0, 0, 0, 0);
  header.writeUInt32LE(count, 1);
  return createHash('sha256').update(header).update(content).digest();
}

function digestSections(sections) {
  const digests = [];
  for (const section of sections) {
    for (let offset = 0; offset < section.length; offset += 2 ** 20) {
      const chunk = section.subarray(offset, offset + 2 ** 20);
      digests.push(hashWithCount(0xa5, chunk.length, chunk));
    }
  }
  return hashWithCount(0x5a, digests.length, Buffer.concat(digests));
}

/** Returns the signer's certificate, or throws. */
export function verifyApkSignature(apkBytes) {
  const apk = Buffer.from(apkBytes);
  const endRecord = apk.subarray(-22);
  const directoryOffset = endRecord.readUInt32LE(16);
  if (apk.toString('latin1', directoryOffset - 16, directoryOffset) !== 'APK Sig Block 42')
    throw new Error('The signing block is missing');
  const blockSize = apk.readBigUInt64LE(directoryOffset - 24);
  const blockOffset = directoryOffset - Number(blockSize) - 8;
  if (
    apk.readBigUInt64LE(blockOffset) !== blockSize ||
    apk.readUInt32LE(blockOffset + 16) !== 0x7109871a
  )
    throw new Error('The v2 block is malformed');

  const scheme = apk.subarray(
    blockOffset + 20,
    blockOffset + 16 + Number(apk.readBigUInt64LE(blockOffset + 8)),
  );
  const [signer] = readPrefixedItems(readPrefixedItems(scheme)[0]);
  const [signedData, signatures, publicKey] = readPrefixedItems(signer);
  const [digests, certificates] = readPrefixedItems(signedData);
  const readAlgorithmValue = (list) => readPrefixedItems(readPrefixedItems(list)[0].subarray(4))[0];
  const certificate = new X509Certificate(readPrefixedItems(certificates)[0]);
  if (!certificate.publicKey.export({ type: 'spki', format: 'der' }).equals(publicKey))
    throw new Error('The public key differs from the certificate');
  if (!verify('sha256', signedData, certificate.publicKey, readAlgorithmValue(signatures)))
    throw new Error('The signature is wrong');

  const unsignedEndRecord = Buffer.from(endRecord);
  unsignedEndRecord.writeUInt32LE(blockOffset, 16);
  const digest = digestSections([
    apk.subarray(0, blockOffset),
    apk.subarray(directoryOffset, -22),
    unsignedEndRecord,
  ]);
  if (!digest.equals(readAlgorithmValue(digests))) throw new Error('The content digest is wrong');
  return certificate;
}
