import { createStore, del, get, keys, set } from "idb-keyval";

import type { FakeDownloadOptions } from "./fakes/fake-downloads";

const store = createStore("mudarraj", "downloads");

/** Encrypted files persist in IndexedDB, and the plaintext exists only as a Blob. */
export const BROWSER_DOWNLOAD_OPTIONS: FakeDownloadOptions = {
  contents: {
    get: (path) => get(path, store),
    set: (path, content) => set(path, content, store),
    delete: (path) => del(path, store),
    keys: () => keys<string>(store),
  },
  createUrl(plaintextChunks) {
    const blob = new Blob(plaintextChunks, { type: "video/mp4" });
    const url = URL.createObjectURL(blob);
    return { url, close: () => URL.revokeObjectURL(url) };
  },
};
