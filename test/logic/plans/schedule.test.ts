import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import * as fc from "fast-check";

import { shiftDate } from "@/lib/calendar/local-date";
import { buildSchedule } from "@/lib/plans/schedule";

const PARAMETERS = { seed: 2027, numRuns: 300 };
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const MONDAY = "2027-03-01";

function createTasks(durationsSec: number[]) {
  return durationsSec.map((remainingSec, id) => ({
    id,
    remainingSec,
    isFinishedToday: false,
  }));
}

/** The exam is over a week away, so every weekday occurs before it. */
const scenarios = fc
  .record({
    durationsSec: fc.array(fc.nat(7200), { minLength: 1, maxLength: 120 }),
    startOffset: fc.nat(730),
    dayCount: fc.integer({ min: 7, max: 90 }),
    studyWeekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
  })
  .map(({ durationsSec, startOffset, dayCount, studyWeekdays }) => {
    const tasks = createTasks(durationsSec);
    const today = shiftDate(MONDAY, startOffset);
    const exam = { examDate: shiftDate(today, dayCount), studyWeekdays };
    const studyDates = Array.from({ length: dayCount }, (_, index) =>
      shiftDate(today, index),
    ).filter((date) => studyWeekdays.includes(getISODay(parseISO(date))));
    const { days } = buildSchedule(tasks, exam, today);
    return { tasks, today, exam, studyDates, days };
  });

function checkScenarios(
  check: (scenario: ReturnType<typeof scenarios.generate>["value"]) => void,
) {
  fc.assert(fc.property(scenarios, check), PARAMETERS);
}

it("schedules every task once and in order", () => {
  checkScenarios(({ tasks, days }) => {
    expect(days.flatMap((day) => day.tasks)).toEqual(tasks);
  });
});

it("uses consecutive study days from today, all before the exam", () => {
  checkScenarios(({ studyDates, days }) => {
    expect(days.map(({ date }) => date)).toEqual(
      studyDates.slice(0, days.length),
    );
  });
});

it("keeps the first day within one task of an even share", () => {
  checkScenarios(({ tasks, studyDates, days }) => {
    const durationsSec = tasks.map(({ remainingSec }) => remainingSec);
    const shareSec =
      durationsSec.reduce((total, value) => total + value) / studyDates.length;
    expect(Math.abs(days[0].durationSec - shareSec)).toBeLessThanOrEqual(
      Math.max(...durationsSec),
    );
  });
});

it("gives days of equal tasks counts that differ by at most one", () => {
  checkScenarios(({ tasks, exam, today }) => {
    const equalTasks = createTasks(tasks.map(() => 2700));
    const { days } = buildSchedule(equalTasks, exam, today);
    const counts = days.map((day) => day.tasks.length);
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
  });
});

it("leaves the later days unchanged when a day is followed", () => {
  checkScenarios(({ tasks, exam, days: [firstDay, ...laterDays] }) => {
    const remainingTasks = tasks.slice(firstDay.tasks.length);
    const nextDate = shiftDate(firstDay.date, 1);
    expect(buildSchedule(remainingTasks, exam, nextDate).days).toEqual(
      laterDays,
    );
  });
});

describe("when every second task is finished today", () => {
  function finishEvenTasks({ tasks, exam, today }) {
    const updatedTasks = tasks.map((task) => ({
      ...task,
      isFinishedToday: task.id % 2 === 0,
    }));
    return buildSchedule(updatedTasks, exam, today).days;
  }

  function getTaskIds(days, isIncluded: (date: string) => boolean) {
    return days
      .filter(({ date }) => isIncluded(date))
      .flatMap((day) => day.tasks.map(({ id }) => id));
  }

  it("keeps today's list", () => {
    checkScenarios((scenario) => {
      const isToday = (date: string) => date === scenario.today;
      expect(getTaskIds(finishEvenTasks(scenario), isToday)).toEqual(
        getTaskIds(scenario.days, isToday),
      );
    });
  });

  it("leaves only the unfinished tasks on the later days", () => {
    checkScenarios((scenario) => {
      const isLater = (date: string) => date > scenario.today;
      expect(getTaskIds(finishEvenTasks(scenario), isLater)).toEqual(
        getTaskIds(scenario.days, isLater).filter((id) => id % 2 === 1),
      );
    });
  });
});

it("reports every past date as passed", () => {
  checkScenarios(({ tasks, exam }) => {
    expect(buildSchedule(tasks, exam, shiftDate(exam.examDate, 1))).toEqual({
      status: "examPassed",
      days: [],
    });
  });
});

it("reports no study days once the last one is over", () => {
  checkScenarios(({ tasks, exam, studyDates }) => {
    const today = shiftDate(studyDates[studyDates.length - 1], 1);
    fc.pre(today < exam.examDate);
    expect(buildSchedule(tasks, exam, today).status).toBe("noStudyDays");
  });
});

describe("twelve equal tasks and an exam on Friday", () => {
  const tasks = createTasks(Array(12).fill(1800));
  const exam = { examDate: "2027-03-05", studyWeekdays: EVERY_DAY };

  function getDailyMinutes(today: string) {
    const { days } = buildSchedule(tasks, exam, today);
    return days.map(({ durationSec }) => durationSec / 60);
  }

  it("spreads the minutes from Monday to Thursday", () => {
    expect(getDailyMinutes(MONDAY)).toEqual([90, 90, 90, 90]);
  });

  it("rebalances after a missed Monday", () => {
    expect(getDailyMinutes("2027-03-02")).toEqual([120, 120, 120]);
  });

  it("schedules nothing on the day of the exam", () => {
    expect(buildSchedule(tasks, exam, exam.examDate).status).toBe("examToday");
  });

  it("reports that a finished plan has no tasks", () => {
    expect(buildSchedule([], exam, MONDAY).status).toBe("noTasks");
  });
});
