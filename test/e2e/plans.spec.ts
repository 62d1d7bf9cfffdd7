import type { Page } from "@playwright/test";

import { expect, test } from "@/test/support/browser/fixtures";
import { enrolInCourses } from "@/test/support/courses";
import {
  createPlan,
  fetchPlanLectureIds,
  getLocalDateAfter,
} from "@/test/support/plans";
import { waitUntilPlaying } from "@/test/support/player/browser";

// The tests compute calendar days in Node, so the browser shares its time zone.
test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).last().click();
}

async function getHandleCenter(page: Page, lectureId: string) {
  const handle = page.getByTestId(`drag-handle-${lectureId}`);
  // A trial waits until the handle has stopped moving.
  await handle.tap({ trial: true });
  const { x, y, width, height } = await handle.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags with touch events, which Playwright's own API does not send. */
async function dragLecture(page: Page, lectureId: string, targetId: string) {
  const stepCount = 20;
  const start = await getHandleCenter(page, lectureId);
  const end = await getHandleCenter(page, targetId);
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [start],
  });
  for (let step = 1; step <= stepCount; step += 1) {
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: [{ x: start.x, y }],
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}

test("a plan made from a course and reordered by dragging plays in its new order", async ({
  app,
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await enrolInCourses(account, "physiology");
  await app.launch({ as: account, path: "/course/physiology" });
  await pressButton(page, "Add to plan");
  for (const name of [
    "Homeostasis",
    "Membrane potentials",
    "Muscle contraction",
  ])
    await page.getByRole("checkbox", { name }).click();
  await pressButton(page, "Add 3 lectures");
  await pressButton(page, "New plan");
  await page.getByLabel("Plan name").fill("Midterm");
  await pressButton(page, "Create");
  await expect(page.getByText("Added to “Midterm”")).toBeVisible();

  await app.relaunch("/learning?tab=plans");
  await pressButton(page, /^Midterm/);
  await pressButton(page, "Reorder");
  await dragLecture(page, "physiology-03", "physiology-01");
  await expect
    .poll(() => fetchPlanLectureIds(account))
    .toEqual(["physiology-03", "physiology-01", "physiology-02"]);

  await pressButton(page, "Done");
  await pressButton(page, "Play in order");
  await waitUntilPlaying(page);
  await expect(
    page.getByRole("heading", { name: "Muscle contraction" }),
  ).toBeVisible();
  await pressButton(page, /^Homeostasis Lecture 1/);
  await expect(
    page.getByRole("heading", { name: "Homeostasis" }),
  ).toBeVisible();
});

test("an exam date puts today's lectures on Home, and one action saves three days of them", async ({
  app,
  page,
  format,
  createAccount,
}) => {
  const account = await createAccount();
  await enrolInCourses(account, "physiology");
  const lectureIds = [1, 2, 3, 4].map((number) => `physiology-0${number}`);
  const plan = await createPlan(account, { lectureIds });
  await app.launch({ as: account, path: `/plans/${plan.id}` });
  const nowMs = await page.evaluate(() =>
    window.fakeAdapters.clock.getTimeMs(),
  );
  const examDate = new Date(`${getLocalDateAfter(nowMs, 10)}T12:00`);

  await pressButton(page, "Studying for an exam?");
  if (examDate.getMonth() !== new Date(nowMs).getMonth())
    await pressButton(page, "Next month");
  await page.getByRole("radio", { name: format.weekdayDate(examDate) }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(
    page.getByRole("tab", { name: "Schedule", selected: true }),
  ).toBeVisible();

  await app.relaunch("/");
  await expect(page.getByText("Exam in 10 days")).toBeVisible();
  await expect(page.getByText("Today’s lectures")).toBeVisible();
  await pressButton(page, "Save next 3 days");
  await pressButton(page, /^Download \d/);
  await expect(page.getByText("Saved on this device")).toBeVisible();

  await app.goOffline();
  await pressButton(page, "Exam in 10 days");
  await expect(
    page.getByRole("button", { name: "Download The cardiac cycle" }),
  ).toBeVisible();
  await pressButton(page, /^Muscle contraction/);
  await waitUntilPlaying(page);
});
