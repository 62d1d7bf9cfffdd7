import type { Booking } from "./types";

export type RefundTerms = "free" | "refundable" | "nonRefundable";

export const HOLD_DURATION_SEC = 10 * 60;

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

/** Any other scheme could start another app or run a script. */
export function isHttpsUrl(text: string): boolean {
  return /^https:\/\/[^\s/?#]+\S*$/i.test(text);
}

export function getJoinUrl({ meetingUrl }: Booking): string | null {
  return meetingUrl && isHttpsUrl(meetingUrl) ? meetingUrl : null;
}
