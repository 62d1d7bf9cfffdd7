// The part of expo-crypto that playback uses, on Web Crypto.
import { importWebCryptoKey } from "@/dev/fakes/web-crypto-key";
import type { DecryptionKey } from "@/lib/device/decryption";

export const randomUUID = () => crypto.randomUUID();

export const AESEncryptionKey = { import: importWebCryptoKey };

export const AESSealedData = {
  fromCombined: (record: Uint8Array) => ({ record }),
};

export function aesDecryptAsync(
  { record }: { record: Uint8Array },
  key: DecryptionKey,
  options: { additionalData: Uint8Array; output?: "base64" },
) {
  return options.output === "base64"
    ? key.decryptToBase64(record, options.additionalData)
    : key.decryptToBytes(record, options.additionalData);
}
