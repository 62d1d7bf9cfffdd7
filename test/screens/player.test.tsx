import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";

import { SLOW_CONNECTION_DELAY_MS } from "@/components/player/slow-connection-notice";
import * as TextModule from "@/components/ui/text";
import { PORTRAIT_LOCK_MS } from "@/hooks/player/use-fullscreen";
import { readData } from "@/lib/api/client";
import { pressButton, pressControl } from "@/test/support/controls";
import { payWithCard } from "@/test/support/payments/screen";
import { TEST_CARDS } from "@/test/support/payments/test-card-method";
import {
  COURSE_ID,
  COURSE_PATH,
  fetchLectureProgress,
  getLecturePath,
  LECTURE_DURATION_SEC,
  LOCKED_LECTURE_PATH,
} from "@/test/support/player/demo-lecture";
import {
  createEnrolledAccount,
  dragSeekBar,
  launchPlayer,
} from "@/test/support/player/screen";
import { createAccount, launchApp } from "@/test/support/screens";

it("acceptance 3: a lecture played to 95% is completed and the course shows 1/12", async () => {
  const app = await launchApp({ path: "/browse" });
  await fireEvent.changeText(await screen.findByRole("searchbox"), "MED101");
  await pressButton(/Human Anatomy I/);
  await pressButton("Enrol");
  await screen.findByText("0/12 lectures completed");
  await pressButton(/^Lecture 1,/);
  await app.video.load(LECTURE_DURATION_SEC);
  await app.video.jumpTo(LECTURE_DURATION_SEC * 0.95);
  await pressButton("Close the player");

  await screen.findByRole("button", { name: /^Lecture 1,.*Completed/ });
  expect(screen.getByText("1/12 lectures completed")).toBeOnTheScreen();
});

it("acceptance 5: playback resumes at 3:20 after a force-quit", async () => {
  const app = await launchPlayer();
  await app.video.jumpTo(180);
  await app.video.playFor(20);
  await app.relaunch(COURSE_PATH);
  await pressButton(/^Lecture 1,/);
  await app.video.load(LECTURE_DURATION_SEC);

  const { currentTime } = app.video.getPlayer();
  expect(Math.abs(currentTime - 200)).toBeLessThanOrEqual(15);
});

it("resumes at 200 s on a second device", async () => {
  const firstDevice = await launchPlayer();
  await firstDevice.video.jumpTo(200);
  await pressButton("Close the player");
  await waitFor(async () =>
    expect(await fetchLectureProgress(firstDevice.account)).toBeDefined(),
  );
  await firstDevice.quit();

  const secondDevice = await launchPlayer({ as: firstDevice.account });
  await waitFor(() =>
    expect(secondDevice.video.getPlayer().currentTime).toBe(200),
  );
});

it("enrols the student who plays a free lecture", async () => {
  const app = await launchPlayer({ as: await createAccount() });
  await app.navigate(COURSE_PATH);
  await screen.findByText("0/12 lectures completed");
  const { items } = await readData(app.account.api.GET("/enrolments"));
  expect(items.map((course) => course.id)).toEqual([COURSE_ID]);
});

it("shows the locked state for a paid course without an enrolment", async () => {
  await launchApp({ path: LOCKED_LECTURE_PATH });
  expect(await screen.findByText("This lecture is locked")).toBeOnTheScreen();
});

it("says that the lecture of a withdrawn course is unavailable", async () => {
  await launchApp({ path: "/lecture/withdrawn-01?courseId=withdrawn" });
  expect(
    await screen.findByText("This lecture isn’t available"),
  ).toBeOnTheScreen();
});

it("plays the lecture after a purchase from the locked state", async () => {
  const app = await launchApp({ path: LOCKED_LECTURE_PATH });
  await pressButton("Buy");
  await payWithCard(TEST_CARDS.succeeds);
  await screen.findByText("Payment successful");
  await pressButton("Done");
  await app.video.load(LECTURE_DURATION_SEC);
  expect(app.video.getPlayer().playing).toBe(true);
});

it("plays again with Retry after the renewed URL has failed too", async () => {
  const app = await launchPlayer();
  await app.video.jumpTo(90);
  await app.video.fail();
  await app.video.load(LECTURE_DURATION_SEC);
  await app.video.fail();
  await pressButton("Retry");
  await app.video.load(LECTURE_DURATION_SEC);
  expect(app.video.getPlayer()).toMatchObject({
    currentTime: 90,
    playing: true,
  });
});

it("says that an unsaved lecture needs a connection", async () => {
  const app = await launchApp({ path: COURSE_PATH });
  await screen.findByRole("button", { name: "Enrol" });
  await app.goOffline();
  await app.navigate(getLecturePath());
  expect(await screen.findByText(/lecture isn’t saved/)).toBeOnTheScreen();
});

it("blocks screen capture only while the player is open", async () => {
  const app = await launchPlayer();
  expect(app.adapters.screenCapture.isPrevented()).toBe(true);
  await pressButton("Close the player");
  await waitFor(() =>
    expect(app.adapters.screenCapture.isPrevented()).toBe(false),
  );
});

it("keeps capture blocked when one player opens over another", async () => {
  const app = await launchPlayer();
  await act(() => router.push(getLecturePath(`${COURSE_ID}-02`)));
  await screen.findByText(/Lecture 2 of 12/);
  expect(app.adapters.screenCapture.isPrevented()).toBe(true);
});

it("pauses under another screen", async () => {
  const app = await launchPlayer();
  await app.navigate(COURSE_PATH);
  expect(app.video.getPlayer().playing).toBe(false);
});

it("rotates for fullscreen, and back on leaving it", async () => {
  const app = await launchPlayer();
  await pressButton("Full screen");
  expect(app.adapters.orientation.getLock()).toBe("landscape");
  if (Platform.OS === "android") await app.pressHardwareBack();
  else await pressButton("Exit full screen");
  await screen.findByRole("button", { name: "Full screen" });
  expect(app.adapters.orientation.getLock()).toBe("portrait");
});

it("follows rotation again after leaving fullscreen", async () => {
  const app = await launchPlayer();
  await pressButton("Full screen");
  await pressButton("Exit full screen");
  await act(() => app.adapters.clock.advance(PORTRAIT_LOCK_MS));
  expect(app.adapters.orientation.getLock()).toBe("any");
});

it("requests the transcripts only after the video has loaded", async () => {
  const app = await launchApp({
    path: getLecturePath(),
    as: await createEnrolledAccount(),
  });
  const isRequested = () =>
    app.requests.log.some((entry) => entry.endsWith("/transcripts"));
  await screen.findByText(/Lecture 1 of 12/);
  await app.requests.waitUntilIdle();
  expect(isRequested()).toBe(false);

  await app.video.load(LECTURE_DURATION_SEC);
  await waitFor(() => expect(isRequested()).toBe(true));
});

it("seeks to where the seek bar is released", async () => {
  const app = await launchPlayer();
  await dragSeekBar(150);
  expect(app.video.getPlayer().currentTime).toBe(150);
});

it("skips back by 10 s", async () => {
  const app = await launchPlayer();
  await app.video.jumpTo(150);
  await pressButton("Back 10 seconds");
  expect(app.video.getPlayer().currentTime).toBe(140);
});

it("applies the selected speed to the video", async () => {
  const app = await launchPlayer();
  await pressButton(/^Playback speed/);
  await pressControl("radio", "1.5×");
  expect(app.video.getPlayer().playbackRate).toBe(1.5);
});

it("steps by 10 s for a screen reader", async () => {
  await launchPlayer();
  const seekBar = screen.getByLabelText("Playback position");
  await fireEvent(seekBar, "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(seekBar).toHaveAccessibilityValue({ text: "0:10 of 10:00" });
});

it("hides the controls during playback until the video is tapped", async () => {
  const app = await launchPlayer();
  await app.video.playFor(4);
  await pressButton("Show controls");
  expect(screen.queryByRole("button", { name: "Show controls" })).toBeNull();
});

it("hides the controls on a tap during a pause", async () => {
  await launchPlayer();
  await pressButton("Pause");
  await pressButton("Hide controls");
  expect(screen.getByRole("button", { name: "Show controls" })).toBeEnabled();
});

it("keeps the controls while a screen reader is on", async () => {
  const app = await launchPlayer();
  app.adapters.screenReader.setEnabled(true);
  await app.video.playFor(5);
  expect(screen.queryByRole("button", { name: "Show controls" })).toBeNull();
});

it("offers the next lecture at the end", async () => {
  const app = await launchPlayer();
  await app.video.jumpTo(LECTURE_DURATION_SEC);
  await pressButton("Next lecture");
  expect(await screen.findByText(/Lecture 2 of 12/)).toBeOnTheScreen();
});

it("keeps playing audio only with the screen locked and reports its progress", async () => {
  const app = await launchPlayer();
  await pressButton("Quality");
  await pressControl("radio", /Audio only/);
  await app.video.load(LECTURE_DURATION_SEC);
  await app.setForeground(false);
  await app.video.playFor(16);
  await waitFor(async () => {
    const progress = await fetchLectureProgress(app.account);
    expect(progress?.positionSec).toBeGreaterThan(0);
  });
  expect(app.video.getPlayer().playing).toBe(true);
});

it("re-renders only the elements that show time as the position moves", async () => {
  const renderText = jest.spyOn(TextModule, "Text");
  const app = await launchPlayer();
  await app.video.playFor(4);
  await pressButton("Show controls");
  await pressButton("Pause");
  await app.requests.waitUntilIdle();

  renderText.mockClear();
  await app.video.jumpTo(7);
  const texts = renderText.mock.calls.map(([props]) => props.children);
  renderText.mockRestore();
  expect(texts).toEqual(["0:07", "10:00"]);
});

it("switches to the 240p stream from the notice of a long wait", async () => {
  const app = await launchApp({ path: getLecturePath() });
  await waitFor(() => expect(app.video.getPlayer().status).toBe("loading"));
  await app.advanceClock(SLOW_CONNECTION_DELAY_MS / 1000);

  await pressButton("Use Data saver");

  await waitFor(() =>
    expect(app.video.getPlayer().source).toMatchObject({
      uri: expect.stringMatching(/\/low\.m3u8$/),
    }),
  );
});

it("shows no slow-connection notice while the video plays", async () => {
  const app = await launchPlayer();

  await app.video.playFor(SLOW_CONNECTION_DELAY_MS / 1000);

  expect(screen.queryByRole("button", { name: "Use Data saver" })).toBeNull();
});
