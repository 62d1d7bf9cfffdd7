import {
  getHoldRemainingSec,
  getJoinUrl,
  getNextChangeMs,
  getRefundTerms,
} from "@/lib/therapy/booking";
import { groupSlotsByDay, trimLeadingEmptyDays } from "@/lib/therapy/slot-days";
import type { Booking, Slot } from "@/lib/therapy/types";

const NOW_MS = new Date(2027, 2, 1, 12).getTime();

function createSlot(day: number, hour: number, minute = 0) {
  return {
    id: `${day}-${hour}`,
    startAt: new Date(2027, 2, day, hour, minute).toISOString(),
  } as Slot;
}

describe("refund terms", () => {
  const deadline = new Date(NOW_MS).toISOString();

  it("refunds at exactly 24 hours of notice", () => {
    expect(getRefundTerms(20_000, deadline, NOW_MS)).toBe("refundable");
  });

  it("does not refund a moment later", () => {
    expect(getRefundTerms(20_000, deadline, NOW_MS + 1)).toBe("nonRefundable");
  });

  it("mentions no refund for a free session", () => {
    expect(getRefundTerms(0, deadline, NOW_MS)).toBe("free");
  });
});

describe("hold countdown", () => {
  it.each([
    ["pending_payment", 90_500, 91],
    ["pending_payment", 602_000, 600],
    ["pending_payment", -1_000, 0],
    ["cancelled", 90_000, 0],
  ])(
    "of a %s booking that expires in %i ms is %i s",
    (status, offsetMs, expected) => {
      const holdExpiresAt = new Date(NOW_MS + offsetMs).toISOString();
      expect(
        getHoldRemainingSec(
          { status, holdExpiresAt, holdDurationMin: 10 } as Booking,
          NOW_MS,
        ),
      ).toBe(expected);
    },
  );
});

describe("next change of a confirmed booking", () => {
  const booking = {
    status: "confirmed",
    startAt: new Date(NOW_MS).toISOString(),
    noShowDelayMin: 20,
    durationMin: 45,
  } as Booking;

  it.each([
    [-1, 0],
    [0, 20],
    [20, 45],
  ])("after minute %i is at minute %i", (elapsedMin, expectedMin) => {
    expect(getNextChangeMs([booking], NOW_MS + elapsedMin * 60_000)).toBe(
      NOW_MS + expectedMin * 60_000,
    );
  });

  it("does not exist after the session's end", () => {
    expect(getNextChangeMs([booking], NOW_MS + 45 * 60_000)).toBeNull();
  });
});

describe("join link", () => {
  it("is offered for HTTPS", () => {
    const meetingUrl = "https://meet.mudarraj.example/room?key=1";
    expect(getJoinUrl({ meetingUrl } as Booking)).toBe(meetingUrl);
  });

  it.each([
    "http://meet.mudarraj.example",
    "javascript:alert(1)//https://a",
    "tel:911",
    "https://",
    null,
  ])("is withheld for %s", (meetingUrl) => {
    expect(getJoinUrl({ meetingUrl } as Booking)).toBeNull();
  });
});

describe("slot days", () => {
  it("lists 14 days, empty ones included", () => {
    expect(groupSlotsByDay([], NOW_MS)).toHaveLength(14);
  });

  it("divides days at the device's midnight", () => {
    const days = groupSlotsByDay(
      [createSlot(1, 23, 30), createSlot(2, 0, 30)],
      NOW_MS,
    );
    expect(days.slice(0, 3).map(({ slots }) => slots.length)).toEqual([
      1, 1, 0,
    ]);
  });

  it("keeps a slot on the fifteenth day", () => {
    const slot = createSlot(15, 10);
    expect(groupSlotsByDay([slot], NOW_MS).at(-1)?.slots).toEqual([slot]);
  });

  it("keeps two empty days before a distant first slot", () => {
    const days = trimLeadingEmptyDays(
      groupSlotsByDay([createSlot(10, 9)], NOW_MS),
    );

    expect(days[0].date).toEqual(new Date(2027, 2, 8));
  });

  it("drops a cached slot that has started", () => {
    expect(groupSlotsByDay([createSlot(1, 11)], NOW_MS)[0].slots).toEqual([]);
  });
});
