import type { Page } from "@playwright/test";

import { expect, test } from "@/test/support/browser/fixtures";
import {
  pressControl,
  readVideo,
  waitUntilPlaying,
} from "@/test/support/player/browser";
import {
  COURSE_PATH,
  enrolInDemoCourse,
  fetchNotes,
  FIRST_CUE_TEXT,
  getLecturePath,
  LECTURE_ID,
  SEARCH_PATH,
} from "@/test/support/player/demo-lecture";

async function addNote(page: Page, text: string) {
  await page.getByRole("button", { name: "Add note" }).click();
  await page.getByLabel("Your note").fill(text);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("button", { name: text })).toBeVisible();
}

test("a note opens the player at its position on another device", async ({
  app,
  page,
  openDevice,
}) => {
  await app.launch({ path: getLecturePath(LECTURE_ID, 120) });
  await waitUntilPlaying(page);
  await addNote(page, "Ask about this slide");
  await expect.poll(() => fetchNotes(app.account)).toHaveLength(1);
  const [note] = await fetchNotes(app.account);
  await pressControl(page, "Close the player");

  const tablet = await openDevice();
  await tablet.launch({ as: app.account, path: COURSE_PATH });
  await tablet.page.getByRole("tab", { name: /^Notes/ }).click();
  await tablet.page.getByRole("button", { name: /Ask about this/ }).click();
  await expect(tablet.page).toHaveURL(
    new RegExp(`positionSec=${note.positionSec}`),
  );
  await waitUntilPlaying(tablet.page, 120);
});

test("a note written offline survives a force-quit and syncs on reconnecting", async ({
  app,
  page,
}) => {
  await app.launch({ path: getLecturePath() });
  await waitUntilPlaying(page);
  await app.goOffline();
  await addNote(page, "Written on the bus");
  await app.relaunch("/");
  await app.goOnline();
  await expect
    .poll(() => fetchNotes(app.account))
    .toMatchObject([{ text: "Written on the bus" }]);
});

test("a transcript search opens the player at the match, with its caption and cue", async ({
  app,
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await enrolInDemoCourse(account);
  await app.launch({ as: account, path: COURSE_PATH });
  await page.getByRole("button", { name: "Search inside lectures" }).click();
  await page.getByRole("searchbox").fill("coronary sinus");
  await page.getByRole("button", { name: /0:48.*Lungs and pleura/ }).click();
  await waitUntilPlaying(page, 48);
  await pressControl(page, "Pause");
  expect((await readVideo(page)).positionSec).toBeLessThan(63);

  await page.getByRole("tab", { name: "Transcript" }).click();
  await expect(page.getByTestId("current-cue")).toBeInViewport();
  await page.getByRole("button", { name: /^0:48.*coronary sinus/ }).click();
  await pressControl(page, "Captions");
  await page
    .getByRole("dialog")
    .getByRole("radio", { name: "English" })
    .click();
  await expect(page.getByTestId("caption")).toContainText("coronary sinus");
});

test("a saved lecture's transcript is searched and read offline", async ({
  app,
  page,
}) => {
  await app.launch({ path: getLecturePath() });
  await waitUntilPlaying(page);
  await page.getByRole("button", { name: "Save for offline" }).click();
  await expect(
    page.getByRole("button", { name: "Saved", exact: true }),
  ).toBeVisible();
  await app.requests.waitUntilIdle();
  await app.goOffline();

  await app.relaunch(SEARCH_PATH);
  await page.getByRole("searchbox").fill("glad");
  await page.getByRole("button", { name: FIRST_CUE_TEXT }).click();
  await waitUntilPlaying(page);
  await page.getByRole("tab", { name: "Transcript" }).click();
  await expect(page.getByTestId("cue-list")).toContainText(FIRST_CUE_TEXT);
});
