import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing } from "../file-sharing";

const getDirectory = (): Directory => new Directory(Paths.cache, "shared");

function deleteTemporaryFiles(): void {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const nativeFileSharing: FileSharing = {
  deleteTemporaryFiles,
  async shareJson(fileName, content) {
    const file = new File(getDirectory(), fileName);
    try {
      file.create({ intermediates: true, overwrite: true });
      await file.write(content);
      // iOS makes a second copy unless `fileName` has the extension of this type.
      await shareAsync(file.uri, { mimeType: "application/json" });
    } finally {
      deleteTemporaryFiles();
    }
  },
};
