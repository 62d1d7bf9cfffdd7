import type { Page } from "@playwright/test";

import type { Download } from "@/lib/downloads/download";
import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import { enrolInCourses, watchLectures } from "@/test/support/courses";
import { waitUntilPlaying } from "@/test/support/player/browser";
import { getLecturePath } from "@/test/support/player/demo-lecture";

const MIB = 1024 ** 2;
const DOWNLOADS_PATH = "/learning?tab=downloads";
const EXPIRED_LICENCE = {
  mediaId: "",
  key: "",
  sha256: "",
  expiresAt: "2020-01-01T00:00:00Z",
};

/** Stores downloads with the sizes of real lectures; the demo videos are under 1 MB. */
async function seedDownloads(
  page: Page,
  changesByLectureId: Record<string, Partial<Download>>,
) {
  await page.evaluate(async (changesByLectureId) => {
    await window.appServices.session.restored;
    const { catalogue, downloads } =
      window.appServices.session.store.getState().account!;
    const expiresAt = new Date(Date.now() + 28 * 86_400_000).toISOString();
    const byLectureId: Record<string, Download> = {};
    for (const [id, changes] of Object.entries(changesByLectureId)) {
      const { lectures } = await catalogue.loadCourse(id.slice(0, -3));
      byLectureId[id] = {
        lecture: lectures.find((lecture) => lecture.id === id)!,
        quality: "sd",
        status: "done",
        failure: null,
        sizeBytes: 96 * 1024 ** 2,
        bytesDone: 0,
        localPath: id,
        licence: { mediaId: "", key: "", sha256: "", expiresAt },
        sequenceNumber: Object.keys(byLectureId).length,
        ...changes,
      };
    }
    downloads.store.setState({ byLectureId });
  }, changesByLectureId);
}

test("saving a course", async ({
  app,
  page,
  t,
  format,
  createAccount,
  capture,
}) => {
  const getButton = (name: string) => page.getByRole("button", { name });
  const account = await createAccount();
  await watchLectures(account, {
    "human-anatomy-1-01": 1,
    "human-anatomy-1-02": 0.6,
  });
  await app.launch({ as: account, path: DOWNLOADS_PATH });
  await expect(page.getByText(t("downloads:empty.title"))).toBeVisible();
  await capture("empty");

  await app.relaunch("/downloads/manage");
  await expect(page.getByText(t("downloads:settings.hint"))).toBeVisible();
  await capture("manage-empty");

  await app.relaunch("/course/human-anatomy-1");
  app.requests.hold("POST /downloads");
  await seedDownloads(page, {
    "human-anatomy-1-01": {},
    "human-anatomy-1-02": { status: "queued", bytesDone: 41 * MIB },
    "human-anatomy-1-03": { status: "queued" },
  });
  await getButton(t("downloads:save.course")).evaluate((button) =>
    button.scrollIntoView({ block: "center" }),
  );
  await capture("course");

  await app.goOnline({ isWifi: false });
  await getButton(t("downloads:save.course")).click();
  await expect(page.getByRole("radio").last()).toBeInViewport({ ratio: 1 });
  await capture("save-course");

  await page.evaluate(() =>
    window.fakeAdapters.downloadFiles.setAvailableBytes(150 * 1024 ** 2),
  );
  await page.getByRole("radio").nth(1).click();
  await expect(page.getByText(t("downloads:status.noSpace"))).toBeVisible();
  await capture("not-enough-space");

  await app.goOnline();
  await app.relaunch(getLecturePath("human-anatomy-1-02"));
  const percent = format.percent(41 / 96);
  await expect(
    getButton(t("downloads:status.percent", { percent })),
  ).toBeVisible();
  await waitUntilPlaying(page);
  await capture("player");
});

test("every status", async ({ app, page, t, createAccount, capture }) => {
  const getButton = (name: string) => page.getByRole("button", { name });
  const account = await createAccount();
  await enrolInCourses(account, "data-structures");
  await watchLectures(account, { "human-anatomy-1-02": 1 });
  await app.launch({ as: account, path: "/learning" });
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  // The sync caches the enrolled courses, which seedDownloads reads.
  await page.evaluate(() =>
    window.appServices.session.store.getState().account!.sync(),
  );
  await app.goOffline();
  await seedDownloads(page, {
    "human-anatomy-1-02": { quality: "hd", sizeBytes: 840 * MIB },
    "human-anatomy-1-04": { status: "paused", bytesDone: 41 * MIB },
    "human-anatomy-1-05": { status: "queued" },
    "data-structures-02": { status: "expired", licence: EXPIRED_LICENCE },
    "data-structures-03": { status: "failed", failure: "corrupt" },
    "data-structures-04": { status: "failed", failure: "limitReached" },
    "data-structures-05": { status: "failed", failure: "notEntitled" },
  });
  await page.getByRole("tab", { name: t("downloads:title") }).click();
  await expect(getButton(t("downloads:manage.title"))).toBeVisible();
  await capture("list-offline");

  await page.mouse.move(150, 450);
  await page.mouse.wheel(0, 2000);
  await expect(getButton(t("downloads:status.notEntitled"))).toBeInViewport();
  await capture("list-failures");

  await getButton(t("downloads:status.failed")).click();
  await expect(getButton(t("downloads:actions.delete"))).toBeInViewport({
    ratio: 1,
  });
  await capture("sheet");

  await app.relaunch("/lecture/data-structures-02?courseId=data-structures");
  await expect(
    page.getByText(t("player:failures.licenceExpired.title")),
  ).toBeVisible();
  await capture("player-expired");

  await app.relaunch("/downloads/manage");
  await expect(getButton(t("downloads:manage.deleteAll"))).toBeVisible();
  await capture("manage");

  await getButton(t("downloads:manage.deleteCompleted")).click();
  await expect(getButton(t("common:actions.cancel"))).toBeInViewport({
    ratio: 1,
  });
  await capture("delete-confirmation");
});
