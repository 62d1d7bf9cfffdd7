import { toByteArray } from "base64-js";

import type { ImagePicker, PickResult } from "@/lib/device/image-picker";

export interface FakeImagePicker extends ImagePicker {
  /** Sets what the user picks from now on. An image's `uri` is a data URL. */
  setResult(result: PickResult): void;
}

// A grey PNG of one pixel.
const SAMPLE_IMAGE_URI =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGM4AQAAygDJmcpdfgAAAABJRU5ErkJggg==";

export function createFakeImagePicker(): FakeImagePicker {
  let nextResult: PickResult = { uri: SAMPLE_IMAGE_URI };
  const deletedUris = new Set<string>();

  return {
    setResult(result) {
      nextResult = result;
    },
    async pick() {
      if (typeof nextResult === "object") deletedUris.delete(nextResult.uri);
      return nextResult;
    },
    async openFile({ uri }) {
      if (deletedUris.has(uri)) return null;
      const bytes = Uint8Array.from(toByteArray(uri.split(",")[1]));
      return new File([bytes], "photo");
    },
    deleteFile({ uri }) {
      deletedUris.add(uri);
    },
  };
}
