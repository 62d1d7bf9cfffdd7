import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import {
  getItemKey,
  type PaymentItem,
  type PaymentState,
} from "@/lib/payments/payment";
import { IDLE_STATE } from "@/services/payments/payment-service";

export function usePaymentState(item: PaymentItem | null): PaymentState {
  return useStore(
    useAccount().payments.store,
    (states) => (item && states[getItemKey(item)]) ?? IDLE_STATE,
  );
}
