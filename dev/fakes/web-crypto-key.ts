import { fromByteArray, toByteArray } from "base64-js";

import type { DecryptionKey } from "@/lib/device/decryption";

const NONCE_SIZE = 12;

export async function importWebCryptoKey(
  base64Key: string,
): Promise<DecryptionKey> {
  const key = await crypto.subtle.importKey(
    "raw",
    toByteArray(base64Key).slice(),
    "AES-GCM",
    false,
    ["decrypt"],
  );

  async function decryptToBytes(
    record: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<Uint8Array> {
    const parameters = {
      name: "AES-GCM",
      iv: record.slice(0, NONCE_SIZE),
      additionalData: additionalData.slice(),
    };
    return new Uint8Array(
      await crypto.subtle.decrypt(parameters, key, record.slice(NONCE_SIZE)),
    );
  }

  return {
    decryptToBytes,
    decryptToBase64: async (record, additionalData) =>
      fromByteArray(await decryptToBytes(record, additionalData)),
  };
}
