export interface KeystoreCredentials {
  storePassword: string;
  /** '' selects the key of a keystore that holds only one. Case is ignored, as in `keytool`. */
  alias: string;
  /** '' means the same as `storePassword`. */
  keyPassword: string;
}

/** An unlocked RSA key. Every field is DER. It is held in memory only. */
export interface SigningKey {
  /** PKCS#8 PrivateKeyInfo. */
  privateKey: Uint8Array;
  /** The X.509 certificate of the key, exactly as the keystore holds it. */
  certificate: Uint8Array;
}

/** A key of a keystore, before its own password is applied. */
export interface KeystoreEntry {
  alias: string;
  /** Candidates for the key's certificate. */
  certificates: Uint8Array[];
  /** Returns PKCS#8 PrivateKeyInfo, or null if `keyPassword` is wrong. */
  decryptKey(keyPassword: string): Uint8Array | null;
}
