import type { Course } from "@/lib/catalogue/course";
import { getDayPeriod, getGivenName } from "@/lib/home/greeting";
import {
  selectContinueWatching,
  selectLecturesInProgress,
} from "@/lib/home/suggestions";
import type { LectureProgress } from "@/lib/progress/lecture-progress";

describe("selectLecturesInProgress", () => {
  const row = { courseId: "paid", lectureId: "a" } as LectureProgress;
  const course = {
    id: "paid",
    priceMinor: 12_500,
    isEnrolled: true,
    lectures: [{ id: "a" }],
  } as Course;

  it("lists a lecture of a purchased course", () => {
    expect(selectLecturesInProgress([row], [course])).toHaveLength(1);
  });

  it("omits a lecture of a refunded course", () => {
    const refunded = { ...course, isEnrolled: false };
    expect(selectLecturesInProgress([row], [refunded])).toEqual([]);
  });

  it("omits a lecture that was removed", () => {
    const emptied = { ...course, lectures: [] };
    expect(selectLecturesInProgress([row], [emptied])).toEqual([]);
  });
});

describe("selectContinueWatching", () => {
  const rows = ["paid", "b", "c", "d"].map(
    (courseId) => ({ courseId, lectureId: "a" }) as LectureProgress,
  );

  it("lists the first three rows", () => {
    expect(selectContinueWatching(rows, new Map())).toEqual(rows.slice(0, 3));
  });

  it.each([
    [
      "refunded",
      { id: "paid", priceMinor: 1, lectures: [{ id: "a" }] } as Course,
    ],
    ["withdrawn", null],
  ])("replaces the row of a %s course with the next", (_, course) => {
    expect(selectContinueWatching(rows, new Map([["paid", course]]))).toEqual(
      rows.slice(1),
    );
  });
});

describe("greeting", () => {
  it.each([
    [3, "evening"],
    [4, "morning"],
    [11, "morning"],
    [12, "afternoon"],
    [17, "evening"],
  ])("treats hour %i as %s", (hour, expected) => {
    expect(getDayPeriod(hour)).toBe(expected);
  });

  it.each([
    ["Layla Nasser", "Layla"],
    ["عبد الله حداد", "عبد الله"],
    ["Dr. Huda Mansour", "Dr. Huda"],
    ["Abu", "Abu"],
  ])("addresses %s as %s", (displayName, expected) => {
    expect(getGivenName(displayName)).toBe(expected);
  });
});
