import * as fc from "fast-check";

import { buildMonthGrid } from "@/lib/calendar/month-grid";

it("puts each day under its weekday, whichever day starts the week", () => {
  fc.assert(
    fc.property(fc.nat(60), fc.nat(6), (monthIndex, firstWeekday) => {
      const grid = buildMonthGrid(new Date(2027, monthIndex, 15), firstWeekday);
      const misplaced = grid.flatMap((week) =>
        week.filter(
          (date, column) =>
            date && date.getDay() !== (firstWeekday + column) % 7,
        ),
      );
      expect(misplaced).toEqual([]);
    }),
    { seed: 2027 },
  );
});

it("lists the 29 days of a leap February in order", () => {
  const dates = buildMonthGrid(new Date(2028, 1, 1), 6).flat();
  expect(dates.flatMap((date) => date?.getDate() ?? [])).toEqual(
    Array.from({ length: 29 }, (_, index) => index + 1),
  );
});
