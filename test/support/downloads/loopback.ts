import { execFile } from "node:child_process";
import { createDecipheriv, randomUUID } from "node:crypto";
import { open } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";

import type { DecryptionKey } from "@/lib/device/decryption";
import type { RandomAccessReader } from "@/lib/device/download-files";
import { createLoopbackPlayback } from "@/lib/downloads/loopback-server";
import { PYTHON_PATH, SERVER_DIRECTORY } from "@/scripts/paths";

/** Ten minutes of H.264 and AAC, in three chunks. */
export const VIDEO_PATH = join(
  SERVER_DIRECTORY,
  "dev/demo/lectures/orientation/renditions/sd.mp4",
);

const ENCRYPT_SCRIPT = `
import base64, pathlib, sys
from mudarraj.media.encryption import encrypt_file
file = encrypt_file(pathlib.Path(sys.argv[1]), pathlib.Path(sys.argv[2]))
print(base64.b64encode(file.key).decode())
`;

/** Asynchronous, because the loopback server answers on this process's event loop. */
export const runCommand = promisify(execFile);

/** Encrypts with the server's own code, and returns the key in base64. */
export async function encryptFile(sourcePath: string, targetPath: string) {
  const { stdout } = await runCommand(
    PYTHON_PATH,
    ["-c", ENCRYPT_SCRIPT, sourcePath, targetPath],
    { cwd: SERVER_DIRECTORY },
  );
  return stdout.trim();
}

async function importKey(base64Key: string): Promise<DecryptionKey> {
  const key = Buffer.from(base64Key, "base64");

  async function decryptToBytes(
    record: Uint8Array,
    additionalData: Uint8Array,
  ) {
    const decipher = createDecipheriv(
      "aes-256-gcm",
      key,
      record.subarray(0, 12),
    )
      .setAAD(additionalData)
      .setAuthTag(record.subarray(-16));
    const plaintext = decipher.update(record.subarray(12, -16));
    decipher.final();
    return plaintext;
  }

  return {
    decryptToBytes,
    decryptToBase64: async (record, additionalData) =>
      (await decryptToBytes(record, additionalData)).toString("base64"),
  };
}

/** The production loopback server on Node's sockets, files and cipher. */
export function createNodePlayback() {
  const openReaders = new Set<RandomAccessReader>();

  async function openReader(path: string) {
    const handle = await open(path);
    const reader: RandomAccessReader = {
      sizeBytes: (await handle.stat()).size,
      async read(position, length) {
        const buffer = Buffer.allocUnsafe(length);
        const { bytesRead } = await handle.read({ buffer, position });
        return buffer.subarray(0, bytesRead);
      },
      close() {
        openReaders.delete(reader);
        void handle.close();
      },
    };
    openReaders.add(reader);
    return reader;
  }

  return {
    ...createLoopbackPlayback({
      createServer,
      createToken: randomUUID,
      importKey,
      openReader,
    }),
    openReaders,
  };
}
