import * as fc from "fast-check";

import {
  applyPlaybackReport,
  getResumePositionSec,
  type LectureProgress,
  mergeProgress,
} from "@/lib/progress/lecture-progress";
import {
  selectRowsInProgress,
  selectCourseProgress,
} from "@/lib/progress/selectors";

const SEEDED = { seed: 2027 };

function toTimestamp(minute: number) {
  return new Date(Date.UTC(2027, 2, 1, 10, minute)).toISOString();
}

function createRow(fields: Partial<LectureProgress> = {}): LectureProgress {
  return {
    lectureId: "lecture",
    courseId: "course",
    positionSec: 10,
    watchedSec: 10,
    completed: false,
    updatedAt: toTimestamp(0),
    ...fields,
  };
}

function applyPosition(positionSec: number, previous?: LectureProgress) {
  const report = {
    lectureId: "lecture",
    courseId: "course",
    durationSec: 600,
    positionSec,
    addedWatchedSec: 15,
  };
  return applyPlaybackReport(previous, report, toTimestamp(1));
}

describe("mergeProgress", () => {
  // Few distinct minutes, so that ties are common.
  const rowsArbitrary = fc.array(
    fc
      .record({
        positionSec: fc.nat(600),
        watchedSec: fc.nat(600),
        completed: fc.boolean(),
        updatedAt: fc.nat(4).map(toTimestamp),
      })
      .map(createRow),
    { minLength: 1 },
  );
  const mergeAll = (rows: LectureProgress[]) => rows.reduce(mergeProgress);

  it("gives the same result in any order", () => {
    const orderings = rowsArbitrary.chain((rows) =>
      fc.tuple(
        fc.constant(rows),
        fc.shuffledSubarray(rows, { minLength: rows.length }),
      ),
    );
    fc.assert(
      fc.property(orderings, ([rows, shuffledRows]) => {
        expect(mergeAll(shuffledRows)).toEqual(mergeAll(rows));
      }),
      SEEDED,
    );
  });

  it("gives the same result when reports are repeated", () => {
    const repetitions = rowsArbitrary.chain((rows) =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows)),
    );
    fc.assert(
      fc.property(repetitions, ([rows, repeatedRows]) => {
        expect(mergeAll([...rows, ...repeatedRows])).toEqual(mergeAll(rows));
      }),
      SEEDED,
    );
  });

  it("takes the later position and the larger viewing time, and keeps completion", () => {
    const earlier = createRow({
      positionSec: 590,
      watchedSec: 500,
      completed: true,
    });
    const later = createRow({ positionSec: 30, updatedAt: toTimestamp(5) });

    expect(mergeProgress(earlier, later)).toEqual({
      ...later,
      watchedSec: 500,
      completed: true,
    });
  });
});

describe("applyPlaybackReport", () => {
  it.each([
    [539, false],
    [540, true],
  ])("at %d of 600 s sets completed to %s", (positionSec, completed) => {
    expect(applyPosition(positionSec).completed).toBe(completed);
  });

  it("keeps a rewatched lecture completed", () => {
    expect(applyPosition(5, createRow({ completed: true })).completed).toBe(
      true,
    );
  });

  it("adds to the viewing time", () => {
    expect(applyPosition(5, createRow({ watchedSec: 100 })).watchedSec).toBe(
      115,
    );
  });

  it.each([
    [-1, 0],
    [200.9, 200],
    [601, 600],
  ])("stores position %d as %d", (positionSec, expectedSec) => {
    expect(applyPosition(positionSec).positionSec).toBe(expectedSec);
  });
});

describe("getResumePositionSec", () => {
  it.each([
    [200, 200],
    [570, 0],
  ])(
    "reopens a lecture left at %d of 600 s at %d",
    (positionSec, expectedSec) => {
      expect(getResumePositionSec(createRow({ positionSec }), 600)).toBe(
        expectedSec,
      );
    },
  );
});

describe("selectors", () => {
  it("lists the unfinished lectures, latest first", () => {
    const rows = [1, 2, 3, 4, 5].map((minute) =>
      createRow({
        lectureId: String(minute),
        completed: minute === 4,
        updatedAt: toTimestamp(minute),
      }),
    );

    expect(selectRowsInProgress(rows).map((row) => row.lectureId)).toEqual([
      "5",
      "3",
      "2",
      "1",
    ]);
  });

  it("counts only the course's own lectures", () => {
    const rows = [
      createRow({ completed: true }),
      createRow(),
      createRow({ completed: true, courseId: "other" }),
    ];

    expect(selectCourseProgress(rows, "course", 4)).toEqual({
      completedCount: 1,
      percentage: 25,
      watchedSec: 20,
    });
  });

  it("stays under 100% until the last lecture is completed", () => {
    const rows = Array(299).fill(createRow({ completed: true }));

    expect(selectCourseProgress(rows, "course", 300).percentage).toBe(99);
  });

  it("puts a course without lectures at 0%", () => {
    expect(selectCourseProgress([], "course", 0).percentage).toBe(0);
  });
});
