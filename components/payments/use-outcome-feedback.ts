import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui/toast";
import { useHaptics } from "@/hooks/use-haptics";
import { isPaymentUnresolved, type PaymentState } from "@/lib/payments/payment";

/** Plays a haptic when a payment resolves, and shows a toast if its sheet is closed by then. */
export function useOutcomeFeedback(
  state: PaymentState,
  isSheetVisible: boolean,
): void {
  const { t } = useTranslation("payments");
  const haptics = useHaptics();
  const isUnresolved = isPaymentUnresolved(state);
  const wasUnresolvedRef = useRef(false);

  const announceOutcome = useEffectEvent(() => {
    const { status } = state;
    if (status !== "succeeded" && status !== "failed" && status !== "refunded")
      return;
    const isSuccess = status === "succeeded";
    if (isSuccess) haptics.playSuccess();
    else haptics.playError();
    if (!isSheetVisible)
      showToast(t(`states.${status}.title`), isSuccess ? "success" : "error");
  });

  useEffect(() => {
    if (wasUnresolvedRef.current && !isUnresolved) announceOutcome();
    wasUnresolvedRef.current = isUnresolved;
  }, [isUnresolved]);
}
