import { readData } from "@/lib/api/client";
import { rewriteResponses } from "@/test/support/browser/rewrite-responses";
import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import { enrolInCourses, watchLectures } from "@/test/support/courses";

test("new student", async ({ app, page, t, capture }) => {
  await app.launch();
  await expect(page.getByText(t("home:empty.title"))).toBeVisible();
  await capture("home-empty");

  await page.getByRole("tab", { name: t("common:tabs.learning") }).click();
  await expect(page.getByText(t("learning:empty.title"))).toBeVisible();
  await capture("learning-empty");

  await app.relaunch("/course/physiology");
  const enrolButton = page.getByRole("button", {
    name: t("catalogue:course.enrol"),
  });
  await expect(enrolButton).toBeVisible();
  await capture("course-free");

  await enrolButton.click();
  await expect(
    page.getByText(t("catalogue:course.enrolSuccess")),
  ).toBeVisible();

  await app.relaunch();
  await expect(page.getByText(t("home:upNext"))).toBeVisible();
  await capture("home-up-next");
});

test("refused change", async ({ app, page, t, capture }) => {
  await app.launch();
  app.requests.fail("PUT /notes", 422);
  await page.evaluate(() => {
    window.fakeAdapters.errorReporter.report = () => {};
    window.appServices.session.store.getState().account?.notes.save({
      courseId: "physiology",
      lectureId: "physiology-01",
      positionSec: 0,
      text: "Refused",
    });
  });
  await expect(page.getByText(t("home:refusedChanges.title"))).toBeVisible();
  await capture("home-refused-change");
});

test("student in mid-term", async ({
  app,
  page,
  t,
  createAccount,
  capture,
}) => {
  const account = await createAccount();
  await watchLectures(account, {
    "calculus-2-01": 1,
    "calculus-2-02": 0.75,
    "intro-to-cpp-01": 0.35,
    "human-anatomy-1-01": 1,
    "human-anatomy-1-02": 1,
    "human-anatomy-1-03": 1,
    "human-anatomy-1-04": 0.6,
  });
  await app.launch({ as: account });
  await expect(
    page.getByRole("progressbar", { name: t("catalogue:lecture.progress") }),
  ).toHaveCount(3);
  await capture("home");

  await page.getByRole("tab", { name: t("common:tabs.learning") }).click();
  await expect(page.getByText(t("learning:summary.viewingTime"))).toBeVisible();
  await capture("learning");

  await page
    .getByRole("progressbar", { name: t("catalogue:course.progress") })
    .first()
    .click();
  const lecturesTab = page.getByRole("tab", {
    name: t("catalogue:course.lectures"),
  });
  await expect(lecturesTab).toBeVisible();
  await capture("course-enrolled");

  await lecturesTab.hover();
  await page.mouse.wheel(0, 2000);
  await expect(
    page.getByRole("button", {
      name: t("catalogue:lecture.number", { number: 12 }),
    }),
  ).toBeInViewport();
  await capture("course-scrolled");

  await app.goOffline();
  await app.relaunch();
  await expect(page.getByText(t("home:continueWatching"))).toBeVisible();
  await capture("home-offline");
});

test("browse", async ({ app, page, t, format, createAccount, capture }) => {
  const account = await createAccount();
  const body = { universityId: "al-noor", majorId: "general-medicine" };
  await readData(account.api.PATCH("/me", { body }));
  await enrolInCourses(account, "human-anatomy-1");
  await app.launch({ as: account, path: "/browse" });
  await expect(page.getByText(t("catalogue:ownMajor"))).toBeVisible();
  await capture("browse-universities");

  const majorName = format.localize(
    { nameAr: "الطب العام", nameEn: "General Medicine" },
    "name",
  );
  await page.getByText(majorName).click();
  await expect(page.getByText(t("catalogue:enrolled"))).toBeVisible();
  await capture("browse-courses");

  const collegeName = format.localize(
    { nameAr: "الطب", nameEn: "Medicine" },
    "name",
  );
  await page.getByRole("button", { name: collegeName, exact: true }).click();
  await expect(page.getByText(t("catalogue:levels.majors"))).toBeVisible();
  await capture("browse-majors");

  const release = app.requests.hold("GET /courses?");
  await page.getByRole("searchbox").fill("computer");
  await expect(
    page.getByRole("progressbar", { name: t("loading") }),
  ).toBeVisible();
  await capture("browse-search-loading");

  release();
  await expect(page.getByText("C++")).toBeVisible();
  await capture("browse-search");

  await page.getByRole("searchbox").fill("astrology");
  await expect(
    page.getByText(t("catalogue:search.emptyMessage")),
  ).toBeVisible();
  await capture("browse-no-results");

  await page.getByRole("checkbox", { name: t("catalogue:free") }).click();
  await expect(page.getByText(t("catalogue:filters.emptyTitle"))).toBeVisible();
  await capture("browse-no-matching-filter");

  await page.getByRole("searchbox").fill("a");
  await expect(page.getByText(t("catalogue:levels.majors"))).toBeVisible();
  await capture("browse-query-too-short");

  app.requests.abort("GET /courses?");
  await page.getByRole("searchbox").fill("anatomy");
  await expect(page.getByText(t("common:loadFailed"))).toBeVisible();
  await capture("browse-search-error");
});

test("course without lectures", async ({ app, page, t, capture }) => {
  await app.launch();
  await rewriteResponses(page, /\/courses\/physiology$/, (key, value) => {
    if (key.startsWith("description")) return `${value} `.repeat(8);
    if (key === "lectureCount") return 0;
    return key === "lectures" ? [] : value;
  });
  await app.relaunch("/course/physiology");
  await expect(
    page.getByText(t("catalogue:course.noLecturesTitle")),
  ).toBeVisible();
  await capture("course-no-lectures");

  await page.getByRole("button", { name: t("catalogue:course.enrol") }).click();
  await page.getByRole("tab", { name: t("notes:title") }).click();
  await page.getByText(t("notes:empty.course")).scrollIntoViewIfNeeded();
  await capture("course-no-notes");

  await app.relaunch();
  await expect(page.getByText(t("home:caughtUp.title"))).toBeVisible();
  await capture("home-caught-up");
});

test("unavailable courses", async ({ app, page, t, capture }) => {
  const release = app.requests.hold("GET /courses/medical-biochemistry");
  await app.launch({ path: "/course/medical-biochemistry" });
  await expect(
    page.getByRole("button", { name: t("common:actions.back") }),
  ).toBeVisible();
  await capture("course-loading");

  release();
  await expect(page.getByText(t("catalogue:course.locked"))).toBeVisible();
  await capture("course-locked");

  await app.goOffline();
  await expect(page.getByText(t("catalogue:course.buyOffline"))).toBeVisible();
  await capture("course-offline");

  await app.goOnline();
  await app.relaunch("/course/withdrawn");
  await expect(
    page.getByText(t("catalogue:course.notFoundTitle")),
  ).toBeVisible();
  await capture("course-not-found");

  app.requests.abort("GET /courses/physiology");
  await app.relaunch("/course/physiology");
  await expect(page.getByText(t("common:loadFailed"))).toBeVisible();
  await capture("course-error");

  await app.goOffline();
  await expect(page.getByText(t("common:offline.emptyTitle"))).toBeVisible();
  await capture("course-offline-uncached");
});
