import { readData } from "@/lib/api/client";
import { shiftDate } from "@/lib/calendar/local-date";
import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import { enrolInCourses } from "@/test/support/courses";
import { createSession, uploadSessions } from "@/test/support/focus/sessions";
import type { Account } from "@/test/support/server/account";

const COURSE_IDS = ["physiology", "data-structures", "calculus-2"];
const SESSION_COUNTS = [3, 7, 2, 6, 4, 5, 0, 2, 4, 0, 6];
const REMINDERS = [
  { id: "a", timeOfDay: "07:30", weekdays: [2, 4, 7], enabled: true },
  { id: "b", timeOfDay: "16:00", weekdays: [5, 6], enabled: false },
  {
    id: "c",
    timeOfDay: "20:00",
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    enabled: true,
  },
];

async function addHistory(account: Account) {
  const today = new Date().toLocaleDateString("en-CA", {
    timeZone: "Asia/Riyadh",
  });
  const sessions = Array.from({ length: 56 }).flatMap((_, daysAgo) =>
    Array.from({ length: SESSION_COUNTS[daysAgo % 11] }, (_, index) =>
      createSession(shiftDate(today, -daysAgo), index, {
        courseId: COURSE_IDS[Math.floor(index / 2)] ?? null,
      }),
    ),
  );
  await enrolInCourses(account, ...COURSE_IDS);
  await uploadSessions(account, sessions);
}

test("timer", async ({ app, page, t, createAccount, capture }) => {
  const press = (name: string) =>
    page.getByRole("button", { name }).first().click();
  const account = await createAccount();
  await enrolInCourses(account, ...COURSE_IDS);
  await app.launch({ as: account, path: "/focus" });
  await expect(page.getByRole("timer")).toBeVisible();
  await capture("timer-idle");

  await press(t("focus:course.link"));
  await expect(page.getByRole("radio")).toHaveCount(4);
  await capture("course-picker");
  await page.getByRole("radio").first().click();
  await press(t("focus:timer.start"));
  await app.advanceClock(448);
  await capture("timer-running");

  await press(t("focus:timer.pause"));
  await capture("timer-paused");
  await press(t("focus:timer.stop"));
  await capture("timer-stop");
  await press(t("focus:timer.stopCancel"));
  await press(t("focus:timer.skipFocus"));
  await app.advanceClock(70);
  await capture("timer-break");

  await page.getByRole("tab", { name: t("common:tabs.home") }).click();
  await page
    .getByRole("progressbar", { name: t("focus:timer.remaining") })
    .first()
    .scrollIntoViewIfNeeded();
  await capture("home-running");
});

test("settings", async ({ app, page, t, capture }) => {
  await app.launch({ path: "/focus" });
  await page
    .getByRole("button", { name: t("focus:settings.names.cyclesBeforeLong") })
    .click();
  await page.getByRole("textbox").first().fill("120");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("settings-error");

  await page.getByRole("textbox").first().fill("90");
  await page.getByRole("button", { name: t("common:actions.save") }).click();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await page.evaluate(() =>
    window.fakeAdapters.localNotifications.setPermission("denied"),
  );
  await app.relaunch("/focus");
  await page
    .getByRole("button", { name: t("actions.openSettings") })
    .scrollIntoViewIfNeeded();
  await capture("timer-denied");
});

test("empty statistics", async ({ app, page, t, capture }) => {
  await app.launch({ path: "/focus?tab=stats" });
  await expect(page.getByText(t("focus:stats.emptyTitle"))).toBeVisible();
  await capture("stats-empty");
});

test("statistics", async ({ app, page, t, createAccount, capture }) => {
  const account = await createAccount();
  await addHistory(account);
  await app.launch({ as: account, path: "/focus?tab=stats" });
  await expect(page.getByText(t("focus:stats.byCourse"))).toBeVisible();
  await capture("stats-daily");

  await page.getByRole("radio", { name: t("focus:stats.weekly") }).click();
  await page.getByRole("checkbox").nth(4).click();
  await capture("stats-weekly");
  await page
    .getByText(t("focus:stats.completed"))
    .nth(4)
    .scrollIntoViewIfNeeded();
  await capture("stats-sessions");

  await page.getByRole("tab", { name: t("common:tabs.home") }).click();
  await page
    .getByRole("progressbar", { name: t("focus:home.cycleProgress") })
    .scrollIntoViewIfNeeded();
  await capture("home-total");
});

test("reminders", async ({ app, page, t, capture }) => {
  await app.launch({ path: "/focus?tab=reminders" });
  await expect(page.getByText(t("focus:reminders.emptyTitle"))).toBeVisible();
  await capture("reminders-empty");

  const updatedAt = new Date().toISOString();
  const items = REMINDERS.map((item) => ({
    ...item,
    updatedAt,
    deleted: false,
  }));
  await readData(app.account.api.PUT("/focus/reminders", { body: { items } }));
  await page.evaluate(() =>
    window.fakeAdapters.localNotifications.setPermission("denied"),
  );
  await app.relaunch("/focus?tab=reminders");
  await expect(page.getByRole("switch")).toHaveCount(3);
  await capture("reminders-denied");

  await page
    .getByRole("button", { name: t("focus:reminders.editTitle") })
    .first()
    .click();
  await expect(page.getByRole("textbox")).toBeVisible();
  await capture("reminder-sheet");
});
