// The format that server/mudarraj/media/encryption.py writes: a header, then one record per chunk.
import { fromByteArray } from "base64-js";

import type { DecryptionKey } from "@/lib/device/decryption";
import type { RandomAccessReader } from "@/lib/device/download-files";

const MAGIC = 0x4d445231; // "MDR1"
const HEADER_SIZE = 32;
const CHUNK_SIZE = 262_144;
/** A 12-byte nonce and a 16-byte tag. */
const RECORD_OVERHEAD = 28;

export class CorruptFileError extends Error {
  override readonly name = "CorruptFileError";
}

export interface Segment {
  base64: string;
  /** The plaintext offset after the segment's last byte. */
  end: number;
}

export interface EncryptedFile {
  plaintextSize: number;
  /** Decrypts from `start` to `end` (exclusive) or to the end of that chunk, whichever is first. */
  readSegment(start: number, end: number): Promise<Segment>;
}

function parsePlaintextSize(header: Uint8Array, fileSize: number): number {
  if (header.length < HEADER_SIZE)
    throw new CorruptFileError(`The header has ${header.length} bytes`);
  const view = new DataView(header.buffer, header.byteOffset, HEADER_SIZE);
  if (view.getUint32(0) !== MAGIC || view.getUint32(4) !== CHUNK_SIZE)
    throw new CorruptFileError("The header's magic or chunk_size is unknown");

  const plaintextSize = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
  const chunkCount = Math.ceil(plaintextSize / CHUNK_SIZE);
  const expectedSize =
    HEADER_SIZE + plaintextSize + chunkCount * RECORD_OVERHEAD;
  if (fileSize !== expectedSize) {
    throw new CorruptFileError(
      `The file has ${fileSize} bytes; expected ${expectedSize}`,
    );
  }
  return plaintextSize;
}

function buildAdditionalData(
  header: Uint8Array,
  chunkIndex: number,
): Uint8Array {
  const additionalData = new Uint8Array(HEADER_SIZE + 4);
  additionalData.set(header);
  new DataView(additionalData.buffer).setUint32(HEADER_SIZE, chunkIndex);
  return additionalData;
}

/** This and `readSegment` reject with `CorruptFileError`. The caller closes `reader`. */
export async function openEncryptedFile(
  reader: RandomAccessReader,
  key: DecryptionKey,
): Promise<EncryptedFile> {
  const header = await reader.read(0, HEADER_SIZE);
  const plaintextSize = parsePlaintextSize(header, reader.sizeBytes);

  async function readSegment(start: number, end: number): Promise<Segment> {
    const chunkIndex = Math.floor(start / CHUNK_SIZE);
    const chunkStart = chunkIndex * CHUNK_SIZE;
    const chunkEnd = Math.min(chunkStart + CHUNK_SIZE, plaintextSize);
    const record = await reader.read(
      HEADER_SIZE + chunkIndex * (CHUNK_SIZE + RECORD_OVERHEAD),
      chunkEnd - chunkStart + RECORD_OVERHEAD,
    );
    const additionalData = buildAdditionalData(header, chunkIndex);
    try {
      // The socket takes base64, so a whole chunk is never encoded in JavaScript.
      if (start === chunkStart && end >= chunkEnd) {
        const base64 = await key.decryptToBase64(record, additionalData);
        return { base64, end: chunkEnd };
      }
      const chunk = await key.decryptToBytes(record, additionalData);
      const bytes = chunk.subarray(start - chunkStart, end - chunkStart);
      return { base64: fromByteArray(bytes), end: start + bytes.length };
    } catch (cause) {
      throw new CorruptFileError(`Chunk ${chunkIndex} failed authentication`, {
        cause,
      });
    }
  }

  return { plaintextSize, readSegment };
}
