import { type Booking, SESSION_DURATION_SEC } from "./types";

export type RefundTerms = "free" | "refundable" | "nonRefundable";

export const HOLD_DURATION_SEC = 10 * 60;
const NO_SHOW_DELAY_SEC = 15 * 60;

export function getHoldRemainingSec(booking: Booking, nowMs: number): number {
  if (booking.status !== "pending_payment") return 0;
  const remainingSec = (Date.parse(booking.holdExpiresAt) - nowMs) / 1000;
  // The device's estimate of the server's time can lag by a few seconds.
  return Math.min(Math.max(Math.ceil(remainingSec), 0), HOLD_DURATION_SEC);
}

/** What a student's cancellation at `nowMs` would mean. */
export function getRefundTerms(
  feeMinor: number,
  refundDeadline: string,
  nowMs: number,
): RefundTerms {
  if (feeMinor === 0) return "free";
  return nowMs <= Date.parse(refundDeadline) ? "refundable" : "nonRefundable";
}

/** The next time at which a confirmed booking starts, can be marked a no-show, or ends. */
export function getNextChangeMs(
  bookings: readonly Booking[],
  nowMs: number,
): number | null {
  const timesMs = bookings
    .filter(({ status }) => status === "confirmed")
    .flatMap(({ startAt }) =>
      [0, NO_SHOW_DELAY_SEC, SESSION_DURATION_SEC].map(
        (offsetSec) => Date.parse(startAt) + offsetSec * 1000,
      ),
    )
    .filter((timeMs) => timeMs > nowMs);
  return timesMs.length > 0 ? Math.min(...timesMs) : null;
}

/** Any other scheme could start another app or run a script. */
export function isHttpsUrl(text: string): boolean {
  return /^https:\/\/[^\s/?#]+\S*$/i.test(text);
}

export function getJoinUrl({ meetingUrl }: Booking): string | null {
  return meetingUrl && isHttpsUrl(meetingUrl) ? meetingUrl : null;
}
