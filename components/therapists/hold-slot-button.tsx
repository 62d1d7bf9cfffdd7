import { useNavigation, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useErrorToast } from "@/components/ui/use-error-toast";
import { usePaymentState } from "@/hooks/payments/use-payment-state";
import { useActiveHold } from "@/hooks/therapy/use-therapy-overview";
import { useAccount } from "@/hooks/use-account";
import { useIsOffline } from "@/hooks/use-is-offline";
import { isPaymentUnresolved } from "@/lib/payments/payment";
import { getCheckoutRoute } from "@/lib/therapy/routes";
import type { Slot } from "@/lib/therapy/types";

export function HoldSlotButton({
  slot,
}: Readonly<{ slot: Slot | undefined }>): ReactNode {
  const { t } = useTranslation(["therapy", "common"]);
  const router = useRouter();
  const navigation = useNavigation();
  const { bookings } = useAccount();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const hold = useActiveHold()?.booking;
  const holdPayment = usePaymentState(
    hold?.slotId ? { kind: "slot", id: hold.slotId } : null,
  );

  function openCheckout(): Promise<void> | void {
    // A new hold would replace the one that is being paid for.
    if (hold && isPaymentUnresolved(holdPayment)) {
      showToast(t("hold.paymentInProgress"), "info");
      return router.push(getCheckoutRoute(hold.id));
    }
    if (!slot) return;
    return bookings.holdSlot(slot.id).then(({ id }) => {
      // The student can leave during a slow request; Home then shows the hold.
      if (navigation.isFocused()) router.push(getCheckoutRoute(id));
    }, showError);
  }

  return (
    <Button
      tone="therapy"
      label={t("common:actions.continue")}
      disabled={isOffline || !slot}
      onPress={openCheckout}
    />
  );
}
