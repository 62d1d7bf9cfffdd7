import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { DownloadFiles } from "../download-files";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const nativeDownloadFiles: DownloadFiles = {
  getAvailableBytes: () => Paths.availableDiskSpace,
  getSizeBytes: async (path) => getFile(path).size,
  async write(path, offset, bytes) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.ReadWrite);
    try {
      handle.offset = offset;
      await handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  async openReader(path) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size ?? 0,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
  computeSha256: (path) => getFile(path).digest("SHA-256"),
  async listPaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => `${directoryPath}/${name}`);
  },
  async remove(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
