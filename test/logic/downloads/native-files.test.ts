import { mkdtempSync, renameSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { fakeRandom } from "@/dev/fakes/fake-random";
import { importWebCryptoKey } from "@/dev/fakes/web-crypto-key";
import { nativeDownloadFiles } from "@/lib/device/native/download-files";
import { createLoopbackPlayback } from "@/lib/downloads/loopback-server";
import type { SavedCopy } from "@/services/player/saved-copy-source";
import { corruptFile } from "@/test/support/downloads";
import { launchDownloadDevice } from "@/test/support/downloads/device";
import { registerCleanup } from "@/test/support/jest/cleanup";
import { Paths } from "@/test/support/mocks/expo-file-system";
import { sendRequest } from "@/test/support/server/send-request";

jest.mock("expo-file-system", () =>
  require("@/test/support/mocks/expo-file-system"),
);

/** A device with the phone's file adapter and the loopback server, and one saved lecture. */
async function launchDeviceWithFiles() {
  const container = mkdtempSync(path.join(tmpdir(), "mudarraj-device-"));
  registerCleanup(async () => rmSync(container, { recursive: true }));
  Paths.document = path.join(container, "first");
  const device = await launchDownloadDevice();
  Object.assign(device.adapters, {
    downloadFiles: nativeDownloadFiles,
    downloadPlayback: createLoopbackPlayback({
      createServer,
      createToken: fakeRandom.createId,
      importKey: importWebCryptoKey,
      openReader: nativeDownloadFiles.openReader,
    }),
  });
  await device.relaunch();
  await device.save();
  return device;
}

async function readCopy(copy: SavedCopy) {
  registerCleanup(async () => copy.close());
  return Buffer.from(await (await sendRequest(new Request(copy.url))).bytes());
}

it("plays after the document directory changes between launches", async () => {
  const device = await launchDeviceWithFiles();
  device.services.stop();
  const nextDirectory = path.join(Paths.document, "../second");
  renameSync(Paths.document, nextDirectory);
  Paths.document = nextDirectory;
  device.goOffline();
  await device.relaunch();

  const video = await readCopy((await device.openCopy()) as SavedCopy);
  expect(video.toString("latin1", 4, 8)).toBe("ftyp");
});

it("marks a download as failed when a chunk fails authentication during playback", async () => {
  const device = await launchDeviceWithFiles();
  await corruptFile(device.services, device.getDownload().localPath, 400_000);

  const copy = (await device.openCopy()) as SavedCopy;
  await expect(readCopy(copy)).rejects.toThrow();
  expect(device.getDownload().failure).toBe("corrupt");
});

it("leaves no file on disk after sign-out", async () => {
  const device = await launchDeviceWithFiles();
  const { localPath } = device.getDownload();
  await device.services.session.signOut();
  expect(await nativeDownloadFiles.listPaths(path.dirname(localPath))).toEqual(
    [],
  );
});
