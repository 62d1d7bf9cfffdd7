import { expect, test } from "@/test/support/browser/fixtures";
import {
  pressControl,
  readVideo,
  tapSeekBar,
  waitUntilPlaying,
} from "@/test/support/player/browser";
import {
  COURSE_PATH,
  fetchLectureProgress,
  getLecturePath,
  LECTURE_DURATION_SEC,
  LECTURE_ID,
} from "@/test/support/player/demo-lecture";

test("acceptance 3: a lecture played to 95% is completed and the course shows 1/12", async ({
  app,
  page,
}) => {
  await app.launch({ path: "/browse" });
  await page.getByRole("searchbox").fill("MED101");
  await page.getByRole("button", { name: /Human Anatomy I/ }).click();
  await page.getByRole("button", { name: "Enrol" }).click();
  await expect(page.getByText("0/12 lectures completed")).toBeVisible();
  await page.getByRole("button", { name: /^Lecture 1,/ }).click();
  await waitUntilPlaying(page);
  await tapSeekBar(page, 0.945);
  await waitUntilPlaying(page, LECTURE_DURATION_SEC * 0.95);
  await pressControl(page, "Close the player");

  await expect(
    page.getByRole("button", { name: /^Lecture 1,.*Completed/ }),
  ).toBeVisible();
  await expect(page.getByText("1/12 lectures completed")).toBeVisible();
});

test("acceptance 5: playback resumes at 3:20 after a force-quit", async ({
  app,
  page,
}) => {
  await app.launch({ path: getLecturePath() });
  await waitUntilPlaying(page);
  await tapSeekBar(page, 196 / LECTURE_DURATION_SEC);
  await waitUntilPlaying(page, 200);
  await app.relaunch(COURSE_PATH);
  await page.getByRole("button", { name: /^Lecture 1,/ }).click();
  await waitUntilPlaying(page);

  const { positionSec } = await readVideo(page);
  expect(Math.abs(positionSec - 200)).toBeLessThanOrEqual(15);
});

for (const language of ["en", "ar"] as const) {
  test.describe(`${language} app on an Arabic device`, () => {
    test.use({ language, locale: "ar-JO" });

    test("seeks to 150 s at 25% of the bar from the left", async ({
      app,
      page,
      t,
    }) => {
      await app.launch({ path: getLecturePath() });
      await waitUntilPlaying(page);
      await pressControl(page, t("player:controls.pause"));
      await tapSeekBar(page, 0.25);
      await expect
        .poll(async () => (await readVideo(page)).positionSec)
        .toBeCloseTo(150, -1);
    });
  });
}

test("resumes at the same position on a new URL after a pause of 61 minutes", async ({
  app,
  page,
}) => {
  await app.launch({ path: getLecturePath(LECTURE_ID, 300) });
  await waitUntilPlaying(page, 300);
  await pressControl(page, "Pause");
  const paused = await readVideo(page);
  await app.advanceClock(61 * 60);
  await pressControl(page, "Play");
  await expect
    .poll(async () => (await readVideo(page)).url)
    .not.toBe(paused.url);
  await waitUntilPlaying(page);

  const { positionSec } = await readVideo(page);
  expect(Math.abs(positionSec - paused.positionSec)).toBeLessThan(15);
});

test("plays audio only in the background and counts its progress", async ({
  app,
  page,
}) => {
  await app.launch({ path: getLecturePath(LECTURE_ID, 100) });
  await waitUntilPlaying(page);
  await pressControl(page, "Quality");
  await page.getByRole("radio", { name: /Audio only.*\d+ [KM]B/ }).click();
  await expect
    .poll(() => readVideo(page))
    .toMatchObject({ isPlaying: true, height: 0 });
  await app.setForeground(false);
  const { positionSec } = await readVideo(page);
  await app.advanceClock(15);

  await waitUntilPlaying(page, positionSec + 1);
  await expect
    .poll(async () => (await fetchLectureProgress(app.account))?.watchedSec)
    .toBeGreaterThanOrEqual(15);
});
