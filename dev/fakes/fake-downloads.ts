import { toByteArray } from "base64-js";

import type {
  DownloadPlayback,
  PlaybackUrl,
} from "@/lib/device/download-playback";
import { openEncryptedFile } from "@/lib/downloads/encrypted-file";

import {
  createFakeDownloadFiles,
  type FakeDownloadFiles,
  type FileContents,
} from "./fake-download-files";
import { fakeRandom } from "./fake-random";
import { importWebCryptoKey } from "./web-crypto-key";

export interface FakeDownloadOptions {
  /** In memory by default. */
  contents?: FileContents;
  /** By default, a URL that only the mocked video player accepts. */
  createUrl?(plaintextChunks: Uint8Array<ArrayBuffer>[]): PlaybackUrl;
}

interface FakeDownloadAdapters {
  downloadFiles: FakeDownloadFiles;
  downloadPlayback: DownloadPlayback;
}

function createInertUrl(): PlaybackUrl {
  return { url: `blob:${fakeRandom.createId()}`, close: () => undefined };
}

/** Playback decrypts the whole file with the production decryptor, in place of a loopback server. */
export function createFakeDownloadAdapters({
  contents,
  createUrl = createInertUrl,
}: FakeDownloadOptions = {}): FakeDownloadAdapters {
  const downloadFiles = createFakeDownloadFiles(contents);
  return {
    downloadFiles,
    downloadPlayback: {
      async open({ path, key }) {
        const { plaintextSize, readSegment } = await openEncryptedFile(
          await downloadFiles.openReader(path),
          await importWebCryptoKey(key),
        );
        const chunks: Uint8Array<ArrayBuffer>[] = [];
        for (let offset = 0; offset < plaintextSize;) {
          const segment = await readSegment(offset, plaintextSize);
          chunks.push(toByteArray(segment.base64).slice());
          offset = segment.end;
        }
        return createUrl(chunks);
      },
    },
  };
}
