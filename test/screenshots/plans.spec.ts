import type { Page } from "@playwright/test";

import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import { enrolInCourses, watchLectures } from "@/test/support/courses";
import {
  createPlan,
  createPlanGroup,
  getLocalDateAfter,
} from "@/test/support/plans";

const LECTURE_IDS = [
  ...[1, 2, 3, 4, 5, 6].map((number) => `human-anatomy-1-0${number}`),
  ...[1, 2, 3, 4, 5, 6].map((number) => `physiology-0${number}`),
];
const NAMES = {
  en: [
    "Anatomy midterm",
    "Calculus refresher",
    "Old quiz",
    "Lab test",
    "Physiology final",
    "First semester",
    "Summer",
  ],
  ar: [
    "امتحان التشريح النصفي",
    "مراجعة التفاضل",
    "اختبار قصير",
    "اختبار المختبر",
    "نهائي وظائف الأعضاء",
    "الفصل الأول",
    "الصيفي",
  ],
};

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

test("first plan", async ({ app, page, t, format, createAccount, capture }) => {
  const account = await createAccount();
  await enrolInCourses(account, "calculus-2", "physiology");
  await app.launch({ as: account, path: "/learning?tab=plans" });
  await expect(page.getByText(t("plans:empty.title"))).toBeVisible();
  await capture("list-empty");

  await pressButton(page, t("plans:plan.create"));
  await page.getByLabel(t("plans:plan.name")).fill(NAMES[format.language][0]);
  await capture("create");

  await pressButton(page, t("plans:create"));
  await expect(page.getByText(t("plans:plan.emptyTitle"))).toBeVisible();
  await capture("plan-empty");

  await pressButton(page, t("plans:add.title"));
  for (const index of [0, 1, 3])
    await page.getByRole("checkbox").nth(index).click();
  await capture("add-lectures");

  await pressButton(page, t("plans:add.submit", { count: 3 }));
  await expect(page.getByText(t("plans:exam.promptTitle"))).toBeVisible();
  await capture("plan");

  await pressButton(page, t("plans:reorder.title"));
  await expect(page.getByTestId("drag-handle-physiology-04")).toBeVisible();
  await capture("reorder");

  await app.relaunch("/course/physiology");
  await pressButton(page, t("plans:add.toPlan"));
  await pressButton(page, t("plans:add.selectAll"));
  await pressButton(page, t("plans:add.submit", { count: 9 }));
  await expect(page.getByText(t("plans:plan.create"))).toBeVisible();
  await capture("choose-plan");
});

test("exam season", async ({
  app,
  page,
  t,
  format,
  createAccount,
  capture,
}) => {
  const [examName, otherName, pastName, todayName, finalName, ...groupNames] =
    NAMES[format.language];
  const account = await createAccount();
  await enrolInCourses(account, "physiology");
  await watchLectures(account, {
    "calculus-2-01": 1,
    "human-anatomy-1-01": 1,
    "human-anatomy-1-02": 0.4,
  });
  const [group] = await Promise.all(
    groupNames.map((name) => createPlanGroup(account, name)),
  );
  const plan = await createPlan(account, {
    name: examName,
    groupId: group.id,
    lectureIds: LECTURE_IDS,
    examDate: getLocalDateAfter(Date.now(), 5),
  });
  await createPlan(account, {
    name: otherName,
    lectureIds: ["calculus-2-01", "calculus-2-02"],
  });
  const pastPlan = await createPlan(account, {
    name: pastName,
    groupId: group.id,
    lectureIds: ["physiology-01", "physiology-99", "medical-biochemistry-01"],
    examDate: getLocalDateAfter(Date.now(), -3),
    studyWeekdays: [7, 2, 4],
  });

  await createPlan(account, {
    name: finalName,
    lectureIds: ["physiology-01"],
    examDate: getLocalDateAfter(Date.now(), 30),
  });
  await createPlan(account, {
    name: todayName,
    lectureIds: ["physiology-01"],
    examDate: getLocalDateAfter(Date.now(), 0),
  });

  await app.launch({ as: account });
  await expect(
    page.getByRole("button", {
      name: t("plans:schedule.save", { dayCount: 3 }),
    }),
  ).toBeVisible();
  await page
    .getByText(t("plans:upcomingExams"))
    .evaluate((heading) => heading.scrollIntoView());
  await capture("home");

  await app.relaunch("/learning?tab=plans");
  await expect(page.getByText(otherName)).toBeVisible();
  await capture("list");

  await app.relaunch(`/plans/${plan.id}?tab=schedule`);
  await expect(
    page.getByText(t("plans:schedule.tomorrow"), { exact: true }),
  ).toBeVisible();
  await capture("schedule");

  await pressButton(page, t("plans:plan.options"));
  await expect(page.getByText(t("plans:plan.rename"))).toBeVisible();
  await capture("plan-menu");

  await pressButton(page, t("plans:group.move"));
  await expect(page.getByText(t("plans:group.create"))).toBeInViewport();
  await capture("move-plan");

  await app.relaunch(`/plans/${plan.id}`);
  await pressButton(page, t("plans:plan.options"));
  await pressButton(page, t("plans:plan.delete"));
  await expect(page.getByText(t("plans:plan.deleteMessage"))).toBeInViewport();
  await capture("delete-confirmation");

  await app.relaunch(`/plans/${plan.id}/exam`);
  await expect(
    page.getByText(t("plans:exam.studyDays"), { exact: true }),
  ).toBeVisible();
  await capture("exam");

  for (const chip of await page.getByRole("checkbox").all()) await chip.click();
  await expect(
    page.getByText(t("plans:schedule.noStudyDays.title")),
  ).toBeVisible();
  await capture("exam-no-study-days");

  await app.relaunch(`/plans/${pastPlan.id}`);
  await expect(
    page.getByText(t("plans:entry.unavailable.title")),
  ).toBeVisible();
  await capture("plan-unavailable");

  await page.getByRole("tab", { name: t("plans:tabs.schedule") }).click();
  await expect(
    page.getByText(t("plans:schedule.examPassed.title")),
  ).toBeVisible();
  await capture("schedule-passed");
});

test("long plan", async ({ app, page, createAccount, capture }) => {
  const account = await createAccount();
  await enrolInCourses(account, "human-anatomy-1", "physiology", "calculus-2");
  const plan = await createPlan(account, {
    lectureIds: ["human-anatomy-1", "physiology", "calculus-2"].flatMap(
      (courseId) =>
        Array.from({ length: 8 }, (_, index) => `${courseId}-0${index + 1}`),
    ),
  });
  await app.launch({ as: account, path: `/plans/${plan.id}/reorder` });
  await page.getByRole("radio").last().click();
  await page.getByTestId("drag-handle-calculus-2-05").tap({ trial: true });
  await capture("reorder-second-page");
});

test("unavailable plans", async ({ app, page, t, capture }) => {
  const release = app.requests.hold("GET /plans");
  await app.launch({ path: "/plans/deleted" });
  await expect(
    page.getByRole("progressbar", { name: t("loading") }),
  ).toBeVisible();
  await capture("plan-loading");

  const restore = app.requests.abort("GET /plans");
  await app.relaunch("/learning?tab=plans");
  await expect(page.getByText(t("plans:syncFailed"))).toBeVisible();
  await capture("list-sync-failed");
  restore();
  release();

  await app.relaunch("/plans/deleted");
  await expect(page.getByText(t("plans:missing.title"))).toBeVisible();
  await capture("plan-missing");

  const plan = await createPlan(app.account, {});
  await app.relaunch(`/plans/${plan.id}/add`);
  await expect(page.getByText(t("plans:add.noCoursesMessage"))).toBeVisible();
  await capture("add-lectures-no-courses");

  app.requests.abort("GET /courses/physiology");
  await app.relaunch("/plans/from-course/physiology");
  await expect(page.getByText(t("common:loadFailed"))).toBeVisible();
  await capture("select-lectures-error");
});
