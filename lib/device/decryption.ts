/**
 * An AES-256-GCM key. `record` is `nonce(12) | ciphertext | tag(16)`, and both
 * methods reject when authentication fails.
 */
export interface DecryptionKey {
  decryptToBytes(
    record: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<Uint8Array>;
  decryptToBase64(
    record: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<string>;
}

export type ImportKey = (base64Key: string) => Promise<DecryptionKey>;
