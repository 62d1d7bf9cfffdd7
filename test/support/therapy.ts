import { randomUUID } from "node:crypto";

import { readData } from "@/lib/api/client";
import type { Clock } from "@/lib/device/clock";

import { TEST_CARDS } from "./payments/test-card-method";
import type { Account } from "./server/account";

export const THERAPIST_ID = "demo-therapist";
export const FREE_THERAPIST_ID = "demo-therapist-salma";

interface SlotOptions {
  therapistId?: string;
  /** The least notice, by the server's clock. */
  hoursAhead?: number;
}

export async function listSlots(account: Account, userId = THERAPIST_ID) {
  const { data, response } = await account.api.GET(
    "/therapists/{userId}/slots",
    { params: { path: { userId } } },
  );
  return {
    slots: data?.items ?? [],
    serverTimeMs: Date.parse(response.headers.get("Date") ?? ""),
  };
}

export async function findSlot(
  account: Account,
  { therapistId, hoursAhead = 48 }: SlotOptions = {},
) {
  const { slots, serverTimeMs } = await listSlots(account, therapistId);
  const slot = slots.find(
    ({ startAt }) =>
      Date.parse(startAt) >= serverTimeMs + hoursAhead * 3_600_000,
  );
  if (!slot) throw new Error(`no open slot is ${hoursAhead} hours ahead`);
  return slot;
}

export function holdSlot(account: Account, id: string) {
  return readData(
    account.api.POST("/slots/{id}/hold", { params: { path: { id } } }),
  );
}

export function getBooking(account: Account, id: string) {
  return readData(
    account.api.GET("/bookings/{id}", { params: { path: { id } } }),
  );
}

/** Books and pays for the first matching slot of a demo therapist. */
export async function bookSession(account: Account, options?: SlotOptions) {
  const slot = await findSlot(account, options);
  const hold = await holdSlot(account, slot.id);
  await account.api.POST("/payments", {
    body: {
      idempotencyKey: randomUUID(),
      bookingId: hold.id,
      method: "test_card",
      token: TEST_CARDS.succeeds.replaceAll(" ", ""),
    },
  });
  return getBooking(account, hold.id);
}

export async function listPaymentStatuses(account: Account) {
  const { items } = await readData(account.api.GET("/payments"));
  return items.map(({ status }) => status);
}

export function getSecondsUntil(time: string, clock: Clock) {
  return Math.ceil((Date.parse(time) - clock.getTimeMs()) / 1000);
}
