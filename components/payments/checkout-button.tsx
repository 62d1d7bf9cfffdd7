import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { Tone } from "@/constants/theme";
import { usePaymentState } from "@/hooks/payments/use-payment-state";
import { useAccount } from "@/hooks/use-account";
import { isPaymentUnresolved, type PaymentItem } from "@/lib/payments/payment";

interface CheckoutButtonProps {
  item: PaymentItem;
  label: string;
  tone?: Tone;
  disabled: boolean;
  onPress: () => void;
}

/** Opens the payment sheet of an item that the user does not have. */
export function CheckoutButton({
  item,
  label,
  tone,
  disabled,
  onPress,
}: Readonly<CheckoutButtonProps>): ReactNode {
  const { t } = useTranslation("payments");
  const { payments } = useAccount();
  const state = usePaymentState(item);
  const isUnresolved = isPaymentUnresolved(state);

  function openSheet(): void {
    // Such a success belongs to an earlier purchase, since refunded or cancelled.
    if (state.status === "succeeded") payments.clearOutcome(item);
    onPress();
  }

  return (
    <Button
      tone={tone}
      icon={isUnresolved ? "time" : undefined}
      label={isUnresolved ? t("viewStatus") : label}
      disabled={disabled && !isUnresolved}
      onPress={openSheet}
    />
  );
}
