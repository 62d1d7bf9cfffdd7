import type { SavedCopy } from "@/services/player/saved-copy-source";
import { getDaysLeft } from "@/lib/downloads/download";
import { corruptFile } from "@/test/support/downloads";
import {
  launchDownloadDevice,
  LECTURE_ID,
} from "@/test/support/downloads/device";
import { server } from "@/test/support/jest/server";

const DAY_MS = 24 * 3600 * 1000;

let device: Awaited<ReturnType<typeof launchDownloadDevice>>;

beforeEach(async () => {
  device = await launchDownloadDevice();
  await device.save();
  await device.requests.waitUntilIdle();
  device.parts.reset();
});

/** Moves the device's clock while the app is closed. */
async function relaunchAfterDays(dayCount: number) {
  device.services.stop();
  device.adapters.clock.shiftWallClock(dayCount * DAY_MS);
  await device.relaunch();
}

function getCurrentDaysLeft() {
  const { timeMs } = device.account.downloads.licenceTime.getState();
  return getDaysLeft(device.getDownload(), timeMs);
}

describe("offline", () => {
  beforeEach(() => device.goOffline());

  it("plays on day 29", async () => {
    await relaunchAfterDays(29.9);
    expect(await device.openCopy()).toMatchObject({ status: "playable" });
  });

  it("refuses to play after 30 days", async () => {
    await relaunchAfterDays(30.1);
    expect(await device.openCopy()).toEqual({ status: "expired" });
  });

  it("expires while the app stays open", () => {
    device.adapters.clock.advance(30.1 * DAY_MS);
    expect(device.getDownload().status).toBe("expired");
  });

  it("stays expired when the clock is set back", async () => {
    await relaunchAfterDays(31);
    await relaunchAfterDays(-20);
    expect(await device.openCopy()).toEqual({ status: "expired" });
  });

  it("keeps counting days after the clock is set back", async () => {
    await relaunchAfterDays(20);
    await relaunchAfterDays(-365);
    await relaunchAfterDays(4);
    expect(getCurrentDaysLeft()).toBe(6);
  });

  it("counts the time in the open app although the clock is set back by as much", () => {
    device.adapters.clock.shiftWallClock(-10 * DAY_MS);
    device.adapters.clock.advance(10 * DAY_MS);
    expect(getCurrentDaysLeft()).toBe(20);
  });
});

describe("renewal", () => {
  it("renews an expired licence for 30 days without a new download", async () => {
    device.goOffline();
    await server.advanceClock((31 * DAY_MS) / 1000);
    await relaunchAfterDays(31);
    device.goOnline();
    await device.waitFor("done");
    expect(getCurrentDaysLeft()).toBe(30);
    expect(device.parts.starts).toEqual([]);
  });

  it("renews when the app returns to the foreground", async () => {
    const previous = device.getDownload().licence?.expiresAt;
    await server.advanceClock(60);
    device.adapters.appState.setActive(false);
    device.adapters.appState.setActive(true);
    const { status } = await device.waitFor(
      ({ licence }) => licence?.expiresAt !== previous,
    );
    expect(status).toBe("done");
  });

  it("renews when an expired lecture is opened online", async () => {
    device.adapters.clock.shiftWallClock(365 * DAY_MS);
    expect(await device.openCopy()).toMatchObject({ status: "playable" });
  });

  it("keeps the copy when the request fails", async () => {
    device.requests.fail("POST /downloads/renewals");
    await device.account.sync();
    expect(await device.openCopy()).toMatchObject({ status: "playable" });
  });

  it("downloads the new video when the saved one was replaced", async () => {
    const saved = device.getDownload();
    const licence = { ...saved.licence!, mediaId: "previous-video" };
    device.account.downloads.store.setState({
      byLectureId: { [LECTURE_ID]: { ...saved, licence } },
    });
    await device.account.sync();
    const { localPath } = await device.waitFor("done");
    expect(localPath).not.toBe(saved.localPath);
    expect(await device.adapters.downloadFiles.listPaths()).toEqual([
      localPath,
    ]);
  });

  it("deletes the file and key of a lecture that the user is not entitled to", async () => {
    const id = "medical-biochemistry-01";
    const lecture = { ...device.lecture, id };
    device.account.downloads.store.setState({
      byLectureId: { [id]: { ...device.getDownload(), lecture } },
    });
    await device.account.sync();
    expect(device.getDownload(id)).toMatchObject({
      status: "failed",
      failure: "notEntitled",
      licence: null,
    });
    expect(await device.adapters.downloadFiles.listPaths()).toEqual([]);
  });
});

describe("playback", () => {
  const openCopy = (onUrlChange?: (url: string) => void) =>
    device.openCopy(onUrlChange) as Promise<SavedCopy>;
  const corruptSavedFile = () =>
    corruptFile(device.services, device.getDownload().localPath, 400_000);

  it("marks a file that fails authentication as failed", async () => {
    await corruptSavedFile();
    expect(await device.openCopy()).toEqual({ status: "unavailable" });
    expect(device.getDownload().failure).toBe("corrupt");
  });

  it("downloads a file again after it failed authentication", async () => {
    await corruptSavedFile();
    await device.openCopy();
    device.account.downloads.resume([LECTURE_ID]);
    await device.waitFor("done");
    expect(await device.openCopy()).toMatchObject({ status: "playable" });
  });

  it("deletes the transcripts with a discarded file", async () => {
    await corruptSavedFile();
    await device.openCopy();
    expect(device.account.transcripts.getSaved(LECTURE_ID)).toBeUndefined();
  });

  it("marks a missing file as failed", async () => {
    await device.adapters.downloadFiles.remove(device.getDownload().localPath);
    await device.openCopy();
    expect(device.getDownload().failure).toBe("corrupt");
  });

  it("marks a file that changed during playback as failed", async () => {
    const copy = await openCopy();
    await corruptSavedFile();
    copy.reportFailure();
    expect((await device.waitFor("failed")).failure).toBe("corrupt");
  });

  it("keeps an intact file after a player error", async () => {
    const digest = jest.spyOn(device.adapters.downloadFiles, "computeSha256");
    (await openCopy()).reportFailure();
    await device.requests.waitUntilIdle();
    await digest.mock.results[0].value;
    await device.requests.waitUntilIdle();
    expect(device.getDownload().status).toBe("done");
  });

  it("gives the player a new URL on return to the foreground", async () => {
    const { promise, resolve } = Promise.withResolvers<string>();
    const copy = await openCopy(resolve);
    device.adapters.appState.setActive(false);
    device.adapters.appState.setActive(true);
    expect(await promise).not.toBe(copy.url);
  });
});
