import type { DownloadFiles } from "@/lib/device/download-files";

const DEFAULT_AVAILABLE_BYTES = 32 * 1024 ** 3;

type Bytes = Uint8Array<ArrayBuffer>;

/** Whole files by path: a Map, or IndexedDB in a browser. */
export interface FileContents {
  get(path: string): Bytes | undefined | Promise<Bytes | undefined>;
  set(path: string, content: Bytes): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

export interface FakeDownloadFiles extends DownloadFiles {
  setAvailableBytes(availableBytes: number): void;
  /** Every file when `directory` is omitted. */
  listPaths(directory?: string): Promise<string[]>;
}

export function createFakeDownloadFiles(
  contents: FileContents = new Map<string, Bytes>(),
): FakeDownloadFiles {
  let availableBytes = DEFAULT_AVAILABLE_BYTES;

  async function readFile(path: string): Promise<Bytes> {
    const content = await contents.get(path);
    if (!content) throw new Error(`No file exists at path ${path}`);
    return content;
  }

  return {
    getAvailableBytes: () => availableBytes,
    setAvailableBytes(value) {
      availableBytes = value;
    },
    getSizeBytes: async (path) => (await contents.get(path))?.length ?? 0,
    async write(path, offset, bytes) {
      const previous = (await contents.get(path)) ?? [];
      const content = new Uint8Array(
        Math.max(previous.length, offset + bytes.length),
      );
      content.set(previous);
      content.set(bytes, offset);
      await contents.set(path, content);
    },
    async openReader(path) {
      const content = await readFile(path);
      return {
        sizeBytes: content.length,
        read: async (offset, length) => content.slice(offset, offset + length),
        close: () => undefined,
      };
    },
    async computeSha256(path) {
      const digest = await crypto.subtle.digest(
        "SHA-256",
        await readFile(path),
      );
      return Array.from(new Uint8Array(digest), (byte) =>
        byte.toString(16).padStart(2, "0"),
      ).join("");
    },
    listPaths: async (directory) =>
      [...(await contents.keys())].filter(
        (path) => !directory || path.startsWith(`${directory}/`),
      ),
    async remove(path) {
      await contents.delete(path);
    },
  };
}
