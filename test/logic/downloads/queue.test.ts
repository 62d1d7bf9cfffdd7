import { setImmediate } from "node:timers/promises";

import { STALL_TIMEOUT_MS } from "@/lib/downloads/parts";
import { DISK_MARGIN_BYTES, DOWNLOAD_LIMIT_BYTES } from "@/lib/downloads/space";
import { RETRY_DELAYS_MS } from "@/services/downloads/transfer";
import {
  corruptFile,
  enqueueLectures,
  loadLecture,
  saveLectures,
  waitForDownload,
} from "@/test/support/downloads";
import {
  launchDownloadDevice,
  LECTURE_ID,
  OTHER_LECTURE_ID,
} from "@/test/support/downloads/device";
import { createAccount, server } from "@/test/support/jest/server";

let device: Awaited<ReturnType<typeof launchDownloadDevice>>;

beforeEach(async () => {
  device = await launchDownloadDevice();
});

async function exhaustRetries() {
  while (device.getDownload().status === "downloading") {
    await device.requests.waitUntilIdle();
    device.adapters.clock.advance(Math.max(...RETRY_DELAYS_MS));
    await device.requests.waitUntilIdle();
  }
}

describe("saving", () => {
  it("stores the file whose digest the licence names", async () => {
    const { localPath, licence } = await device.save();
    expect(await device.adapters.downloadFiles.computeSha256(localPath)).toBe(
      licence?.sha256,
    );
  });

  it("downloads the quality of the setting", async () => {
    device.account.downloads.settings.setState({ quality: "audio" });
    expect((await device.save()).bytesDone).toBe(device.lecture.sizeAudioBytes);
  });

  it("runs one download at a time", async () => {
    await device.stallAt40Percent();
    await enqueueLectures(device.services, OTHER_LECTURE_ID);
    expect(device.getDownload(OTHER_LECTURE_ID).status).toBe("queued");
  });

  it("leaves a saved lecture alone when it is saved again", async () => {
    const download = await device.save();
    await device.enqueue();
    expect(device.getDownload()).toBe(download);
  });

  it("keeps the transcripts", async () => {
    await device.save();
    await device.requests.waitUntilIdle();
    expect(device.account.transcripts.getSaved(LECTURE_ID)).toHaveLength(2);
  });

  it("caches the enrolment that saving a free course's lecture creates", async () => {
    await saveLectures(device.services, "physiology-02");
    await device.requests.waitUntilIdle();
    device.goOffline();
    const course = await device.account.catalogue.loadCourse("physiology");
    expect(course.isEnrolled).toBe(true);
  });

  it("fails a locked lecture and continues with the next", async () => {
    const lockedId = "medical-biochemistry-01";
    await enqueueLectures(device.services, lockedId, LECTURE_ID);
    await device.waitFor("done");
    expect(device.getDownload(lockedId).failure).toBe("notEntitled");
  });
});

describe("interruptions", () => {
  it("continues from the last whole part after a disconnect at 40%", async () => {
    const offset = await device.stallAt40Percent();
    device.goOffline();
    expect(device.getDownload().status).toBe("queued");
    device.goOnline();
    await device.waitFor("done");
    expect(device.parts.starts[0]).toBe(offset);
  });

  it("continues from the last whole part after a force-quit at 40%", async () => {
    const offset = await device.stallAt40Percent();
    await device.relaunch();
    await device.waitFor("done");
    expect(device.parts.starts[0]).toBe(offset);
  });

  it("is not stuck at downloading after a force-quit and an offline launch", async () => {
    await device.stallAt40Percent();
    device.services.stop();
    device.goOffline();
    await device.relaunch();
    expect(device.getDownload().status).toBe("queued");
  });

  it("continues from the last whole part after a pause", async () => {
    const offset = await device.stallAt40Percent();
    device.account.downloads.pause([LECTURE_ID]);
    device.account.downloads.resume([LECTURE_ID]);
    await device.waitFor("done");
    expect(device.parts.starts[0]).toBe(offset);
  });

  it("stays paused after a relaunch", async () => {
    await device.stallAt40Percent();
    device.account.downloads.pause([LECTURE_ID]);
    await device.relaunch();
    await device.account.sync();
    expect(device.getDownload().status).toBe("paused");
  });

  it("requests a stalled part again", async () => {
    const offset = await device.stallAt40Percent();
    device.adapters.clock.advance(STALL_TIMEOUT_MS);
    await device.waitFor("done");
    expect(device.parts.starts[0]).toBe(offset);
  });

  it("continues with a new URL when the signed URL expires", async () => {
    const statuses: number[] = [];
    device.parts.handler = async (send) => {
      if (statuses.length === 1) await server.advanceClock(3601);
      const response = await send();
      statuses.push(response.status);
      return response;
    };
    await device.save();
    expect(statuses.slice(0, 3)).toEqual([206, 403, 206]);
    expect(device.parts.starts[2]).toBe(device.parts.starts[1]);
    await server.reset();
  });

  it("restarts when the partial file has disappeared", async () => {
    await device.stallAt40Percent();
    await device.adapters.downloadFiles.remove(device.getDownload().localPath);
    await device.relaunch();
    await device.waitFor("done");
    expect(device.parts.starts[0]).toBe(0);
  });

  it("fails after its retries while the server keeps failing", async () => {
    device.requests.fail("GET /media", 503);
    await device.enqueue();
    await exhaustRetries();
    expect(device.getDownload().failure).toBe("interrupted");
    expect(device.parts.starts).toHaveLength(RETRY_DELAYS_MS.length + 1);
  });

  it("resumes an interrupted download at the next sync", async () => {
    const restoreRequests = device.requests.abort("GET /media");
    await device.enqueue();
    await exhaustRetries();
    restoreRequests();
    await device.account.sync();
    expect(await device.waitFor("done")).toMatchObject({ failure: null });
  });
});

describe("verification", () => {
  it("is never done when the transfer ends 100 bytes short", async () => {
    device.parts.shortenFile(device.lecture.sizeSdBytes - 100);
    await device.enqueue();
    const { status } = await device.waitFor(({ status }) =>
      ["done", "failed"].includes(status),
    );
    expect(status).toBe("failed");
  });

  it("discards a file whose digest differs", async () => {
    await device.stallAt40Percent();
    await corruptFile(device.services, device.getDownload().localPath, 5000);
    await device.relaunch();
    expect((await device.waitFor("failed")).failure).toBe("corrupt");
    await setImmediate();
    expect(await device.adapters.downloadFiles.listPaths()).toEqual([]);
  });
});

describe("Wi-Fi only", () => {
  it("stays queued on mobile data and starts on Wi-Fi", async () => {
    device.adapters.network.setStatus({ isWifi: false });
    await device.enqueue();
    expect(device.getDownload().status).toBe("queued");
    device.adapters.network.setStatus({ isWifi: true });
    expect(device.getDownload().status).toBe("downloading");
  });

  it("stops a running download when Wi-Fi ends", async () => {
    await device.stallAt40Percent();
    device.adapters.network.setStatus({ isWifi: false });
    await device.requests.waitUntilIdle();
    expect(device.getDownload().status).toBe("queued");
    expect(device.parts.starts).toEqual([]);
  });

  it("starts on mobile data when the setting is turned off", async () => {
    device.adapters.network.setStatus({ isWifi: false });
    await device.enqueue();
    device.account.downloads.settings.setState({ isWifiOnly: false });
    expect(device.getDownload().status).toBe("downloading");
  });
});

describe("space", () => {
  async function enqueueLargeLecture(sizeSdBytes: number) {
    device.adapters.network.setStatus({ isWifi: false });
    const lecture = await loadLecture(device.services, OTHER_LECTURE_ID);
    device.account.downloads.enqueue([{ ...lecture, sizeSdBytes }]);
  }

  it("accepts a lecture that fills the 5 GB exactly", async () => {
    await enqueueLargeLecture(
      DOWNLOAD_LIMIT_BYTES - device.lecture.sizeSdBytes,
    );
    expect(await device.enqueue()).toBeNull();
  });

  it("counts queued bytes towards the 5 GB", async () => {
    await enqueueLargeLecture(
      DOWNLOAD_LIMIT_BYTES - device.lecture.sizeSdBytes + 1,
    );
    expect(await device.enqueue()).toEqual({
      reason: "limitReached",
      missingBytes: 1,
    });
  });

  it("queues none of the lectures when the disk cannot hold them all", async () => {
    device.adapters.downloadFiles.setAvailableBytes(
      DISK_MARGIN_BYTES + device.lecture.sizeSdBytes,
    );
    expect(
      await enqueueLectures(device.services, LECTURE_ID, OTHER_LECTURE_ID),
    ).toMatchObject({ reason: "diskFull" });
    expect(device.getDownload()).toBeUndefined();
  });

  it("keeps the stored parts when the disk fills during a download", async () => {
    const offset = await device.stallAt40Percent();
    device.adapters.downloadFiles.setAvailableBytes(0);
    await device.relaunch();
    expect(await device.waitFor("failed")).toMatchObject({
      failure: "diskFull",
      bytesDone: offset,
    });
  });

  it("does not retry a download that no longer fits", async () => {
    const lockedId = "medical-biochemistry-01";
    await enqueueLectures(device.services, lockedId);
    await waitForDownload(device.services, lockedId, "failed");
    await enqueueLargeLecture(DOWNLOAD_LIMIT_BYTES);
    device.account.downloads.resume([lockedId]);
    expect(device.getDownload(lockedId).failure).toBe("limitReached");
  });
});

describe("removal", () => {
  const listPaths = () => device.adapters.downloadFiles.listPaths();

  it("deletes the file and the transcripts", async () => {
    await device.save();
    await device.requests.waitUntilIdle();
    device.account.downloads.remove([LECTURE_ID]);
    expect(await listPaths()).toEqual([]);
    expect(device.account.transcripts.getSaved(LECTURE_ID)).toBeUndefined();
  });

  it("leaves no file when a download is deleted during a write", async () => {
    const { downloadFiles } = device.adapters;
    const { write } = downloadFiles;
    const written = new Promise((resolve) => {
      downloadFiles.write = (...parameters) => {
        device.account.downloads.remove([LECTURE_ID]);
        return write(...parameters).then(resolve);
      };
    });
    await device.enqueue();
    await written;
    await setImmediate();
    expect(await listPaths()).toEqual([]);
  });

  it("deletes at launch a file that no download refers to", async () => {
    const { localPath } = await device.save();
    await device.adapters.downloadFiles.write(
      `${localPath}.orphan`,
      0,
      Uint8Array.of(1),
    );
    await device.relaunch();
    await setImmediate();
    expect(await listPaths()).toEqual([localPath]);
  });

  it("deletes complete and partial files at sign-out", async () => {
    await saveLectures(device.services, OTHER_LECTURE_ID);
    await device.stallAt40Percent();
    await device.services.session.signOut();
    expect(await listPaths()).toEqual([]);
  });

  it("keeps an account's downloads from another account, for its return", async () => {
    await device.save();
    await device.signIn(await createAccount());
    expect(await device.openCopy()).toEqual({ status: "unavailable" });
    await device.signIn(device.user);
    expect(await device.openCopy()).toMatchObject({ status: "playable" });
  });
});
