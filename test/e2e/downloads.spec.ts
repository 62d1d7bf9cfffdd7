import { expect, test } from "@/test/support/browser/fixtures";
import { enrolInCourses } from "@/test/support/courses";
import {
  pressControl,
  readVideo,
  tapSeekBar,
  waitUntilPlaying,
} from "@/test/support/player/browser";
import {
  COURSE_ID,
  COURSE_PATH,
  fetchLectureProgress,
  FIRST_CUE_TEXT,
} from "@/test/support/player/demo-lecture";

test.beforeEach(async ({ app, page, createAccount }) => {
  const account = await createAccount();
  await enrolInCourses(account, COURSE_ID);
  await app.launch({ as: account, path: COURSE_PATH });
  await page
    .getByRole("button", { name: "Download The thoracic wall" })
    .click();
  await expect(page.getByRole("button", { name: /^Saved, / })).toBeVisible();
  await app.requests.waitUntilIdle();
  await app.goOffline();
  await app.relaunch("/learning?tab=downloads");
  await page.getByRole("button", { name: /^The thoracic wall, SD/ }).click();
});

test("acceptance 6: a downloaded lecture plays in airplane mode, and its progress syncs on reconnect", async ({
  app,
  page,
}) => {
  await waitUntilPlaying(page);
  await tapSeekBar(page, 0.5);
  await waitUntilPlaying(page, 301);
  expect(await readVideo(page)).toMatchObject({
    url: expect.stringMatching(/^blob:/),
    height: 480,
  });
  await pressControl(page, "Close the player");
  expect(await fetchLectureProgress(app.account)).toBeUndefined();

  await app.goOnline();
  await expect
    .poll(async () => (await fetchLectureProgress(app.account))?.positionSec)
    .toBeGreaterThanOrEqual(300);
});

test("shows a downloaded lecture's transcript offline", async ({ page }) => {
  await page.getByRole("tab", { name: "Transcript" }).click();
  await expect(page.getByText(FIRST_CUE_TEXT).last()).toBeVisible();
});
