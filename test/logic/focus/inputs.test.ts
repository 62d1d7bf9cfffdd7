import { parseTimeOfDay, stepTimeOfDay } from "@/lib/focus/reminder";
import {
  isSettingInRange,
  parseSetting,
  stepSetting,
} from "@/lib/focus/settings";

describe("settings", () => {
  it.each([
    ["focusMin", 5, 90],
    ["shortMin", 1, 30],
    ["longMin", 5, 60],
    ["cyclesBeforeLong", 2, 8],
  ] as const)("limits %s to %i–%i", (name, min, max) => {
    const results = [min - 1, min, max, max + 1].map((value) =>
      isSettingInRange(name, value),
    );

    expect(results).toEqual([false, true, true, false]);
  });

  it("reads Arabic-Indic digits", () => {
    expect(parseSetting("٤٥")).toBe(45);
  });

  it.each(["", "2.5", "-5", "1e1", "ten"])("refuses %j", (text) => {
    expect(isSettingInRange("shortMin", parseSetting(text))).toBe(false);
  });

  it.each([
    ["27", 1, 30],
    ["27", -1, 25],
    ["120", -1, 90],
    ["", -1, 5],
  ] as const)(
    "steps a focus of %j by %i to %i",
    (text, direction, expected) => {
      expect(stepSetting("focusMin", text, direction)).toBe(expected);
    },
  );
});

describe("reminder time", () => {
  it.each([
    ["١٨:٣٠", "18:30"],
    ["1830", "18:30"],
    ["130", "01:30"],
    ["7:05", "07:05"],
    ["9", "09:00"],
  ])("stores %s as %s", (text, expected) => {
    expect(parseTimeOfDay(text)).toBe(expected);
  });

  it.each(["", "24:00", "18:60", "18:3", "6 pm"])("refuses %j", (text) => {
    expect(parseTimeOfDay(text)).toBeNull();
  });

  it("steps back across midnight", () => {
    expect(stepTimeOfDay("00:00", -1)).toBe("23:45");
  });
});
