import { addHours } from "date-fns/addHours";

/** Equals ERASURE_DELAY in server/mudarraj/privacy/erasure.py. */
export const ERASURE_DELAY_DAYS = 14;

export function getErasureDate(deletionRequestedAt: string): Date {
  // The server counts elapsed time, so a daylight-saving change must not shift it.
  return addHours(deletionRequestedAt, ERASURE_DELAY_DAYS * 24);
}
