import type { Locator, Page } from "@playwright/test";

import { readData } from "@/lib/api/client";
import { expect, test } from "@/test/support/browser/fixtures";
import { enrolInCourses, watchLectures } from "@/test/support/courses";

const MAX_MOUNTED_ROW_COUNT = 40;

/** The distance from the screen's left edge to each of `characters` in the element's text. */
function getCharacterOffsets(element: Locator, characters: string) {
  return element.evaluate(({ firstChild }, searchedCharacters) => {
    const textNode = firstChild as Text;
    return [...searchedCharacters].map((character) => {
      const index = textNode.data.indexOf(character);
      const range = document.createRange();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return range.getBoundingClientRect().x;
    });
  }, characters);
}

async function scrollUntilVisible(page: Page, target: Locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test.describe("in Arabic", () => {
  test.use({ language: "ar" });

  test("acceptance 2: Browse is right-to-left with Arabic names", async ({
    app,
    page,
  }) => {
    await app.launch();
    await page.getByRole("tab", { name: "استكشاف" }).click();

    await expect(page.getByRole("button", { name: "جامعة النور" })).toHaveCSS(
      "direction",
      "rtl",
    );
    const homeTab = await page
      .getByRole("tab", { name: "الرئيسية" })
      .boundingBox();
    const browseTab = await page
      .getByRole("tab", { name: "استكشاف" })
      .boundingBox();
    expect(homeTab!.x).toBeGreaterThan(browseTab!.x);
    await expect(page.getByText("Al-Noor University")).toBeHidden();
  });

  test("a search for احصاء finds الإِحْصَاء", async ({ app, page }) => {
    await app.launch({ path: "/browse" });
    await page.getByRole("searchbox").fill("احصاء");
    await expect(page.getByText("مبادئ الإِحْصَاء")).toBeVisible();
  });

  test("C++ and the brackets keep their order in an Arabic title", async ({
    app,
    page,
  }) => {
    await app.launch({ path: "/course/intro-to-cpp" });
    const title = page.getByRole("heading", { name: "CS101" });

    const offsets = await getCharacterOffsets(title, "C+(S)م");
    expect(offsets).toEqual(
      offsets.toSorted((first, second) => first - second),
    );
  });
});

test("an enrolment shows in Browse and My Learning after going back", async ({
  app,
  page,
}) => {
  await app.launch({ path: "/browse" });
  for (const name of [
    "Al-Noor University",
    "Medicine",
    "General Medicine",
    "Physiology",
  ]) {
    await page.getByRole("button", { name }).click();
  }
  await page.getByRole("button", { name: "Enrol", exact: true }).click();
  await expect(page.getByRole("button", { name: "Continue" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Physiology" })).toContainText(
    "Enrolled",
  );
  await page.getByRole("tab", { name: "My Learning" }).click();
  await expect(page.getByText("0/9 lectures completed")).toBeVisible();
});

test("a paid course's lecture does not open", async ({ app, page }) => {
  await app.launch({ path: "/course/medical-biochemistry" });
  await page.getByRole("button", { name: "Lecture 1, Locked" }).click();

  await expect(
    page.getByText("This lecture unlocks when you buy the course."),
  ).toBeVisible();
  await expect(page).toHaveURL(/course\/medical-biochemistry/);
});

test("an offline launch opens Home, the catalogue and enrolled courses", async ({
  app,
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await enrolInCourses(account, "calculus-2");
  await watchLectures(account, { "human-anatomy-1-02": 0.5 });
  await app.launch({ as: account });
  // The cache is saved shortly after each response.
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) =>
      value.includes("Trigonometric integrals"),
    ),
  );
  await app.goOffline();
  await app.relaunch();

  await expect(page.getByRole("alert")).toContainText("Offline");
  await expect(page.getByText("Lungs and pleura")).toBeVisible();
  await page.getByRole("tab", { name: "Browse" }).click();
  await expect(page.getByText("Al-Noor University")).toBeVisible();
  await page.getByRole("tab", { name: "My Learning" }).click();
  await page.getByRole("button", { name: "Calculus II" }).click();
  await expect(page.getByText("Trigonometric integrals")).toBeVisible();
});

test("a second press on a tab scrolls its list to the top", async ({
  app,
  page,
}) => {
  await app.launch({ path: "/browse" });
  await page.getByRole("searchbox").fill("Dr");
  const firstCard = page.getByRole("button", { name: "lectures" }).first();
  const firstTitle = page.getByText(
    (await firstCard.getByText(/\w/).first().textContent())!,
    { exact: true },
  );
  await firstCard.hover();
  await page.mouse.wheel(0, 400);
  await expect(firstTitle).not.toBeInViewport();

  await page.getByRole("tab", { name: "Browse" }).click();

  await expect(firstTitle).toBeInViewport();
});

test("2,000 search results load page by page and mount few rows", async ({
  app,
  page,
}) => {
  await app.launch({ path: "/browse" });
  const [template] = (await readData(app.account.api.GET("/courses"))).items;
  await page.route(/\/courses\?/, (route) => {
    const start = Number(
      new URL(route.request().url()).searchParams.get("cursor"),
    );
    const end = start + 500;
    const items = Array.from({ length: end - start }, (_, index) => ({
      ...template,
      id: `course-${start + index}`,
      titleEn: `Elective ${start + index + 1}`,
    }));
    return route.fulfill({
      json: { items, nextCursor: end < 2000 ? String(end) : null },
    });
  });
  await page.getByRole("searchbox").fill("elective");

  await scrollUntilVisible(page, page.getByText("Elective 2000"));
  expect(await page.getByText(/^Elective/).count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});

test("a course of 200 lectures mounts few rows", async ({ app, page }) => {
  await app.launch();
  const course = await readData(
    app.account.api.GET("/courses/{id}", {
      params: { path: { id: "physiology" } },
    }),
  );
  const lectures = Array.from({ length: 200 }, (_, index) => ({
    ...course.lectures[0],
    id: `lecture-${index}`,
    titleEn: `Topic ${index + 1}`,
  }));
  await page.route(/\/courses\/physiology$/, (route) =>
    route.fulfill({
      json: { ...course, lectures, lectureCount: lectures.length },
    }),
  );
  await app.relaunch("/course/physiology");

  await scrollUntilVisible(page, page.getByText("Topic 200"));
  expect(await page.getByText(/^Topic/).count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});
