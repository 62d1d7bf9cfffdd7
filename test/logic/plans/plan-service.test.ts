import { getLocalDate } from "@/lib/calendar/local-date";
import { resolveEntry } from "@/lib/plans/entries";
import { groupPlans, MAX_LECTURE_COUNT } from "@/lib/plans/plan";
import { selectStudyTasks, selectVisibleTasks } from "@/lib/plans/study-tasks";
import { selectBaselines } from "@/store/progress-baselines";
import { enrolInCourses, watchLectures } from "@/test/support/courses";
import { createAccount } from "@/test/support/jest/server";
import {
  createPlan,
  fetchPlans,
  getLectureReferences,
} from "@/test/support/plans";
import {
  launchServices,
  type TestDevice,
} from "@/test/support/services/launch-services";

const LECTURE_IDS = ["physiology-01", "physiology-02", "physiology-03"];
const lectures = getLectureReferences(...LECTURE_IDS);

function getLectureIds({ account }: TestDevice) {
  const [plan] = account.plans.collection.list();
  return plan.items.map(({ lectureId }) => lectureId);
}

/** Two devices of one account that both have one plan of three lectures. */
async function launchTwoDevices() {
  const user = await createAccount();
  const { id } = await createPlan(user, { lectureIds: LECTURE_IDS });
  const first = await launchServices(user);
  const second = await launchServices(user);

  async function syncDevices() {
    for (const device of [first, second, first]) await device.account.sync();
  }

  return { id, first, second, syncDevices };
}

describe("two devices", () => {
  it("sends an order changed offline, after a relaunch", async () => {
    const { id, first, second, syncDevices } = await launchTwoDevices();
    second.goOffline();
    second.account.plans.moveLecture(id, "physiology-03", 0);
    second.account.plans.removeLecture(id, "physiology-01");
    await second.relaunch();
    second.goOnline();
    await syncDevices();

    expect(getLectureIds(first)).toEqual(["physiology-03", "physiology-02"]);
  });

  it("keeps the later of two conflicting edits on both", async () => {
    const { id, first, second, syncDevices } = await launchTwoDevices();
    first.goOffline();
    first.account.plans.update(id, { name: "Earlier" });
    second.adapters.clock.advance(1000);
    second.account.plans.update(id, { name: "Later" });
    await second.account.sync();
    first.goOnline();
    await syncDevices();

    const names = [first, second].map(
      ({ account }) => account.plans.collection.get(id)?.name,
    );
    expect(names).toEqual(["Later", "Later"]);
  });

  it("deletes a plan on the other device", async () => {
    const { id, first, second, syncDevices } = await launchTwoDevices();
    first.account.plans.collection.remove(id);
    await syncDevices();

    expect(second.account.plans.collection.list()).toEqual([]);
  });

  it("keeps a plan that was moved into a group that the other deleted", async () => {
    const { id, first, second, syncDevices } = await launchTwoDevices();
    const group = first.account.plans.groups.save({ name: "Finals" });
    await syncDevices();
    first.account.plans.groups.remove(group.id);
    second.account.plans.update(id, { groupId: group.id });
    await syncDevices();

    const { collection, groups } = first.account.plans;
    expect(groupPlans(collection.list(), groups.list())).toMatchObject([
      { group: undefined, plans: [{ id, groupId: group.id }] },
    ]);
  });
});

describe("editing", () => {
  it("adds only the lectures that the plan lacks", async () => {
    const device = await launchServices();
    const { plans } = device.account;
    const { id } = plans.create({ name: "Midterm", lectures: [lectures[1]] });
    plans.addLectures(id, lectures);

    expect(getLectureIds(device)).toEqual([
      "physiology-02",
      "physiology-01",
      "physiology-03",
    ]);
  });

  describe("at the lecture limit", () => {
    const manyLectures = Array.from(
      { length: MAX_LECTURE_COUNT },
      (_, index) => ({
        id: String(index).padStart(64, "0"),
        courseId: "physiology",
      }),
    );

    it("refuses one more lecture", async () => {
      const { plans } = (await launchServices()).account;
      const { id } = plans.create({ name: "Full", lectures: manyLectures });

      expect(() => plans.addLectures(id, [lectures[0]])).toThrow(RangeError);
    });

    it("uploads plans that together exceed the request size limit", async () => {
      const { account, user } = await launchServices();
      for (let index = 0; index < 32; index += 1)
        account.plans.create({ name: `Plan ${index}`, lectures: manyLectures });
      await account.sync();

      expect(await fetchPlans(user)).toHaveLength(32);
    });
  });

  it("caches the other courses of a plan with a withdrawn one", async () => {
    const user = await createAccount();
    await createPlan(user, { lectureIds: ["withdrawn-01", "physiology-01"] });
    const device = await launchServices(user);
    device.goOffline();

    await expect(
      device.account.catalogue.loadCourse("physiology"),
    ).resolves.toMatchObject({ id: "physiology" });
  });
});

describe("today's tasks", () => {
  async function launchWithPlan(fractionsByLectureId = {}) {
    const user = await createAccount();
    await enrolInCourses(user, "physiology");
    await watchLectures(user, fractionsByLectureId);
    const { items } = await createPlan(user, { lectureIds: LECTURE_IDS });
    const device = await launchServices(user);
    const course = await device.account.catalogue.loadCourse("physiology");

    function getTasks({ account, adapters } = device) {
      const { byLectureId } = account.progress.store.getState();
      return selectStudyTasks(
        items.map((item) => resolveEntry(item, course, byLectureId)),
        selectBaselines(
          account.plans.baselineStore.getState(),
          getLocalDate(adapters.clock.getTimeMs()),
        ),
      );
    }

    function getWorkload(source = device) {
      return getTasks(source).map((task) => [
        task.lectureId,
        task.remainingSec,
      ]);
    }

    function watchLecture(index: number, fraction: number) {
      const { id, courseId, durationSec } = course.lectures[index];
      device.account.progress.record({
        lectureId: id,
        courseId,
        durationSec,
        positionSec: durationSec * fraction,
        addedWatchedSec: 10,
      });
    }

    return { device, getTasks, getWorkload, watchLecture };
  }

  it("counts only what earlier days left of each lecture", async () => {
    const { getTasks } = await launchWithPlan({
      "physiology-01": 1,
      "physiology-02": 0.75,
    });

    expect(
      getTasks().map((task) => task.remainingSec / task.lecture.durationSec),
    ).toEqual([expect.closeTo(0.25, 1), 1]);
  });

  it("does not change while lectures are watched, even across a relaunch", async () => {
    const { device, getWorkload, watchLecture } = await launchWithPlan({
      "physiology-01": 0.5,
    });
    const expected = getWorkload();
    watchLecture(0, 0.7);
    await device.relaunch();
    watchLecture(0, 1);
    watchLecture(1, 0.3);

    expect(getWorkload()).toEqual(expected);
  });

  it("does not regain a finished lecture that is rewatched", async () => {
    const { getWorkload, watchLecture } = await launchWithPlan({
      "physiology-01": 1,
    });
    const expected = getWorkload();
    watchLecture(0, 0.2);

    expect(getWorkload()).toEqual(expected);
  });

  it("is the same on a device that receives today's progress", async () => {
    const { device, getWorkload, watchLecture } = await launchWithPlan();
    const expected = getWorkload();
    watchLecture(0, 1);
    await device.account.sync();

    expect(getWorkload(await launchServices(device.user))).toEqual(expected);
  });

  it("drops a finished lecture on the next day", async () => {
    const { device, getTasks, watchLecture } = await launchWithPlan();
    device.goOffline();
    watchLecture(0, 1);
    device.adapters.clock.advance(86_400_000);

    expect(getTasks().map((task) => task.lectureId)).toEqual(
      LECTURE_IDS.slice(1),
    );
  });

  it("keeps the first unfinished lecture in a shortened list", async () => {
    const { getTasks, watchLecture } = await launchWithPlan();
    watchLecture(0, 1);
    watchLecture(1, 1);

    expect(
      selectVisibleTasks(getTasks(), 2).map((task) => task.lectureId),
    ).toEqual(LECTURE_IDS.slice(1));
  });
});
