import { millisecondsInMinute } from "date-fns/constants";

import type { Booking } from "./types";

export type RefundTerms = "free" | "refundable" | "nonRefundable";

export function getEndMs({ startAt, durationMin }: Booking): number {
  return Date.parse(startAt) + durationMin * millisecondsInMinute;
}

/** Whether the viewer is the therapist and has yet to accept the booking. */
export function isAwaitingAcceptance({
  canConfirm,
  acceptedAt,
}: Booking): boolean {
  return canConfirm && !acceptedAt;
}

export function getHoldRemainingSec(booking: Booking, nowMs: number): number {
  if (booking.status !== "pending_payment") return 0;
  const remainingSec = (Date.parse(booking.holdExpiresAt) - nowMs) / 1000;
  // The device's estimate of the server's time can lag by a few seconds.
  return Math.min(
    Math.max(Math.ceil(remainingSec), 0),
    booking.holdDurationMin * 60,
  );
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
    .flatMap(({ startAt, noShowDelayMin, durationMin }) =>
      [0, noShowDelayMin, durationMin].map(
        (offsetMin) => Date.parse(startAt) + offsetMin * millisecondsInMinute,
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
