import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import type { DecryptionKey } from "../decryption";

export async function importNativeKey(
  base64Key: string,
): Promise<DecryptionKey> {
  const key = await AESEncryptionKey.import(base64Key, "base64");
  return {
    decryptToBytes: (record, additionalData) =>
      aesDecryptAsync(AESSealedData.fromCombined(record), key, {
        additionalData,
      }),
    decryptToBase64: (record, additionalData) =>
      aesDecryptAsync(AESSealedData.fromCombined(record), key, {
        additionalData,
        output: "base64",
      }),
  };
}
