import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as KeepAwake from "expo-keep-awake";

import * as TextModule from "@/components/ui/text";
import { DOWNLOAD_LIMIT_BYTES } from "@/lib/downloads/space";
import { pressButton, pressControl } from "@/test/support/controls";
import { enrolInCourses, watchLectures } from "@/test/support/courses";
import {
  corruptFile,
  enqueueLectures,
  loadLecture,
  saveLectures,
  waitForDownload,
} from "@/test/support/downloads";
import { interceptParts } from "@/test/support/downloads/media-requests";
import {
  COURSE_PATH,
  fetchLectureProgress,
  LECTURE_DURATION_SEC,
  LECTURE_ID,
} from "@/test/support/player/demo-lecture";
import {
  createEnrolledAccount,
  launchPlayer,
} from "@/test/support/player/screen";
import { createAccount, launchApp, type TestApp } from "@/test/support/screens";
import { fetchServerProgress } from "@/test/support/services/free-course";

const DOWNLOADS_PATH = "/learning?tab=downloads";
const TITLE = "The thoracic wall";
const OTHER_LECTURE_ID = "human-anatomy-1-02";
const SAVED_SUMMARY = "SD · 735 KB · 30 days left";

async function launchEnrolled(path = DOWNLOADS_PATH) {
  return launchApp({ as: await createEnrolledAccount(), path });
}

function getDownloads(app: TestApp) {
  return app.services.session.store.getState().account!.downloads;
}

afterEach(() => jest.restoreAllMocks());

it("acceptance 6: a downloaded lecture plays in airplane mode, and its progress syncs on reconnect", async () => {
  const app = await launchPlayer();
  await pressButton("Save for offline");
  await screen.findByRole("button", { name: "Saved" });
  await app.requests.waitUntilIdle();
  await app.goOffline();
  await app.relaunch(DOWNLOADS_PATH);

  await pressButton(`${TITLE}, ${SAVED_SUMMARY}`);
  await app.video.load(LECTURE_DURATION_SEC);
  expect(app.video.getPlayer()).toMatchObject({
    playing: true,
    source: { uri: expect.stringMatching(/^blob:/) },
  });
  await app.video.jumpTo(120);
  await pressButton("Close the player");

  await app.goOnline();
  await waitFor(async () =>
    expect((await fetchLectureProgress(app.account))?.positionSec).toBe(120),
  );
});

it("syncs 2 of 5 lectures completed offline on reconnecting at Home", async () => {
  const account = await createAccount();
  await enrolInCourses(account, "data-structures");
  const app = await launchApp({ as: account });
  const saved = await saveLectures(
    app.services,
    "data-structures-01",
    "data-structures-02",
  );
  await app.goOffline();
  for (const { lecture } of saved) {
    await app.navigate(`/lecture/${lecture.id}?courseId=data-structures`);
    await app.video.load(lecture.durationSec);
    await app.video.jumpTo(lecture.durationSec * 0.95);
    await pressButton("Close the player");
  }

  await app.goOnline();
  await waitFor(async () =>
    expect(await fetchServerProgress(account)).toMatchObject([
      { completed: true },
      { completed: true },
    ]),
  );
});

it("shows a course's size before it saves the course at the chosen quality", async () => {
  const account = await createAccount();
  await enrolInCourses(account, "first-aid-essentials");
  const app = await launchApp({
    as: account,
    path: "/course/first-aid-essentials",
  });
  await pressButton(/^Save course · [\d.]+ [KM]B$/);
  await pressControl("radio", /^Audio only · \d+ KB/);
  await pressButton(/^Download \d+ KB$/);

  await screen.findByRole("button", { name: "Saved on this device" });
  expect(
    Object.values(getDownloads(app).store.getState().byLectureId),
  ).toMatchObject([{ quality: "audio" }, { quality: "audio" }]);
});

it("says that the device is full and starts nothing", async () => {
  const app = await launchEnrolled(COURSE_PATH);
  app.adapters.downloadFiles.setAvailableBytes(0);
  await pressButton(`Download ${TITLE}`);

  await screen.findByText("Not enough space");
  expect(screen.getByText(/This device’s storage is full/)).toBeOnTheScreen();
  expect(getDownloads(app).store.getState().byLectureId).toEqual({});
});

it("names the 5 GB limit when queued lectures have reached it", async () => {
  const app = await launchEnrolled(COURSE_PATH);
  const lecture = await loadLecture(app.services, OTHER_LECTURE_ID);
  await app.goOnline({ isWifi: false });
  getDownloads(app).enqueue([
    { ...lecture, sizeSdBytes: DOWNLOAD_LIMIT_BYTES },
  ]);
  await pressButton(`Download ${TITLE}`);

  expect(
    await screen.findByText(/over the 5 GB download limit/),
  ).toBeOnTheScreen();
});

it("waits for Wi-Fi until the user allows mobile data", async () => {
  const app = await launchEnrolled();
  await app.goOnline({ isWifi: false });
  await enqueueLectures(app.services, LECTURE_ID);
  await screen.findByText("Waiting for Wi-Fi · 735 KB");
  await pressButton("Allow mobile data");

  expect(await screen.findByText(SAVED_SUMMARY)).toBeOnTheScreen();
});

it("pauses and resumes a download", async () => {
  const app = await launchEnrolled();
  const parts = interceptParts();
  const stalled = parts.stallFrom(1);
  await enqueueLectures(app.services, LECTURE_ID);
  await stalled;
  await pressButton(`Pause ${TITLE}`);
  await screen.findByText("Paused · 128 KB of 735 KB");
  parts.reset();
  await pressButton(`Resume ${TITLE}`);

  expect(await screen.findByText(SAVED_SUMMARY)).toBeOnTheScreen();
});

it("keeps the screen on once a download runs", async () => {
  const keepAwake = jest.spyOn(KeepAwake, "useKeepAwake");
  const app = await launchEnrolled();
  await app.goOnline({ isWifi: false });
  await enqueueLectures(app.services, LECTURE_ID);
  await screen.findByText("Waiting for Wi-Fi · 735 KB");
  expect(keepAwake).not.toHaveBeenCalled();
  void interceptParts().stallFrom(0);
  await app.goOnline();

  await waitFor(() => expect(keepAwake).toHaveBeenCalled());
});

it("offers Retry when the transfer ends 100 bytes short", async () => {
  const app = await launchEnrolled();
  const { sizeSdBytes } = await loadLecture(app.services, LECTURE_ID);
  const parts = interceptParts();
  parts.shortenFile(sizeSdBytes - 100);
  await enqueueLectures(app.services, LECTURE_ID);
  await screen.findByText("Download failed");
  parts.reset();
  await pressButton(`Retry ${TITLE}`);

  expect(await screen.findByText(SAVED_SUMMARY)).toBeOnTheScreen();
});

it("streams a lecture whose saved file is damaged, and marks the download as failed", async () => {
  const app = await launchEnrolled();
  const [{ localPath }] = await saveLectures(app.services, LECTURE_ID);
  await corruptFile(app.services, localPath, 400_000);
  await pressButton(`${TITLE}, ${SAVED_SUMMARY}`);
  await app.video.load(LECTURE_DURATION_SEC);

  expect(app.video.getPlayer().source).toMatchObject({
    uri: expect.stringContaining("/media/"),
  });
  expect(
    screen.getByRole("button", { name: "Download failed" }),
  ).toBeOnTheScreen();
});

it("needs a connection to play an expired download", async () => {
  const app = await launchEnrolled();
  await saveLectures(app.services, LECTURE_ID);
  await app.requests.waitUntilIdle();
  await app.goOffline();
  app.adapters.clock.advance(31 * 24 * 3600 * 1000);
  await pressButton(`${TITLE}, Expired · connect to renew`);

  expect(
    await screen.findByText("Your saved copy has expired"),
  ).toBeOnTheScreen();
});

it("deletes a download from its sheet", async () => {
  const app = await launchEnrolled();
  await saveLectures(app.services, LECTURE_ID);
  await pressButton(`Download options for ${TITLE}`);
  await pressButton("Delete download");

  await screen.findByText("No downloads yet");
  expect(await app.adapters.downloadFiles.listPaths()).toEqual([]);
});

it("deletes only the completed lectures after a confirmation", async () => {
  const account = await createAccount();
  await watchLectures(account, { [LECTURE_ID]: 1 });
  const app = await launchApp({ as: account, path: DOWNLOADS_PATH });
  await saveLectures(app.services, LECTURE_ID, OTHER_LECTURE_ID);
  await pressButton("Manage downloads");
  await pressButton(/^Delete completed lectures, 1 lecture/);
  await pressButton("Delete");

  await screen.findByText("Deleted from this device");
  expect(Object.keys(getDownloads(app).store.getState().byLectureId)).toEqual([
    OTHER_LECTURE_ID,
  ]);
});

it("stores the quality and Wi-Fi settings of Profile", async () => {
  const app = await launchApp({ path: "/profile" });
  await pressButton("Download quality, SD");
  await pressControl("radio", /^HD/);
  await fireEvent.press(
    await screen.findByRole("switch", { name: "Download on Wi-Fi only" }),
  );
  await app.relaunch("/profile");

  await screen.findByRole("button", { name: "Download quality, HD" });
  expect(
    screen.getByRole("switch", { name: "Download on Wi-Fi only" }),
  ).not.toBeChecked();
});

it("re-renders only the affected row when a part arrives", async () => {
  const renderText = jest.spyOn(TextModule, "Text");
  const app = await launchEnrolled();
  await saveLectures(app.services, OTHER_LECTURE_ID);
  const parts = interceptParts();
  const firstPart = Promise.withResolvers<void>();
  parts.handler = async (send) => {
    void parts.stallFrom(1);
    await firstPart.promise;
    return send();
  };
  await enqueueLectures(app.services, LECTURE_ID);
  await waitFor(() => expect(parts.starts).toEqual([0]));
  await screen.findByText("Downloading · 735 KB");
  await app.requests.waitUntilIdle();

  renderText.mockClear();
  firstPart.resolve();
  await waitForDownload(app.services, LECTURE_ID, (row) => row.bytesDone > 0);
  const summary = "Downloading · 128 KB of 735 KB";
  await screen.findByText(summary);
  const texts = renderText.mock.calls.map(([{ children }]) => children);
  expect(texts.filter((text) => text !== TITLE)).toEqual([summary]);
});
