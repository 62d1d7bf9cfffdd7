import { fromByteArray } from "base64-js";
import { getRandomBytesAsync, randomUUID } from "expo-crypto";

import type { Random } from "../random";

// MMKV takes the key as a string of at most 32 bytes: 24 bytes in base64.
const KEY_BYTE_COUNT = 24;

export const nativeRandom: Random = {
  createId: () => randomUUID(),
  createEncryptionKey: async () =>
    fromByteArray(await getRandomBytesAsync(KEY_BYTE_COUNT)),
};
