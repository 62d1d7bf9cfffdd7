import type { Schemas } from "@/lib/api/types";

export type Payment = Schemas["PaymentDetail"];

/** What a user pays for. A slot identifies a session, because each new hold has a new booking id. */
export interface PaymentItem {
  kind: "course" | "slot";
  id: string;
}

export type PaymentState =
  | { status: "idle" | "submitting" | "checking" | "pending" | "succeeded" }
  /** Neither the charge nor the status request was answered. */
  | { status: "unknown" }
  /** The charge succeeded after the item was lost. */
  | { status: "refunded" }
  | { status: "failed"; code: string };

export function getItemKey({ kind, id }: PaymentItem): string {
  return `${kind}:${id}`;
}

export function getPaymentState(payment: Payment): PaymentState {
  if (payment.refundStatus !== "none") return { status: "refunded" };
  if (payment.status !== "failed") return { status: payment.status };
  return { status: "failed", code: payment.failureCode ?? "unknown" };
}

/** True while money may still be taken, so that paying again must not be offered. */
export function isPaymentUnresolved({ status }: PaymentState): boolean {
  return ["submitting", "checking", "pending", "unknown"].includes(status);
}
