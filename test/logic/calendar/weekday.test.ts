import { toDateWeekday, toIsoWeekday } from "@/lib/calendar/weekday";

it("numbers Sunday as 7 for the API", () => {
  expect([0, 1, 6].map(toIsoWeekday)).toEqual([7, 1, 6]);
});

it("numbers Sunday as 0 for Date", () => {
  expect([7, 1, 6].map(toDateWeekday)).toEqual([0, 1, 6]);
});
