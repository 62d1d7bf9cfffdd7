import { selectCourseProgress } from "@/lib/progress/selectors";
import { selectPendingCount } from "@/store/outbox";
import {
  enrolInFreeCourse,
  fetchServerProgress,
} from "@/test/support/services/free-course";
import { launchServices } from "@/test/support/services/launch-services";

const DAY_MS = 24 * 60 * 60 * 1000;

async function launchEnrolled() {
  const device = await launchServices();
  const course = await enrolInFreeCourse(device.user);
  return { device, course, lectureId: course.lectures[0].id };
}

it("resumes at the same position on a second device", async () => {
  const { device, course, lectureId } = await launchEnrolled();
  device.account.progress.record(course.createReport(0, 200));
  await device.requests.waitUntilIdle();

  const secondDevice = await launchServices(device.user);

  expect(secondDevice.account.progress.get(lectureId)?.positionSec).toBe(200);
});

it("replaces the server's 120 s with a later offline 600 s on both sides", async () => {
  const { device, course, lectureId } = await launchEnrolled();
  device.account.progress.record(course.createReport(0, 120));
  await device.requests.waitUntilIdle();
  device.goOffline();
  device.account.progress.record(course.createReport(0, 600));

  device.goOnline();
  await device.requests.waitUntilIdle();

  expect(device.account.progress.get(lectureId)?.positionSec).toBe(600);
  expect(await fetchServerProgress(device.user)).toMatchObject([
    { positionSec: 600, watchedSec: 30 },
  ]);
});

it("uploads 2 of 5 lectures completed offline on reconnect, without any call", async () => {
  const { device, course } = await launchEnrolled();
  device.goOffline();
  for (const index of [0, 1]) {
    const { durationSec } = course.lectures[index];
    device.account.progress.record(course.createReport(index, durationSec));
  }

  device.goOnline();
  await device.requests.waitUntilIdle();

  const rows = await fetchServerProgress(device.user);
  expect(
    selectCourseProgress(rows, course.id, course.lectures.length),
  ).toMatchObject({ completedCount: 2, percentage: 40 });
});

it("asks only for changes after its first pull, also after a relaunch", async () => {
  const device = await launchServices();
  await device.relaunch();

  await device.account.progress.sync();

  expect(
    device.requests.log.findLast((entry) => entry.startsWith("GET /progress")),
  ).toContain("receivedSince=");
});

it("uploads a report that a force-quit left unsent", async () => {
  const { device, course } = await launchEnrolled();
  device.goOffline();
  device.account.progress.record(course.createReport(0, 90));
  await device.relaunch();

  device.goOnline();
  await device.requests.waitUntilIdle();

  expect(await fetchServerProgress(device.user)).toMatchObject([
    { positionSec: 90 },
  ]);
});

it("is not blocked by an inaccessible lecture in the batch", async () => {
  const { device, course, lectureId } = await launchEnrolled();
  const report = course.createReport(0, 30);

  device.account.progress.record({ ...report, lectureId: "removed-lecture" });
  device.account.progress.record(report);
  await device.requests.waitUntilIdle();

  expect(await fetchServerProgress(device.user)).toMatchObject([{ lectureId }]);
  expect(selectPendingCount(device.account.outbox.store.getState())).toBe(0);
});

it("yields to another device after a report made with a clock set ahead", async () => {
  const { device, course, lectureId } = await launchEnrolled();
  device.goOffline();
  device.adapters.clock.shiftWallClock(DAY_MS);
  device.account.progress.record(course.createReport(0, 30));
  device.goOnline();
  await device.requests.waitUntilIdle();
  const updatedAt = new Date(Date.now() + DAY_MS / 2).toISOString();
  await device.user.api.PUT("/progress", {
    body: {
      items: [
        {
          lectureId,
          positionSec: 75,
          watchedSec: 75,
          completed: false,
          updatedAt,
        },
      ],
    },
  });

  await device.account.progress.sync();

  expect(device.account.progress.get(lectureId)?.positionSec).toBe(75);
});
