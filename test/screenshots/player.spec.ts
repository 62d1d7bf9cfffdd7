import { rewriteResponses } from "@/test/support/browser/rewrite-responses";
import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import {
  pressControl,
  tapSeekBar,
  waitUntilPlaying,
} from "@/test/support/player/browser";
import {
  COURSE_ID,
  COURSE_PATH,
  createNotes,
  enrolInDemoCourse,
  getLecturePath,
  LOCKED_LECTURE_PATH,
  SEARCH_PATH,
} from "@/test/support/player/demo-lecture";

const HEART_LECTURE_ID = `${COURSE_ID}-04`;
const NOTE_TEXTS = {
  en: [
    "The right atrium receives both venae cavae and the coronary sinus.",
    "Exam favourite: which artery supplies the SA node?",
  ],
  ar: [
    "يستقبل الأذين الأيمن الوريدين الأجوفين والجيب التاجي.",
    "سؤال متكرر: أي شريان يغذي عقدة SA؟",
  ],
};
const QUERIES = { en: "coronary", ar: "التاجي" };

const testWithNotes = test.extend<{ openPath(path: string): Promise<void> }>({
  async openPath({ app, createAccount, language }, use) {
    const account = await createAccount();
    await enrolInDemoCourse(account);
    await createNotes(
      account,
      NOTE_TEXTS[language].map((text, index) => ({
        lectureId: HEART_LECTURE_ID,
        positionSec: 35 + index * 43,
        text,
      })),
    );
    await use((path) => app.launch({ as: account, path }));
  },
});

testWithNotes("playback", async ({ openPath, page, t, language, capture }) => {
  const selectOption = (name: string) =>
    page.getByRole("dialog").getByRole("radio", { name }).click();

  await openPath(getLecturePath(HEART_LECTURE_ID, 110));
  await waitUntilPlaying(page);
  await pressControl(page, t("player:controls.pause"));
  await capture("paused");

  await pressControl(page, new RegExp(t("player:speed.title")));
  await capture("speed");
  await selectOption(t("player:speed.normal"));
  await pressControl(page, t("player:captions.title"));
  await capture("captions");
  await selectOption(t(`common:languages.${language}`));
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByTestId("caption")).toBeVisible();
  await capture("caption-with-controls");

  await page.getByRole("tab", { name: t("player:tabs.transcript") }).click();
  await pressControl(page, t("player:controls.play"));
  await expect(page.getByTestId("show-controls")).toBeVisible();
  await capture("transcript");
  await page.getByRole("tab", { name: t("player:tabs.notes") }).click();

  await pressControl(page, t("player:quality.title"));
  await capture("quality");
  await selectOption(t("player:quality.audio"));
  await waitUntilPlaying(page);
  await capture("audio-only");

  await tapSeekBar(page, 0.99);
  await expect(page.getByText(t("player:ended.title"))).toBeVisible();
  await capture("ended");
});

testWithNotes("fullscreen", async ({ openPath, page, t, capture }) => {
  await openPath(getLecturePath(HEART_LECTURE_ID, 110));
  await waitUntilPlaying(page);
  await pressControl(page, t("player:controls.pause"));
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await expect(
    page.getByRole("button", { name: t("player:controls.exitFullscreen") }),
  ).toBeVisible();
  await capture("fullscreen");
});

test("failures", async ({ app, page, t, capture }) => {
  await app.launch({ path: LOCKED_LECTURE_PATH });
  await expect(page.getByText(t("player:failures.locked.title"))).toBeVisible();
  await capture("locked");

  const release = app.requests.hold("GET /lectures");
  await app.relaunch(getLecturePath());
  await expect(page.getByText(t("notes:empty.title"))).toBeVisible();
  await capture("loading");
  release();

  app.requests.fail("GET /lectures", 500);
  await app.relaunch(getLecturePath());
  await expect(page.getByText(t("player:failures.error.title"))).toBeVisible();
  await capture("error");

  await app.goOffline();
  await pressControl(page, t("common:actions.retry"));
  await expect(
    page.getByText(t("player:failures.offline.message")),
  ).toBeVisible();
  await capture("offline");
});

test("unavailable lectures", async ({ app, page, t, capture }) => {
  const release = app.requests.hold("GET /courses/withdrawn");
  await app.launch({ path: "/lecture/withdrawn-01?courseId=withdrawn" });
  await expect(
    page.getByRole("progressbar", { name: t("loading") }),
  ).toBeVisible();
  await capture("course-loading");

  release();
  await expect(page.getByText(t("player:missing.title"))).toBeVisible();
  await capture("missing");
});

testWithNotes("no transcript", async ({ openPath, app, page, t, capture }) => {
  const restore = app.requests.abort(/\/transcripts$/);
  await openPath(getLecturePath());
  await waitUntilPlaying(page);
  await page.getByRole("tab", { name: t("player:tabs.transcript") }).click();
  await expect(page.getByText(t("common:loadFailed"))).toBeVisible();
  await capture("transcript-error");

  restore();
  await rewriteResponses(page, /\/transcripts$/, (key, value) =>
    key === "items" ? [] : value,
  );
  await page.getByRole("button", { name: t("common:actions.retry") }).click();
  await expect(page.getByText(t("transcripts:empty.title"))).toBeVisible();
  await capture("transcript-empty");
});

testWithNotes("notes", async ({ openPath, page, t, format, capture }) => {
  await openPath(COURSE_PATH);
  await page.getByRole("tab", { name: t("notes:title") }).click();
  const options = page.getByRole("button", {
    name: t("notes:options", { time: format.clock(35) }),
  });
  await expect(options).toBeVisible();
  await capture("course-notes");
  await options.click();
  await capture("note-menu");
  await page.getByRole("button", { name: t("common:actions.edit") }).click();
  await expect(page.getByLabel(t("notes:editor.label"))).toBeVisible();
  await capture("note-editor");
});

testWithNotes(
  "search",
  async ({ openPath, app, page, t, format, language, capture }) => {
    await openPath(SEARCH_PATH);
    await expect(
      page.getByText(t("transcripts:search.prompt.title")),
    ).toBeVisible();
    await capture("search-prompt");
    await page.getByRole("searchbox").fill(QUERIES[language]);
    await expect(page.getByText(format.clock(48)).first()).toBeVisible();
    await capture("search-results");
    await page.getByRole("searchbox").fill("zzz");
    await expect(
      page.getByText(t("transcripts:search.noResults.title")),
    ).toBeVisible();
    await capture("search-empty");

    app.requests.abort(/\/transcripts\/search/);
    await page.getByRole("searchbox").fill("aorta");
    await expect(page.getByText(t("common:loadFailed"))).toBeVisible();
    await capture("search-error");

    await app.goOffline();
    await expect(
      page.getByText(t("transcripts:search.noResults.title")),
    ).toBeVisible();
    await capture("search-offline");
  },
);

test("slow connection", async ({ app, page, t, capture }) => {
  app.requests.hold("GET /media");
  await app.launch({ path: getLecturePath() });
  await expect(
    page.getByRole("button", { name: t("player:slowConnection.action") }),
  ).toBeVisible();
  await capture("slow-connection");
});
