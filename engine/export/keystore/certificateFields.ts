import { DER_TAGS, parseChildren, parseDer } from './der';

/** Parts of an X.509 certificate, in DER. */
export interface CertificateFields {
  serialNumber: Uint8Array;
  issuer: Uint8Array;
  /** SubjectPublicKeyInfo. */
  publicKey: Uint8Array;
}

export function parseCertificateFields(certificate: Uint8Array): CertificateFields {
  const [signedPart] = parseChildren(parseDer(certificate));
  // The version is the only field with this tag, and a version 1 certificate omits it.
  const [serialNumber, , issuer, , , publicKey] = parseChildren(signedPart).filter(
    ({ tag }) => tag !== DER_TAGS.context0,
  );
  return {
    serialNumber: serialNumber.encoded,
    issuer: issuer.encoded,
    publicKey: publicKey.encoded,
  };
}
