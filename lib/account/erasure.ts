import { addHours } from "date-fns/addHours";

export function getErasureDate(requestedAt: string, delayDays: number): Date {
  // The server counts elapsed time, so a daylight-saving change must not shift it.
  return addHours(requestedAt, delayDays * 24);
}
