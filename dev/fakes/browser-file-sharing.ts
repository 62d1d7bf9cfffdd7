import { createFakeFileSharing } from "./fake-file-sharing";

/** Saves the file as a download, in place of the share sheet. */
export const browserFileSharing = createFakeFileSharing(
  ({ fileName, content }) => {
    const link = document.createElement("a");
    link.href = `data:application/json,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
  },
);
