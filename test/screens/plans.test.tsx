import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getISODay } from "date-fns/getISODay";

import type { StudyPlan } from "@/lib/plans/plan";
import { enterText, pressButton, pressControl } from "@/test/support/controls";
import { enrolInCourses } from "@/test/support/courses";
import {
  createPlan,
  createPlanGroup,
  fetchPlanLectureIds,
  fetchPlans,
  getLocalDateAfter,
} from "@/test/support/plans";
import { createAccount, launchApp } from "@/test/support/screens";

const LECTURE_IDS = ["physiology-01", "physiology-02", "physiology-03"];
const PLAN_PATH = "/plans/midterm";

async function submitName(label: string, name: string, submitLabel: string) {
  await enterText(label, name);
  await pressButton(submitLabel);
}

async function createStudent(values: Parameters<typeof createPlan>[1] = {}) {
  const account = await createAccount();
  await enrolInCourses(account, "physiology");
  await createPlan(account, {
    id: "midterm",
    lectureIds: LECTURE_IDS,
    ...values,
  });
  return account;
}

async function launchWithPlan(
  values: Parameters<typeof createPlan>[1] = {},
  path = PLAN_PATH,
) {
  return launchApp({ as: await createStudent(values), path });
}

function waitForLectureIds({ account }, expected: string[]) {
  return waitFor(async () =>
    expect(await fetchPlanLectureIds(account)).toEqual(expected),
  );
}

function waitForPlans({ account }, expected: Partial<StudyPlan>[]) {
  return waitFor(async () =>
    expect(await fetchPlans(account)).toMatchObject(expected),
  );
}

function getDateAfter(dayCount: number) {
  return getLocalDateAfter(Date.now(), dayCount);
}

describe("plans", () => {
  it("uploads a plan that was created and filled offline", async () => {
    const account = await createAccount();
    await enrolInCourses(account, "physiology");
    const app = await launchApp({ as: account, path: "/learning?tab=plans" });
    await screen.findByText("No study plans yet");
    await app.requests.waitUntilIdle();
    await app.goOffline();
    await pressButton("New plan");
    await submitName("Plan name", "Finals", "Create");
    await pressButton("Add lectures");
    for (const name of [/Muscle contraction/, /Homeostasis/])
      await fireEvent.press(await screen.findByRole("checkbox", { name }));
    await pressButton("Add 2 lectures");
    await screen.findByText("0/2 lectures completed");
    await app.goOnline();

    await waitForLectureIds(app, ["physiology-01", "physiology-03"]);
  });

  it("adds the rest of a course from the Course screen", async () => {
    const app = await launchWithPlan(
      { lectureIds: ["physiology-09"] },
      "/course/physiology",
    );
    await pressButton("Add to plan");
    await pressButton("Select all");
    await pressButton("Add 9 lectures");
    await pressButton(/^Midterm/);

    await waitForLectureIds(
      app,
      [9, 1, 2, 3, 4, 5, 6, 7, 8].map((number) => `physiology-0${number}`),
    );
  });

  it("adds the playing lecture from the player", async () => {
    const app = await launchWithPlan(
      {},
      "/lecture/physiology-05?courseId=physiology",
    );
    await pressButton("Add to plan");
    await pressButton(/^Midterm/);

    await waitForLectureIds(app, [...LECTURE_IDS, "physiology-05"]);
  });

  it("reorders without dragging", async () => {
    const app = await launchWithPlan();
    await pressButton("Reorder");
    await pressButton("Move Homeostasis down");

    await waitForLectureIds(app, [
      "physiology-02",
      "physiology-01",
      "physiology-03",
    ]);
  });

  describe("reordering 300 lectures", () => {
    const lectureIds = Array.from(
      { length: 300 },
      (_, index) => `withdrawn-${index}`,
    );

    it("mounts one page of rows", async () => {
      await launchWithPlan({ lectureIds }, `${PLAN_PATH}/reorder`);

      expect(await screen.findAllByTestId(/^drag-handle-/)).toHaveLength(20);
    });

    it("moves a page's first lecture to the previous page", async () => {
      const app = await launchWithPlan(
        { lectureIds: lectureIds.with(20, "physiology-01") },
        `${PLAN_PATH}/reorder`,
      );

      await pressControl("radio", "21 – 40");
      await pressButton("Move Homeostasis up");

      await waitForLectureIds(
        app,
        lectureIds.toSpliced(19, 2, "physiology-01", "withdrawn-19"),
      );
    });
  });

  it("removes a lecture that shows as no longer available", async () => {
    const app = await launchWithPlan({
      lectureIds: ["withdrawn-01", ...LECTURE_IDS],
    });
    await pressButton("Options for No longer available");
    await pressButton("Remove from plan");

    await waitForLectureIds(app, LECTURE_IDS);
  });

  it("plays across courses, past removed and locked lectures, to the plan's end", async () => {
    await launchWithPlan({
      lectureIds: [
        "physiology-01",
        "physiology-99",
        "linear-algebra-01",
        "human-anatomy-1-01",
      ],
    });
    await screen.findByText("0/2 lectures completed");
    await pressButton("Play in order");
    await fireEvent.press(await screen.findByText("The thoracic wall"));
    await screen.findByRole("heading", { name: "The thoracic wall" });

    expect(screen.queryByText("Up next")).toBeNull();
  });

  it("renames a plan", async () => {
    const app = await launchWithPlan();
    await pressButton("Plan options");
    await pressButton("Rename plan");
    await submitName("Plan name", " Finals ", "Save");

    await waitForPlans(app, [{ name: "Finals" }]);
  });

  it("returns to an empty list after a confirmed deletion", async () => {
    await launchWithPlan({}, "/learning?tab=plans");
    await pressButton(/^Midterm/);
    await pressButton("Plan options");
    await pressButton("Delete plan");
    await screen.findByText("Delete “Midterm”?");
    await pressButton("Delete plan");

    expect(await screen.findByText("No study plans yet")).toBeOnTheScreen();
  });

  it("moves a plan into a new folder", async () => {
    await launchWithPlan();
    await pressButton("Plan options");
    await pressButton("Move to folder");
    await pressButton("New folder");
    await submitName("Folder name", "First semester", "Create");

    expect(await screen.findByText("First semester")).toBeOnTheScreen();
  });

  it("keeps the plans of a deleted folder", async () => {
    const account = await createAccount();
    const group = await createPlanGroup(account, "Finals");
    await createPlan(account, { groupId: group.id });
    await launchApp({ as: account, path: "/learning?tab=plans" });
    await pressButton("Options for Finals");
    await pressButton("Delete folder");
    await screen.findByText("Delete “Finals”?");
    await pressButton("Delete folder");

    await waitFor(() => expect(screen.queryByText("Finals")).toBeNull());
    expect(screen.getByText("Midterm")).toBeOnTheScreen();
  });

  it("says that a plan no longer exists", async () => {
    await launchWithPlan({ deleted: true });

    expect(
      await screen.findByText("This plan no longer exists"),
    ).toBeOnTheScreen();
  });
});

describe("exam planner", () => {
  it("keeps a finished lecture in today's list", async () => {
    const app = await launchWithPlan(
      { examDate: getDateAfter(10) },
      `${PLAN_PATH}?tab=schedule`,
    );
    await fireEvent.press(await screen.findByText("Homeostasis"));
    await app.video.load(600);
    await app.video.jumpTo(599);
    await pressButton("Close the player");

    expect(await screen.findByText("All done")).toBeOnTheScreen();
  });

  it("moves a missed day's lecture into the days left on Home", async () => {
    const app = await launchWithPlan({ examDate: getDateAfter(2) }, "/");
    await screen.findByText("Today’s lectures");
    expect(screen.queryByText("Muscle contraction")).toBeNull();
    await app.goOffline();
    app.adapters.clock.advance(86_400_000);

    await screen.findByText("Exam tomorrow");
    expect(await screen.findByText(/^3 lectures/)).toBeOnTheScreen();
  });

  describe("on Home with three exams", () => {
    async function launchWithExams() {
      const account = await createAccount();
      for (const dayCount of [4, 2, 3])
        await createPlan(account, { examDate: getDateAfter(dayCount) });
      await launchApp({ as: account });
    }

    it("shows the nearest two", async () => {
      await launchWithExams();

      const countdowns = await screen.findAllByText(/^Exam in/);

      expect(countdowns).toHaveLength(2);
      expect(countdowns[0]).toHaveTextContent(/2.* days/);
      expect(countdowns[1]).toHaveTextContent(/3.* days/);
    });

    it("leads to the list of plans", async () => {
      await launchWithExams();

      await pressButton("See all");

      expect(await screen.findByText("Exam in 4 days")).toBeOnTheScreen();
    });
  });

  it("says that the exam date has passed", async () => {
    await launchWithPlan(
      { examDate: getDateAfter(-1) },
      `${PLAN_PATH}?tab=schedule`,
    );

    expect(
      await screen.findByText("This exam date has passed"),
    ).toBeOnTheScreen();
  });

  it("refuses to save weekdays that leave no study day", async () => {
    const app = await launchWithPlan(
      {
        examDate: getDateAfter(3),
        studyWeekdays: [getISODay(Date.now() + 86_400_000)],
      },
      `${PLAN_PATH}/exam`,
    );
    await screen.findByText(/of lectures on 1 study day/);
    await fireEvent.press(screen.getByRole("checkbox", { checked: true }));

    await screen.findByText("No study days before the exam");
    expect(
      screen.getByRole("button", { name: app.t("common:actions.save") }),
    ).toBeDisabled();
  });

  it("saves a date picked from a calendar in Arabic-Indic digits", async () => {
    const app = await launchApp({
      as: await createStudent(),
      path: `${PLAN_PATH}/exam`,
      language: "ar",
    });
    await pressButton("الشهر التالي");
    await fireEvent.press(await screen.findByText("١٥"));
    await pressButton("حفظ");

    await waitForPlans(app, [
      { examDate: expect.stringMatching(/^\d{4}-\d\d-15$/) },
    ]);
  });
});
