import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { PaymentItem } from "@/lib/payments/payment";

import { createPersistedStore } from "./persisted-store";

/** A payment whose outcome the device does not know yet. It holds no voucher code or card number. */
export interface PaymentAttempt {
  item: PaymentItem;
  idempotencyKey: string;
  /** Known once the server has answered; that payment may carry another device's key. */
  paymentId?: string;
}

export interface PaymentAttemptsState {
  attempts: PaymentAttempt[];
}

export function createPaymentAttemptsStore(
  storage: KeyValueStorage,
): StoreApi<PaymentAttemptsState> {
  return createPersistedStore<PaymentAttemptsState>(storage, {
    name: "paymentAttempts",
    version: 1,
    initialState: { attempts: [] },
  });
}
