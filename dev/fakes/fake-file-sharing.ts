import type { FileSharing } from "@/lib/device/file-sharing";

interface SharedFile {
  fileName: string;
  content: string;
}

export interface FakeFileSharing extends FileSharing {
  listShared(): SharedFile[];
}

export function createFakeFileSharing(
  onShare?: (file: SharedFile) => void,
): FakeFileSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    listShared: () => [...sharedFiles],
    async shareJson(fileName, content) {
      sharedFiles.push({ fileName, content });
      onShare?.({ fileName, content });
    },
    deleteTemporaryFiles() {},
  };
}
